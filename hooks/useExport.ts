import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { writeCueSheetHtml } from '@/src/export/cueSheet/writeHtml';
import { writeCueSheetMarkdown } from '@/src/export/cueSheet/writeMarkdown';
import { createFileName } from '@/src/export/fileName';
import { writeGpx } from '@/src/export/gpx/writeGpx';
import type { Plan } from '@/src/plan/plan';
import type { Route } from '@/src/route/route';
import { showToast } from '@/src/store/toastStore';

import { useServices } from './useRuntime';
import { useSettings } from './useSettings';
import { useSingleFlightMutation } from './useSingleFlightMutation';

export function useExport(plan: Plan, route: Route) {
  const { t } = useTranslation();
  const { exporter } = useServices();
  const context = { plan, route, units: useSettings().units };

  const shareMutation = useSingleFlightMutation({
    mutationFn(format: 'gpx' | 'pdf') {
      const fileName = createFileName(plan.name, format);
      return format === 'gpx'
        ? exporter.shareGpx(fileName, writeGpx(context))
        : exporter.sharePdf(fileName, writeCueSheetHtml(context));
    },
    meta: { errorMessage: t('export.failed') },
  });

  const copyMutation = useMutation({
    async mutationFn() {
      const isCopied = await setStringAsync(writeCueSheetMarkdown(context));
      if (!isCopied) throw new Error('setStringAsync resolved to false');
    },
    onSuccess: () => showToast('success', t('export.cueSheet.copied')),
    meta: { errorMessage: t('export.cueSheet.copyFailed') },
  });

  return {
    /** The format whose share sheet is being prepared or is open. Only one sheet can be. */
    pendingFormat: shareMutation.isPending ? shareMutation.variables : null,
    shareFile: shareMutation.mutate,
    copyMarkdown: copyMutation.mutate,
  };
}
