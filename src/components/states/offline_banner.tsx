import type { ReactElement } from 'react';
import { Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { Icon } from '@/components/visuals/icon';
import { SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/use_app_store';
import { createThemedStyles } from '@/hooks/use_theme';

export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  const isOnline = useAppSelector((state) => state.connection.isOnline);
  if (isOnline) return null;
  return (
    <Row role="status" justify="center" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="background" />
      <AppText variant="label" color="background">
        No connection. Showing what we last saw.
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, backgroundColor: colors.text },
}));
