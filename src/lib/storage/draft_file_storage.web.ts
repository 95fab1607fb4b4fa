// A blob URL ends with its page, so the file of a draft is kept in the Cache Storage.
import { randomUUID } from 'expo-crypto';

const CACHE_NAME = 'tuckin.post_draft';

const uriByFileKey = new Map<string, string>();

export async function deleteDraftFile(): Promise<void> {
  for (const uri of uriByFileKey.values()) URL.revokeObjectURL(uri);
  uriByFileKey.clear();
  await caches.delete(CACHE_NAME);
}

export async function storeDraftFile(uri: string): Promise<string> {
  const fileKey = `/${randomUUID()}`;
  await deleteDraftFile();
  await (await caches.open(CACHE_NAME)).put(fileKey, await fetch(uri));
  uriByFileKey.set(fileKey, uri);
  return fileKey;
}

export async function findDraftFileUri(fileKey: string): Promise<string | null> {
  const response = uriByFileKey.has(fileKey) ? undefined : await caches.match(fileKey);
  if (response) uriByFileKey.set(fileKey, URL.createObjectURL(await response.blob()));
  return uriByFileKey.get(fileKey) ?? null;
}
