import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import type { MediaType } from '@/generated/api';
import type { AppError } from '@/lib/errors/app_error';

export const MAX_VIDEO_SECONDS = 60;
const MAX_MB_BY_MEDIA_TYPE: Record<MediaType, number> = { photo: 25, video: 50 };
const BYTES_PER_MB = 1024 * 1024;
/** The picker reports a duration in seconds on the web, and in milliseconds on a phone. */
const DURATION_UNITS_PER_SECOND = Platform.OS === 'web' ? 1 : 1000;

export type MediaSource = 'camera' | 'library';

/** A file on this device. Its dimensions are 0 when the platform cannot read them. */
export interface LocalMedia {
  uri: string;
  mediaType: MediaType;
  width: number;
  height: number;
}

export type PickResult =
  { status: 'picked'; media: LocalMedia } | { status: 'refused'; error: AppError } | { status: 'cancelled' | 'denied' };

/** Applies the server's limits early, so that the user does not wait for an upload that must fail. */
function findLimitError(
  { fileSize, duration }: ImagePicker.ImagePickerAsset,
  mediaType: MediaType,
): AppError | undefined {
  // A browser reports Infinity for a WebM file without a duration header.
  const seconds = Math.round((duration ?? 0) / DURATION_UNITS_PER_SECOND);
  if (Number.isFinite(seconds) && seconds > MAX_VIDEO_SECONDS) {
    return {
      code: 'video_too_long',
      detail: `duration is ${seconds} s`,
      parameters: { maxSeconds: MAX_VIDEO_SECONDS },
    };
  }
  const maxMegabytes = MAX_MB_BY_MEDIA_TYPE[mediaType];
  if (fileSize && fileSize > maxMegabytes * BYTES_PER_MB) {
    return { code: 'file_too_large', detail: `fileSize is ${fileSize} bytes`, parameters: { maxMegabytes } };
  }
  return undefined;
}

function toPickResult({ assets }: ImagePicker.ImagePickerResult): PickResult {
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };
  const { uri, width, height } = asset;
  const mediaType = asset.type === 'video' ? 'video' : 'photo';
  const error = findLimitError(asset, mediaType);
  return error ? { status: 'refused', error } : { status: 'picked', media: { uri, mediaType, width, height } };
}

/** Opens the system's picker or camera. The picker runs outside the app, so only the camera needs a permission. */
export async function launchMediaPicker(source: MediaSource, mediaTypes: MediaType[]): Promise<PickResult> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return { status: 'denied' };

  const launchPicker = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  try {
    return toPickResult(
      await launchPicker({
        mediaTypes: mediaTypes.map((mediaType) => (mediaType === 'video' ? 'videos' : 'images')),
        quality: 0.9,
        videoMaxDuration: MAX_VIDEO_SECONDS,
        // iOS then exports H.264, which every viewer can play, at a bitrate that fits a full-length video.
        videoExportPreset: ImagePicker.VideoExportPreset.H264_960x540,
        preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
      }),
    );
  } catch (failure) {
    // The web picker throws only for a file that is neither an image nor a video.
    return {
      status: 'refused',
      error: { code: Platform.OS === 'web' ? 'file_type_unsupported' : 'unexpected', detail: String(failure) },
    };
  }
}
