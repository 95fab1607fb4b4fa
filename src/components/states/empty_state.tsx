import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '@/components/controls/button';
import { Column } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { GradientView } from '@/components/visuals/gradient_view';
import { Illustration } from '@/components/visuals/illustration';
import type { IllustrationName } from '@/constants/illustrations';
import { RADII, SPACING } from '@/constants/layout';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  /** What to do next. */
  hint: string;
  action?: ButtonProps;
}

export function EmptyState({ illustration, title, hint, action }: EmptyStateProps): ReactElement {
  return (
    <Column gap="sm" align="center" justify="center" style={styles.container}>
      <GradientView gradient="peach" style={styles.disc}>
        <Illustration name={illustration} size={60} />
      </GradientView>
      <AppText variant="section" align="center" role="heading" aria-level={2}>
        {title}
      </AppText>
      <AppText color="secondaryText" align="center" style={styles.hint}>
        {hint}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xxl },
  disc: { padding: SPACING.xl, marginBottom: SPACING.sm, borderRadius: RADII.full },
  hint: { maxWidth: 320 },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
