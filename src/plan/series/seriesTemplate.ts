import { i18n } from '@/src/i18n';

import type { CueContent, CueKind } from '../cue';
import type { Plan } from '../plan';
import { listBuiltInPresets } from '../presets/presets';

/** The first built-in preset, a gel; or the second, water, once the plan has a series of gels. */
export function suggestSeriesTemplate(plan: Plan, radiusM: number): CueContent {
  const [gel, water] = listBuiltInPresets(radiusM).map(({ content }) => content);
  return plan.series.some(({ template }) => template.kind === gel.kind) ? water : gel;
}

export function getDefaultSeriesTitle(kind: CueKind): string {
  if (kind === 'nutrition') return i18n.t('presets.builtIn.gel');
  if (kind === 'drink') return i18n.t('presets.builtIn.water');
  return i18n.t(`common.cueKind.${kind}`);
}
