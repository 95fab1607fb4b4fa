import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { Row } from '@/components/layout/stacks';
import { OrderLines } from '@/components/orders/order_lines';
import { AppText } from '@/components/visuals/app_text';
import { Avatar } from '@/components/visuals/avatar';
import { Icon } from '@/components/visuals/icon';
import { RADII, SPACING } from '@/constants/layout';
import type { OrderLine, UserSummary } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useAppDispatch, useAppSelector } from '@/hooks/use_app_store';
import { createThemedStyles } from '@/hooks/use_theme';
import { getLineKey, lineParticipantToggled } from '@/store/cart_slice';
import { getFirstName } from '@/utils/text';

function ParticipantToggle({ line, person }: { line: OrderLine; person: UserSummary }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const name = person.id === useAccount().id ? 'You' : getFirstName(person.name);
  const isSelected = line.participantIds?.includes(person.id) ?? false;
  return (
    <Touchable
      role="checkbox"
      label={`${line.name}: ${name}`}
      aria-checked={isSelected}
      style={styles.toggle}
      onPress={() => dispatch(lineParticipantToggled({ lineKey: getLineKey(line), userId: person.id }))}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <Avatar person={person} size={40} />
        {isSelected && (
          <View style={styles.mark}>
            <Icon name="checkmark" size={12} color="onPrimary" />
          </View>
        )}
      </View>
      <AppText variant="caption" color={isSelected ? 'primary' : 'secondaryText'} numberOfLines={1}>
        {name}
      </AppText>
    </Touchable>
  );
}

export function LineAssignments({ participants }: { participants: UserSummary[] }): ReactElement {
  const lines = useAppSelector((state) => state.cart.lines);
  return (
    <Section title="Who's having what">
      {lines.map((line) => (
        <Card key={getLineKey(line)} gap="sm">
          <OrderLines lines={[line]} />
          <Row gap="xs" isWrapping>
            {participants.map((person) => (
              <ParticipantToggle key={person.id} line={line} person={person} />
            ))}
            {!line.participantIds && <AppText variant="caption">Shared by everyone</AppText>}
          </Row>
        </Card>
      ))}
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toggle: { width: 56, alignItems: 'center', gap: SPACING.xxs, borderRadius: RADII.tile },
  ring: { padding: SPACING.xxs, borderWidth: 2, borderColor: colors.fill, borderRadius: RADII.full },
  selectedRing: { borderColor: colors.brand },
  mark: {
    position: 'absolute',
    right: -SPACING.xs,
    bottom: -SPACING.xxs,
    padding: SPACING.xxs,
    borderRadius: RADII.full,
    backgroundColor: colors.primary,
  },
}));
