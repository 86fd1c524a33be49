import type { Unsubscribe } from './subscription';

export const GPX_MIME_TYPE = 'application/gpx+xml';

/** Phones often label a GPX file as generic XML or binary data, so its content has to decide. */
export const PICKER_MIME_TYPES = [
  GPX_MIME_TYPE,
  'application/gpx',
  'application/xml',
  'text/xml',
  'application/octet-stream',
];

export interface IncomingFile {
  readonly name: string;
  /** 0 if the file's provider does not report a size. */
  readonly sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the temporary copy that the system made for this app; never the user's original. */
  deleteCopy(): Promise<void>;
}

export interface FileInbox {
  /** Resolves to null if the user cancels the system picker. */
  pickFile(): Promise<IncomingFile | null>;
  /** Reports files opened with the app, including the one that launched it. */
  subscribe(listener: (file: IncomingFile) => void): Unsubscribe;
  deleteAllCopies(): Promise<void>;
}

/** Opens the system share sheet. A shared file stays until `deleteAllExports`. */
export interface Exporter {
  shareGpx(fileName: string, xml: string): Promise<void>;
  sharePdf(fileName: string, html: string): Promise<void>;
  deleteAllExports(): Promise<void>;
}
