import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Column } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { SPACING } from '@/constants/layout';

export function ProgressState({ title, hint }: { title: string; hint: string }): ReactElement {
  return (
    <Column role="status" gap="sm" align="center" justify="center" isFlexible style={styles.container}>
      <ActivityIndicator size={56} aria-hidden style={styles.spinner} />
      <AppText variant="section" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center">
        {hint}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { padding: SPACING.xxl }, spinner: { marginBottom: SPACING.lg } });
