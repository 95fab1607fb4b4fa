import { useState, type ReactElement } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { Section } from '@/components/layout/section';
import { MapPin } from '@/components/map/map_pin';
import { MapView } from '@/components/map/map_view';
import { Notice } from '@/components/states/notice';
import { AppText } from '@/components/visuals/app_text';
import { RADII } from '@/constants/layout';
import type { Address } from '@/generated/api';
import { requestCurrentPosition } from '@/lib/device/location';
import { AreaSheet } from './area_sheet';

export type AddressLocation = Pick<Address, 'lat' | 'lng' | 'isApproximate'>;

const FAILURE_MESSAGES = {
  denied: "Tuckin can't use your location. Choose your area instead, or allow location in settings.",
  unavailable: "We couldn't find your location. Try again, or choose your area.",
};

interface LocationPickerProps {
  location: AddressLocation | undefined;
  onChange: (location: AddressLocation) => void;
}

/** Gives a typed address its coordinates: from the device, a pin on the map, or a served area. */
export function LocationPicker({ location, onChange }: LocationPickerProps): ReactElement {
  const [status, setStatus] = useState<'idle' | 'locating' | 'choosingArea' | 'denied' | 'unavailable'>('idle');

  function acceptLocation({ lat, lng }: Omit<AddressLocation, 'isApproximate'>, isApproximate: boolean): void {
    onChange({ lat, lng, isApproximate });
    setStatus('idle');
  }

  async function locateDevice(): Promise<void> {
    setStatus('locating');
    const result = await requestCurrentPosition();
    if (result.status === 'found') acceptLocation(result.position, false);
    else setStatus(result.status);
  }

  return (
    <Section title="Location">
      {!location && (
        <AppText color="secondaryText">This tells us who delivers to you, and leads the courier to your door.</AppText>
      )}
      {location && (
        <MapView
          center={location}
          radiusMeters={location.isApproximate ? 1_500 : 200}
          markers={[{ ...location, id: 'address', label: 'Your address', content: <MapPin illustration="house" /> }]}
          style={styles.map}
          noTilesView={null}
          onPressPosition={(position) => acceptLocation(position, false)}
        />
      )}
      {location?.isApproximate === true && (
        <Notice message="Approximate location. Your courier will follow the address you typed." />
      )}
      {location?.isApproximate === false && (
        <Notice tone="success" icon="checkmark-circle" message="Location confirmed" />
      )}
      {(status === 'denied' || status === 'unavailable') && <Notice tone="error" message={FAILURE_MESSAGES[status]} />}
      <Button
        label="Use my current location"
        icon="navigate"
        variant="tonal"
        isBusy={status === 'locating'}
        onPress={locateDevice}
      />
      <Button label="Choose an area" icon="map-outline" variant="neutral" onPress={() => setStatus('choosingArea')} />
      {status === 'denied' && Platform.OS !== 'web' && (
        <Button label="Open settings" variant="text" onPress={() => Linking.openSettings()} />
      )}
      {status === 'choosingArea' && (
        <AreaSheet onSelect={(area) => acceptLocation(area, true)} onClose={() => setStatus('idle')} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ map: { height: 220, borderRadius: RADII.card } });
