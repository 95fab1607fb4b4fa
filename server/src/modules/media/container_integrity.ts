import { open } from 'node:fs/promises';

const BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;
/** Bounds the reads for one file. Only a fragmented video has more than a handful of top-level boxes. */
const MAX_BOX_COUNT = 1_000;

/**
 * True when a top-level box of an ISO base media file (MP4, MOV, HEIC) extends past `fileSize`.
 * The decoders accept such a file, and silently leave out the missing tiles or frames.
 */
export async function hasTruncatedBox(path: string, fileSize: number): Promise<boolean> {
  const file = await open(path);
  try {
    let offset = 0;
    for (let boxCount = 0; boxCount < MAX_BOX_COUNT && offset + BOX_HEADER_BYTES <= fileSize; boxCount += 1) {
      const { buffer: header } = await file.read(Buffer.alloc(LARGE_BOX_HEADER_BYTES), { position: offset });
      const declaredSize = header.readUInt32BE(0);
      // Size 0 extends to the end of the file. Some cameras append a trailer that is not a box.
      if (declaredSize === 0 || !/^[a-z]{4}$/.test(header.toString('latin1', 4, BOX_HEADER_BYTES))) return false;
      offset += declaredSize === 1 ? Number(header.readBigUInt64BE(BOX_HEADER_BYTES)) : declaredSize;
    }
    return offset > fileSize;
  } finally {
    await file.close();
  }
}
