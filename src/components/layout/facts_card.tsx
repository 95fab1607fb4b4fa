import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/visuals/app_text';
import { Icon, type IconName } from '@/components/visuals/icon';
import { SPACING } from '@/constants/layout';
import { Card } from './card';
import { Column, Row } from './stacks';

export interface Fact {
  icon: IconName;
  label: string;
  value: string;
}

export function FactRows({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <>
      {facts.map(({ icon, label, value }) => (
        <Row key={label}>
          <Icon name={icon} size={18} color="primary" />
          <AppText variant="secondary" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="rowTitle" isFlexible>
            {value}
          </AppText>
        </Row>
      ))}
    </>
  );
}

export function FactsCard({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <Card>
      <FactRows facts={facts} />
    </Card>
  );
}

/** The facts two to a row, which takes less height above a long list. */
export function FactsGrid({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <Card style={styles.grid}>
      {facts.map(({ icon, label, value }) => (
        <Row key={label} style={styles.cell}>
          <Icon name={icon} size={18} color="primary" />
          <Column isFlexible>
            <AppText variant="caption">{label}</AppText>
            <AppText variant="label">{value}</AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 64 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: SPACING.md },
  cell: { flexGrow: 1, flexBasis: 120 },
});
