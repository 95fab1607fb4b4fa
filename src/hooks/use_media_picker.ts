import { Linking } from 'react-native';
import type { MediaType } from '@/generated/api';
import { launchMediaPicker, type LocalMedia, type MediaSource } from '@/lib/media/media_picker';
import { useFeedback } from './use_feedback';

/** Returns the function that picks or shoots a photo or video. It explains a refusal, and then resolves with null. */
export function useMediaPicker(): (source: MediaSource, mediaTypes?: MediaType[]) => Promise<LocalMedia | null> {
  const { requestConfirmation, showError } = useFeedback();

  async function offerSettings(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Camera access is off',
      message: 'Allow Tuckin to use the camera in your settings, or choose from your library instead.',
      confirmLabel: 'Open settings',
    });
    if (isConfirmed) await Linking.openSettings();
  }

  return async function pickMedia(source, mediaTypes = ['photo']) {
    const result = await launchMediaPicker(source, mediaTypes);
    if (result.status === 'refused') showError(result.error);
    if (result.status === 'denied') await offerSettings();
    return result.status === 'picked' ? result.media : null;
  };
}
