import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { readGpxFile } from '@/src/route/gpx/readGpxFile';
import type { IncomingFile } from '@/src/services/documents';
import { importStore } from '@/src/store/importStore';

function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** The state of reading the file that was last passed to `mutate`. */
export function useGpxFile() {
  return useMutation({
    async mutationFn(file: IncomingFile) {
      // Parsing blocks the JavaScript thread, so the progress state has to be on screen first.
      await waitForPaint();
      return readGpxFile(file);
    },
    // The result holds up to 20 MB.
    gcTime: 0,
    meta: { errorMessage: null },
  });
}

/** `useGpxFile` that also reads each file that is handed to the Import screen. */
export function usePendingGpxFile() {
  const readMutation = useGpxFile();
  const { mutate: readFile } = readMutation;
  const pendingFile = useStore(importStore, (state) => state.pendingFile);

  useEffect(() => {
    if (!pendingFile) return;
    importStore.setState({ pendingFile: null });
    readFile(pendingFile);
  }, [pendingFile, readFile]);

  return readMutation;
}
