import { addMinutes } from 'date-fns/addMinutes';
import { useState, type ReactElement } from 'react';
import { Sheet } from '@/components/overlays/sheet';
import { SettingsGroup } from '@/components/rows/settings_group';
import { SettingsRow, SwitchRow } from '@/components/rows/settings_row';
import type { Venue } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { useNow } from '@/hooks/use_now';
import { formatTime } from '@/lib/format/date_format';
import { useUpdateVenueMutation } from '@/repositories/management_repository';

const PAUSE_CHOICES = [
  { title: 'For 15 minutes', minutes: 15 },
  { title: 'For 30 minutes', minutes: 30 },
  { title: 'For an hour', minutes: 60 },
  { title: 'Until I switch it back on', minutes: null },
];

export function PauseRow({ venue }: { venue: Venue }): ReactElement {
  const now = useNow();
  const { showError } = useFeedback();
  const [updateVenue, { isLoading }] = useUpdateVenueMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { pausedUntil } = venue;
  const isPaused = venue.isPaused && (pausedUntil === null || now < new Date(pausedUntil));
  const pauseDescription = pausedUntil ? `Paused until ${formatTime(pausedUntil, venue.timeZone)}` : 'Paused';

  async function setPause(shouldPause: boolean, minutes: number | null): Promise<void> {
    setIsSheetOpen(false);
    const body = {
      isPaused: shouldPause,
      pausedUntil: minutes === null ? null : addMinutes(now, minutes).toISOString(),
    };
    await updateVenue({ id: venue.id, body }).unwrap().catch(showError);
  }

  return (
    <>
      <SwitchRow
        icon={isPaused ? 'pause-circle-outline' : 'play-circle-outline'}
        title="Taking orders"
        description={isPaused ? pauseDescription : undefined}
        isOn={!isPaused}
        isDisabled={isLoading}
        onChange={(isOn) => (isOn ? setPause(false, null) : setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <Sheet title="Pause new orders" onClose={() => setIsSheetOpen(false)}>
          <SettingsGroup>
            {PAUSE_CHOICES.map(({ title, minutes }) => (
              <SettingsRow key={title} title={title} onPress={() => setPause(true, minutes)} />
            ))}
          </SettingsGroup>
        </Sheet>
      )}
    </>
  );
}
