import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Column } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { RADII, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use_theme';

/** A subheader over a filled card of rows. */
export function SettingsGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap="sm">
      {title ? (
        <AppText variant="label" color="secondaryText" role="heading" aria-level={2} style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  title: { paddingHorizontal: SPACING.xs },
  card: { borderRadius: RADII.card, backgroundColor: colors.fill },
  divider: { marginHorizontal: SPACING.lg, opacity: 0.6 },
}));
