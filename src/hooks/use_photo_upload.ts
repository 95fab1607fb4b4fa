import { useState } from 'react';
import type { Media, MediaPurpose } from '@/generated/api';
import { uploadMedia } from '@/services/upload_service';
import { useAppDispatch } from './use_app_store';
import { useFeedback } from './use_feedback';

interface PhotoUpload {
  /** Resolves with null after a failure, which it reports in the snackbar. */
  uploadPhoto: (uri: string) => Promise<Media | null>;
  /** From 0 to 1 during an upload, and otherwise null. */
  progress: number | null;
}

/** Uploads a photo that `useMediaPicker` or `PhotoSourceSheet` gave. */
export function usePhotoUpload(purpose: MediaPurpose): PhotoUpload {
  const dispatch = useAppDispatch();
  const { showError } = useFeedback();
  const [progress, setProgress] = useState<number | null>(null);

  async function uploadPhoto(uri: string): Promise<Media | null> {
    setProgress(0);
    try {
      return await dispatch(uploadMedia(uri, purpose, setProgress));
    } catch (error) {
      showError(error);
      return null;
    } finally {
      setProgress(null);
    }
  }

  return { uploadPhoto, progress };
}
