import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/visuals/app_text';
import { Icon, type IconName } from '@/components/visuals/icon';
import { Card } from './card';
import { Row } from './stacks';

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

const styles = StyleSheet.create({ label: { minWidth: 64 } });
