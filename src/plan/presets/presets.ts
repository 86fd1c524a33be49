import { i18n } from '@/src/i18n';

import type { CueContent } from '../cue';
import { KIND_DEFAULTS } from '../cueDefaults';
import { getItemName } from '../fuel/commonItems';

/** Reusable cue content. Its name is `content.title`. */
export interface Preset {
  readonly id: string;
  readonly content: CueContent;
}

/** Kind and title identify a preset. A cutoff belongs to one course, so it is dropped. */
export function createPreset(content: CueContent): Preset {
  const id = `${content.kind}:${content.title.toLowerCase()}`;
  if (content.kind !== 'aid_station') return { id, content };
  return { id, content: { ...content, action: { ...content.action, cutoff: null } } };
}

export function listBuiltInPresets(radiusM: number): Preset[] {
  const { nutrition, drink, aid_station: aidStation, equipment, hazard, note } = KIND_DEFAULTS;
  const text = i18n.t('presets.builtIn', { returnObjects: true });
  const common = { note: '', radiusM };
  const gelAction = { ...nutrition.action, item: getItemName('gel') };

  const contents: CueContent[] = [
    { ...nutrition, ...common, title: text.gel, action: gelAction },
    {
      ...drink,
      ...common,
      title: text.water,
      action: { ...drink.action, item: getItemName('water') },
    },
    { ...nutrition, ...common, title: text.caffeineGel, action: { ...gelAction, caffeineMg: 75 } },
    {
      ...aidStation,
      ...common,
      title: text.dropBag,
      action: {
        services: ['water', 'food', 'drop_bag'],
        checklist: [text.refillBottles, text.restockFood],
        plannedStopS: 300,
        cutoff: null,
      },
    },
    {
      ...equipment,
      ...common,
      title: text.headTorch,
      action: { operation: 'put_on', item: text.headTorchItem },
    },
    {
      ...hazard,
      ...common,
      title: text.road,
      action: { type: 'road_crossing', advice: text.roadAdvice },
    },
    {
      ...note,
      ...common,
      title: text.splitCheck,
      facts: ['plan_delta', 'elapsed_time', 'distance_to_go'],
    },
  ];
  return contents.map(createPreset);
}

/** The preset that saving `content` would overwrite. */
export function findMatchingPreset(presets: readonly Preset[], content: CueContent) {
  const { id } = createPreset(content);
  return presets.find((preset) => preset.id === id);
}

/** The content of `preset`, keeping the draft's cutoff, and a title or note that no preset supplied. */
export function mergePreset(
  preset: Preset,
  draft: CueContent,
  presets: readonly Preset[],
): CueContent {
  function selectText(key: 'title' | 'note'): string {
    const isUserText = draft[key] && !presets.some(({ content }) => content[key] === draft[key]);
    return isUserText ? draft[key] : preset.content[key];
  }
  const content = { ...preset.content, title: selectText('title'), note: selectText('note') };
  if (content.kind !== 'aid_station' || draft.kind !== 'aid_station') return content;
  return { ...content, action: { ...content.action, cutoff: draft.action.cutoff } };
}

/** The athlete's presets, then the built-in ones that they have not overridden. */
export function listOfferedPresets(ownPresets: readonly Preset[], radiusM: number): Preset[] {
  const builtInPresets = listBuiltInPresets(radiusM).filter(
    ({ content }) => !findMatchingPreset(ownPresets, content),
  );
  return [...ownPresets, ...builtInPresets];
}
