import type { AxiosRequestConfig } from 'axios';
import type { ProgressListener } from './file_upload';

export async function createUploadConfig(uri: string, onProgress?: ProgressListener): Promise<AxiosRequestConfig> {
  const data = new FormData();
  data.append('file', await (await fetch(uri)).blob());
  return { data, timeout: 0, onUploadProgress: ({ progress = 0 }) => onProgress?.(progress) };
}
