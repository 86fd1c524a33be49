import {
  type Exporter,
  type FileInbox,
  GPX_MIME_TYPE,
  type IncomingFile,
  PICKER_MIME_TYPES,
} from '@/src/services/documents';
import { createStore } from 'zustand/vanilla';

interface SharedDocument {
  readonly type: 'gpx' | 'pdf';
  readonly fileName: string;
  /** GPX, or the HTML that a phone renders as the PDF. */
  readonly content: string;
}

interface DocumentsState {
  /** The incoming files of which a phone would still hold a temporary copy. */
  readonly copies: readonly File[];
  readonly exports: readonly SharedDocument[];
}

export const ACCEPTED_FILE_TYPES = ['.gpx', ...PICKER_MIME_TYPES].join(',');
const PRINT_FRAME_ID = 'print-frame';

function showFileChooser(): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = ACCEPTED_FILE_TYPES;
  input.hidden = true;
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.item(0) ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

function downloadGpx({ fileName, content }: SharedDocument): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: GPX_MIME_TYPE }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function printHtml({ content }: SharedDocument): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.hidden = true;
  frame.srcdoc = content;
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}

/** The browser's share sheet: a download for GPX, and the print dialog for a PDF. */
export function openDocument(sharedDocument: SharedDocument): void {
  if (sharedDocument.type === 'gpx') downloadGpx(sharedDocument);
  else printHtml(sharedDocument);
}

export function createDocumentStandIns() {
  const state = createStore<DocumentsState>(() => ({ copies: [], exports: [] }));
  const listeners = new Set<(file: IncomingFile) => void>();

  function receiveFile(file: File): IncomingFile {
    state.setState(({ copies }) => ({ copies: [...copies, file] }));
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      deleteCopy: async () =>
        state.setState(({ copies }) => ({ copies: copies.filter((copy) => copy !== file) })),
    };
  }

  async function shareDocument(sharedDocument: SharedDocument): Promise<void> {
    state.setState(({ exports }) => ({ exports: [...exports, sharedDocument] }));
    openDocument(sharedDocument);
  }

  const fileInbox: FileInbox = {
    async pickFile() {
      const file = await showFileChooser();
      return file && receiveFile(file);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    deleteAllCopies: async () => state.setState({ copies: [] }),
  };

  const exporter: Exporter = {
    shareGpx: (fileName, content) => shareDocument({ type: 'gpx', fileName, content }),
    sharePdf: (fileName, content) => shareDocument({ type: 'pdf', fileName, content }),
    deleteAllExports: async () => state.setState({ exports: [] }),
  };

  /** Simulates "Open with Cueline" from another app. */
  function openWithApp(file: File): void {
    const incomingFile = receiveFile(file);
    listeners.forEach((listener) => listener(incomingFile));
  }

  return { state, fileInbox, exporter, openWithApp };
}
