import type { Media, MediaPurpose } from '@/generated/api';
import { createUploadConfig, type ProgressListener } from '@/lib/http/file_upload';
import type { AppThunk } from '@/store/app_store';

export function uploadFile<Result>(url: string, uri: string, onProgress?: ProgressListener): AppThunk<Result> {
  return async (_dispatch, _getState, { httpClient }) => {
    const result = await httpClient.sendRequest({
      url,
      method: 'POST',
      ...(await createUploadConfig(uri, onProgress)),
    });
    if ('error' in result) throw result.error;
    return result.data as Result;
  };
}

/** Uploads the file at `uri`. The server deletes it unless a later request attaches its id within 24 hours. */
export function uploadMedia(uri: string, purpose: MediaPurpose, onProgress?: ProgressListener): AppThunk<Media> {
  return uploadFile(`/media?purpose=${purpose}`, uri, onProgress);
}

export function uploadPoster(videoId: string, uri: string): AppThunk<Media> {
  return uploadFile(`/media/${videoId}/poster`, uri);
}
