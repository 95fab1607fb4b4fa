import { AxiosError, type AxiosRequestConfig } from 'axios';
import { File, UploadType } from 'expo-file-system';

export type ProgressListener = (sentFraction: number) => void;

/** The part of a request that sends the file at `uri` as the multipart field `file`. The system streams it from disk. */
export async function createUploadConfig(uri: string, onProgress?: ProgressListener): Promise<AxiosRequestConfig> {
  return {
    async adapter(config) {
      const { status, body } = await new File(uri)
        .upload(`${config.baseURL}${config.url}`, {
          uploadType: UploadType.MULTIPART,
          fieldName: 'file',
          headers: { Authorization: String(config.headers.Authorization) },
          // An iOS background session waits for a lost connection indefinitely instead of failing.
          sessionType: 'foreground',
          onProgress: ({ bytesSent, totalBytes }) => onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
        })
        .catch((failure: unknown) => {
          throw new AxiosError(String(failure), AxiosError.ERR_NETWORK, config);
        });
      const response = { status, statusText: '', headers: {}, data: body, config };
      if (status >= 400)
        throw new AxiosError(`The upload failed with status ${status}`, undefined, config, null, response);
      return response;
    },
  };
}
