import { AdvancedMarker, APIProvider, Map } from '@vis.gl/react-google-maps';
import type { ReactElement } from 'react';
import { useTheme } from '@/hooks/use_theme';
import { getMapBounds } from './map_bounds';
import type { GoogleMapProps } from './map_types';

export default function GoogleMap({
  apiKey,
  center,
  radiusMeters,
  markers,
  onPressPosition,
  onTilesLoaded,
  onFailure,
}: GoogleMapProps): ReactElement {
  const { isDark } = useTheme();
  const bounds = getMapBounds(center, radiusMeters);
  return (
    <APIProvider apiKey={apiKey} onError={onFailure}>
      <Map
        key={JSON.stringify(bounds)}
        mapId={process.env.EXPO_PUBLIC_GOOGLE_MAPS_WEB_MAP_ID}
        defaultBounds={bounds}
        colorScheme={isDark ? 'DARK' : 'LIGHT'}
        disableDefaultUI
        clickableIcons={false}
        onTilesLoaded={onTilesLoaded}
        onClick={({ detail }) => detail.latLng && onPressPosition?.(detail.latLng)}
      >
        {markers.map(({ id, lat, lng, label, content, onPress }) => (
          <AdvancedMarker
            key={id}
            position={{ lat, lng }}
            title={label}
            anchorLeft="-50%"
            anchorTop="-50%"
            onClick={onPress}
          >
            {content}
          </AdvancedMarker>
        ))}
      </Map>
    </APIProvider>
  );
}
