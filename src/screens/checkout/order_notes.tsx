import { useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { TextField } from '@/components/forms/text_field';
import { Sheet } from '@/components/overlays/sheet';
import { SettingsGroup } from '@/components/rows/settings_group';
import { SettingsRow } from '@/components/rows/settings_row';
import { joinFacts } from '@/utils/text';
import type { CheckoutSource } from './use_checkout_source';

const MAX_NOTE_LENGTH = 500;

export function OrderNotes({ source }: { source: CheckoutSource }): ReactElement {
  const { mode, kitchenNote, courierNote } = source.details;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isDelivery = mode === 'delivery';

  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon="create-outline"
          title="Notes"
          description={joinFacts(kitchenNote, isDelivery && courierNote) || 'Allergies, cutlery, where to leave it'}
          onPress={() => setIsSheetOpen(true)}
        />
      </SettingsGroup>
      {isSheetOpen && (
        <Sheet
          title="Notes"
          footer={<Button label="Done" onPress={() => setIsSheetOpen(false)} />}
          onClose={() => setIsSheetOpen(false)}
        >
          <TextField
            label="For the kitchen"
            placeholder="No onions, please"
            multiline
            maxLength={MAX_NOTE_LENGTH}
            value={kitchenNote}
            onChangeText={(text) => source.changeDetails({ kitchenNote: text })}
          />
          {isDelivery && (
            <TextField
              label="For the courier"
              placeholder="Leave it at the door"
              multiline
              maxLength={MAX_NOTE_LENGTH}
              value={courierNote}
              onChangeText={(text) => source.changeDetails({ courierNote: text })}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
