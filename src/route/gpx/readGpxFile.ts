import type { IncomingFile } from '@/src/services/documents';

import { GpxError } from './gpxError';
import { MAX_FILE_BYTES } from './limits';
import { type GpxDocument, parseGpx } from './parseGpx';

export interface GpxFile extends GpxDocument {
  readonly fileName: string;
  readonly gpxBytes: Uint8Array;
}

async function readBytes(file: IncomingFile): Promise<Uint8Array> {
  if (file.sizeBytes > MAX_FILE_BYTES) throw new GpxError('too_large');
  const bytes = await file.readBytes().catch((error: unknown) => {
    throw new GpxError('unreadable', { cause: error });
  });
  if (bytes.length > MAX_FILE_BYTES) throw new GpxError('too_large');
  return bytes;
}

/** Reads and parses `file`, and deletes its temporary copy whatever the outcome. Throws GpxError. */
export async function readGpxFile(file: IncomingFile): Promise<GpxFile> {
  try {
    const gpxBytes = await readBytes(file);
    return { ...parseGpx(gpxBytes), fileName: file.name, gpxBytes };
  } finally {
    // A copy that cannot be deleted now must not fail the import. The next launch deletes it.
    await Promise.allSettled([file.deleteCopy()]);
  }
}
