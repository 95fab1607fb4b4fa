import type { ReactElement } from 'react';
import { Sheet } from '@/components/overlays/sheet';
import { SettingsGroup } from '@/components/rows/settings_group';
import { SettingsRow } from '@/components/rows/settings_row';
import { useMediaPicker } from '@/hooks/use_media_picker';
import type { LocalMedia, MediaSource } from '@/lib/media/media_picker';

interface PhotoSourceSheetProps {
  title: string;
  onPick: (photo: LocalMedia) => void;
  /** Adds a row that removes the current photo. */
  onRemove?: () => void;
  onClose: () => void;
}

export function PhotoSourceSheet({ title, onPick, onRemove, onClose }: PhotoSourceSheetProps): ReactElement {
  const pickMedia = useMediaPicker();

  async function pickPhoto(source: MediaSource): Promise<void> {
    onClose();
    const photo = await pickMedia(source);
    if (photo) onPick(photo);
  }

  function removePhoto(): void {
    onClose();
    onRemove?.();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SettingsGroup>
        <SettingsRow icon="camera-outline" title="Take a photo" onPress={() => pickPhoto('camera')} />
        <SettingsRow icon="images-outline" title="Choose from library" onPress={() => pickPhoto('library')} />
        {onRemove && <SettingsRow icon="trash-outline" title="Remove photo" isDestructive onPress={removePhoto} />}
      </SettingsGroup>
    </Sheet>
  );
}
