import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { RADII } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use_theme';

/** `progress` is from 0 to 1. At 1 the server is still processing the file. */
export function UploadProgress({ progress }: { progress: number }): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(progress * 100);
  return (
    <Row
      accessible
      role="progressbar"
      aria-label="Uploading"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percentage}%` }]} />
      </View>
      <AppText variant="label" color="secondaryText" isTabular>
        {percentage < 100 ? `${percentage}%` : 'Finishing'}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flex: 1, overflow: 'hidden', borderRadius: RADII.full, backgroundColor: colors.skeleton },
  bar: { height: 6, borderRadius: RADII.full, backgroundColor: colors.brand },
}));
