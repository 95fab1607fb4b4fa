import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { Marker, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useTheme } from '@/hooks/use_theme';
import { getMapBounds } from './map_bounds';
import type { GoogleMapProps, MapMarker } from './map_types';

/** A marker is a bitmap of its view. Redrawing is slow, so it stops once pictures have had time to load. */
const MARKER_REDRAW_MS = 2_000;

function ViewMarker({ marker }: { marker: MapMarker }): ReactElement {
  const [isRedrawing, setIsRedrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsRedrawing(false), MARKER_REDRAW_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      accessibilityLabel={marker.label}
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={isRedrawing}
      onPress={marker.onPress}
    >
      {marker.content}
    </Marker>
  );
}

function toRegion(lat: number, lng: number, radiusMeters: number): Region {
  const { north, east, south, west } = getMapBounds({ lat, lng }, radiusMeters);
  return { latitude: lat, longitude: lng, latitudeDelta: north - south, longitudeDelta: (east - west + 360) % 360 };
}

export default function GoogleMap({
  center,
  radiusMeters,
  markers,
  onPressPosition,
  onTilesLoaded,
}: GoogleMapProps): ReactElement {
  const { isDark } = useTheme();
  const mapRef = useRef<NativeMapView>(null);
  const region = useMemo(() => toRegion(center.lat, center.lng, radiusMeters), [center.lat, center.lng, radiusMeters]);
  useEffect(() => mapRef.current?.animateToRegion(region), [region]);

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={region}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      style={StyleSheet.absoluteFill}
      onMapLoaded={onTilesLoaded}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPressPosition?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {markers.map((marker) => (
        <ViewMarker key={`${marker.id}:${marker.label}`} marker={marker} />
      ))}
    </NativeMapView>
  );
}
