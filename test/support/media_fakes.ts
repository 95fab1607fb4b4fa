// Replaces the picker and the file system. Import it before the app harness. Uploads reach the test's server.
import { randomUUID } from 'node:crypto';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { createPhotoBytes } from './social_fixtures';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

jest.mock('expo-file-system', () => {
  const bytesByUri = new Map();

  class Directory {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return [...bytesByUri.keys()].some((uri) => uri.startsWith(this.uri));
    }
    create() {}
    delete() {
      for (const uri of bytesByUri.keys()) if (uri.startsWith(this.uri)) bytesByUri.delete(uri);
    }
  }

  class FakeFile extends Directory {
    get name() {
      return this.uri.split('/').at(-1);
    }
    write(bytes) {
      bytesByUri.set(this.uri, bytes);
    }
    async copy(destination) {
      destination.write(bytesByUri.get(this.uri));
    }
    /** Like the native upload, it resolves on any HTTP status and rejects only on a network failure. */
    async upload(url, { fieldName, headers, onProgress }) {
      const request = jest
        .requireActual('./social_fixtures')
        .createMultipartRequest(bytesByUri.get(this.uri), fieldName);
      onProgress({ bytesSent: request.data.length / 2, totalBytes: request.data.length });
      const { status, data } = await jest.requireActual('axios').request({
        ...request,
        url,
        adapter: 'http',
        proxy: false,
        headers: { ...headers, ...request.headers },
        responseType: 'text',
        validateStatus: null,
      });
      return { status, body: data };
    }
  }

  return { Directory, File: FakeFile, Paths: { document: 'file:///documents' }, UploadType: { MULTIPART: 1 } };
});

/** Puts `bytes` in the device's cache, and returns the file's URI. */
export function writeCacheFile(bytes) {
  const file = new File('file:///cache', randomUUID());
  file.write(bytes);
  return file.uri;
}

/** Makes the library and the camera return a photo, or whatever `bytes` and the asset's `fields` describe. */
export async function setPickedFile({ bytes, ...fields } = {}) {
  const uri = writeCacheFile(bytes ?? (await createPhotoBytes()));
  const result = {
    canceled: false,
    assets: [{ uri, type: 'image', width: 60, height: 40, duration: null, ...fields }],
  };
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);
  ImagePicker.launchCameraAsync.mockResolvedValue(result);
}
