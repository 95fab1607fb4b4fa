import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { FormField } from '@/components/forms/form_field';
import { Section } from '@/components/layout/section';
import { MapPin } from '@/components/map/map_pin';
import { MapView } from '@/components/map/map_view';
import { RADII } from '@/constants/layout';
import { useFeedback } from '@/hooks/use_feedback';
import { requestCurrentPosition, type Position } from '@/lib/device/location';
import { parseCoordinates } from '@/utils/number_input';
import type { VenueFormValues } from './venue_form_values';

const COORDINATE_DECIMALS = 6;

export function VenueLocationFields(): ReactElement {
  const { showMessage } = useFeedback();
  const { control, setValue } = useFormContext<VenueFormValues>();
  const position = parseCoordinates(useWatch({ control, name: 'coordinates' }));
  const [isLocating, setIsLocating] = useState(false);

  function setPosition({ lat, lng }: Position): void {
    setValue('coordinates', `${lat.toFixed(COORDINATE_DECIMALS)}, ${lng.toFixed(COORDINATE_DECIMALS)}`, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  async function locateDevice(): Promise<void> {
    setIsLocating(true);
    const result = await requestCurrentPosition();
    setIsLocating(false);
    if (result.status === 'found') setPosition(result.position);
    else showMessage("We couldn't get your location. Paste the coordinates from a map instead.");
  }

  return (
    <Section title="Location">
      <FormField
        control={control}
        name="addressLine"
        label="Street address"
        invalidMessage="Enter the street and number."
      />
      <FormField
        control={control}
        name="areaName"
        label="Area"
        placeholder="Old Town"
        invalidMessage="Enter the neighbourhood or district."
      />
      <FormField
        control={control}
        name="coordinates"
        label="Coordinates"
        placeholder="45.5202, -122.6742"
        invalidMessage="Enter latitude and longitude, like 45.5202, -122.6742."
        rules={{ validate: (text) => parseCoordinates(String(text)) !== null }}
      />
      <Button
        label="Use my current location"
        icon="navigate"
        variant="tonal"
        isBusy={isLocating}
        onPress={locateDevice}
      />
      {position && (
        <MapView
          center={position}
          radiusMeters={200}
          markers={[
            { ...position, id: 'venue', label: 'The venue', content: <MapPin illustration="convenienceStore" /> },
          ]}
          style={styles.map}
          noTilesView={null}
          onPressPosition={setPosition}
        />
      )}
      <FormField
        control={control}
        name="timeZone"
        label="Time zone"
        autoCapitalize="none"
        autoCorrect={false}
        hint="Opening hours follow this zone."
        invalidMessage="Enter a zone like Europe/London or America/New_York."
      />
    </Section>
  );
}

const styles = StyleSheet.create({ map: { height: 220, borderRadius: RADII.card } });
