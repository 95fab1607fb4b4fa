import type { ReactElement } from 'react';
import { RADII, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use_theme';
import { Column, type StackProps } from './stacks';

/** A flat, filled surface. */
export function Card({ style, ...stackProps }: StackProps): ReactElement {
  const styles = useStyles();
  return <Column gap="md" {...stackProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.fill },
}));
