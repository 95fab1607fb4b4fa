import { mkdir, mkdtemp, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

export const MEDIA_VARIANTS = ['full', 'thumbnail'] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

const SCRATCH_TIMEOUT_MS = 3_600_000;

export interface MediaStorage {
  getFilePath(mediaId: string, variant: MediaVariant): string;
  writeFile(mediaId: string, variant: MediaVariant, bytes: Uint8Array): Promise<void>;
  /** Moves a file out of a scratch directory. */
  moveFile(mediaId: string, variant: MediaVariant, scratchPath: string): Promise<void>;
  deleteFiles(mediaId: string): Promise<void>;
  /** Runs `operation` with an empty directory, which is deleted afterwards whatever the outcome. */
  runInScratchDirectory<Result>(operation: (scratchDirectory: string) => Promise<Result>): Promise<Result>;
  /** Deletes the scratch directories that a crashed instance left behind. */
  deleteStaleScratchDirectories(): Promise<void>;
}

async function createParentDirectory(path: string): Promise<string> {
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  return path;
}

/** Stores files under `mediaDirectory`, which all instances share. */
export function createDiskMediaStorage(mediaDirectory: string): MediaStorage {
  const scratchRoot = resolve(mediaDirectory, 'scratch');
  // The end of a UUIDv7 is random, so it spreads the files evenly over 256 subdirectories.
  const getFilePath: MediaStorage['getFilePath'] = (mediaId, variant) =>
    resolve(mediaDirectory, mediaId.slice(-2), `${mediaId}_${variant}`);

  return {
    getFilePath,
    async writeFile(mediaId, variant, bytes) {
      await writeFile(await createParentDirectory(getFilePath(mediaId, variant)), bytes);
    },
    async moveFile(mediaId, variant, scratchPath) {
      await rename(scratchPath, await createParentDirectory(getFilePath(mediaId, variant)));
    },
    async deleteFiles(mediaId) {
      await Promise.all(MEDIA_VARIANTS.map((variant) => rm(getFilePath(mediaId, variant), { force: true })));
    },
    async runInScratchDirectory(operation) {
      const scratchDirectory = await mkdtemp(await createParentDirectory(join(scratchRoot, 'upload_')));
      try {
        return await operation(scratchDirectory);
      } finally {
        await rm(scratchDirectory, { recursive: true, force: true });
      }
    },
    async deleteStaleScratchDirectories() {
      for (const name of await readdir(scratchRoot).catch(() => [])) {
        const path = join(scratchRoot, name);
        const stats = await stat(path).catch(() => undefined);
        if (stats && Date.now() - stats.mtimeMs > SCRATCH_TIMEOUT_MS) await rm(path, { recursive: true, force: true });
      }
    },
  };
}
