// The picker's files are in a cache that the system may empty, so the file of a draft is copied to the documents.
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

function getDraftDirectory(): Directory {
  return new Directory(Paths.document, 'post_draft');
}

export async function deleteDraftFile(): Promise<void> {
  const directory = getDraftDirectory();
  if (directory.exists) directory.delete();
}

/** Replaces the stored file and returns its key. A URI would not do, because an iOS update moves the documents. */
export async function storeDraftFile(uri: string): Promise<string> {
  const source = new File(uri);
  const fileKey = `${randomUUID()}_${source.name}`;
  await deleteDraftFile();
  getDraftDirectory().create();
  await source.copy(new File(getDraftDirectory(), fileKey));
  return fileKey;
}

export async function findDraftFileUri(fileKey: string): Promise<string | null> {
  const file = new File(getDraftDirectory(), fileKey);
  return file.exists ? file.uri : null;
}
