import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { IncomingFile } from '@/src/services/documents';
import { importStore } from '@/src/store/importStore';

import { useServices } from './useRuntime';
import { useSingleFlightMutation } from './useSingleFlightMutation';

/** Returns a function that opens the system picker. `onPick` is not called if the user cancels. */
export function useFilePicker(onPick: (file: IncomingFile) => void): () => void {
  const { t } = useTranslation();
  const { fileInbox } = useServices();
  const { mutate } = useSingleFlightMutation({
    mutationFn: () => fileInbox.pickFile(),
    onSuccess: (file) => file && onPick(file),
    meta: { errorMessage: t('import.pickerFailed') },
  });
  return () => mutate();
}

/** Returns a function that lets the user pick a file, then calls `openImportScreen`. */
export function useStartImport(openImportScreen: () => void): () => void {
  return useFilePicker((file) => {
    importStore.setState({ pendingFile: file });
    openImportScreen();
  });
}

/** Calls `openImportScreen` for each file opened with the app, including at launch. */
export function useOpenedFiles(openImportScreen: () => void): void {
  const { fileInbox } = useServices();
  const onOpen = useEffectEvent((file: IncomingFile) => {
    importStore.setState({ pendingFile: file });
    openImportScreen();
  });
  useEffect(() => fileInbox.subscribe((file) => onOpen(file)), [fileInbox]);
}
