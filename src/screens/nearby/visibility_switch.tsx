import { useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Sheet } from '@/components/overlays/sheet';
import { SettingsGroup } from '@/components/rows/settings_group';
import { InfoRow, SwitchRow } from '@/components/rows/settings_row';
import type { IconName } from '@/components/visuals/icon';
import { useUpdateAccountMutation } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useFeedback } from '@/hooks/use_feedback';
import type { PositionResult } from '@/lib/device/location';

const CONSEQUENCES: { icon: IconName; title: string; description: string }[] = [
  {
    icon: 'people-outline',
    title: 'Anyone on Tuckin can see you',
    description: 'Not only friends. They see your name, photo and profile. People you block never do.',
  },
  {
    icon: 'scan-outline',
    title: 'Never your exact spot',
    description: 'We keep only the square of about 500 m that you are in.',
  },
  {
    icon: 'time-outline',
    title: 'Gone after an hour',
    description: 'You disappear an hour after you last had the map open, or as soon as you switch this off.',
  },
];

export function VisibilitySwitch({
  requestPosition,
}: {
  requestPosition: () => Promise<PositionResult>;
}): ReactElement {
  const { mapVisible } = useAccount();
  const { showError } = useFeedback();
  const [updateAccount, { isLoading }] = useUpdateAccountMutation();
  const [isExplaining, setIsExplaining] = useState(false);

  async function saveVisibility(isVisible: boolean): Promise<void> {
    await updateAccount({ body: { mapVisible: isVisible } })
      .unwrap()
      .catch(showError);
  }

  async function enableVisibility(): Promise<void> {
    setIsExplaining(false);
    if ((await requestPosition()).status === 'found') await saveVisibility(true);
  }

  return (
    <>
      <SettingsGroup>
        <SwitchRow
          icon={mapVisible ? 'eye-outline' : 'eye-off-outline'}
          title="Show me on the map"
          description={mapVisible ? 'Others see your area, to about 500 m' : 'Nobody can see where you are'}
          isOn={mapVisible}
          isDisabled={isLoading}
          onChange={(isOn) => (isOn ? setIsExplaining(true) : saveVisibility(false))}
        />
      </SettingsGroup>
      {isExplaining && (
        <Sheet
          title="Before you appear"
          footer={<Button label="Show my area" onPress={enableVisibility} />}
          onClose={() => setIsExplaining(false)}
        >
          <SettingsGroup>
            {CONSEQUENCES.map((consequence) => (
              <InfoRow key={consequence.title} {...consequence} />
            ))}
          </SettingsGroup>
        </Sheet>
      )}
    </>
  );
}
