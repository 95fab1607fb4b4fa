import { lazy, Suspense, useEffect, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@/hooks/use_theme';
import { getMapsApiKey } from '@/lib/build_settings';
import type { MapContent } from './map_types';

const GoogleMap = lazy(() => import('./google_map'));

/** Google's SDKs report no tile errors, so tiles that have not loaded by then count as failed. */
const TILE_TIMEOUT_MS = 10_000;

interface MapViewProps extends MapContent {
  style: StyleProp<ViewStyle>;
  /** Replaces the map when there is no API key or the tiles fail. */
  noTilesView: ReactNode;
}

export function MapView({ style, noTilesView, ...content }: MapViewProps): ReactNode {
  const { colors } = useTheme();
  const apiKey = getMapsApiKey();
  const [tileStatus, setTileStatus] = useState<'loading' | 'loaded' | 'failed'>(apiKey ? 'loading' : 'failed');

  useEffect(() => {
    if (tileStatus !== 'loading') return;
    const timer = setTimeout(() => setTileStatus('failed'), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [tileStatus]);

  if (!apiKey || tileStatus === 'failed') return noTilesView;
  return (
    <View style={[{ overflow: 'hidden', backgroundColor: colors.skeleton }, style]}>
      <Suspense>
        <GoogleMap
          {...content}
          apiKey={apiKey}
          onTilesLoaded={() => setTileStatus('loaded')}
          onFailure={() => setTileStatus('failed')}
        />
      </Suspense>
    </View>
  );
}
