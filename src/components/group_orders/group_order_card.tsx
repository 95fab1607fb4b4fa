import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CardQueryView } from '@/components/chat/card_query_view';
import { Touchable } from '@/components/controls/touchable';
import { Column, Row } from '@/components/layout/stacks';
import { summarizeLines } from '@/components/orders/order_labels';
import { VenuePicture } from '@/components/venues/venue_picture';
import { AppText } from '@/components/visuals/app_text';
import { Avatar } from '@/components/visuals/avatar';
import { Icon } from '@/components/visuals/icon';
import { Tag } from '@/components/visuals/tag';
import { RADII, SPACING } from '@/constants/layout';
import type { GroupOrder, GroupOrderMember } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useLiveGroupOrder } from '@/hooks/use_live_group_order';
import { createThemedStyles } from '@/hooks/use_theme';
import { getFirstName } from '@/utils/text';
import { GroupOrderActions } from './group_order_actions';
import { GroupOrderStatus, MemberStatus } from './group_order_status';

const CARD_HEIGHT = 290;

function MemberSummary({ groupOrder, member }: { groupOrder: GroupOrder; member: GroupOrderMember }): ReactElement {
  const { user, lines } = member;
  return (
    <Row>
      <Avatar person={user} size={30} />
      <Column isFlexible>
        <AppText variant="label" numberOfLines={1}>
          {user.id === useAccount().id ? 'You' : getFirstName(user.name)}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {summarizeLines(lines) || 'No dishes'}
        </AppText>
      </Column>
      <MemberStatus groupOrder={groupOrder} member={member} />
    </Row>
  );
}

function GroupOrderSummary({ groupOrder }: { groupOrder: GroupOrder }): ReactElement {
  const styles = useStyles();
  const { id, venue, members } = groupOrder;
  return (
    <Column gap="sm" style={styles.card}>
      <Touchable
        label={`Group order at ${venue.name}`}
        feedback="dim"
        style={styles.header}
        onPress={() => router.push(`/group-orders/${id}`)}
      >
        <VenuePicture venue={venue} style={styles.cover}>
          <Tag label="Group order" icon="people" tone="overlay" />
        </VenuePicture>
        <Row>
          <AppText variant="section" numberOfLines={2} isFlexible>
            {venue.name}
          </AppText>
          <Icon name="chevron-forward" size={18} color="outline" />
        </Row>
      </Touchable>
      <GroupOrderStatus groupOrder={groupOrder} />
      {members.map((member) => (
        <MemberSummary key={member.user.id} groupOrder={groupOrder} member={member} />
      ))}
      <GroupOrderActions groupOrder={groupOrder} />
    </Column>
  );
}

/** The card in a chat that follows a group order from its start to the door. */
export function GroupOrderCard({ id }: { id: string }): ReactElement {
  return (
    <CardQueryView
      query={useLiveGroupOrder(id)}
      skeletonHeight={CARD_HEIGHT}
      unavailableMessage="This group order is no longer available."
    >
      {(groupOrder) => <GroupOrderSummary groupOrder={groupOrder} />}
    </CardQueryView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: SPACING.md, borderRadius: RADII.sheet, backgroundColor: colors.fill },
  header: { gap: SPACING.sm, marginBottom: -SPACING.xs },
  cover: {
    height: 96,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: SPACING.sm,
    borderRadius: RADII.tile,
  },
}));
