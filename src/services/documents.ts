import type { Unsubscribe } from './subscription';

export interface IncomingFile {
  readonly name: string;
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

export interface Exporter {
  shareGpx(fileName: string, xml: string): Promise<void>;
  sharePdf(fileName: string, html: string): Promise<void>;
  deleteAllExports(): Promise<void>;
}
