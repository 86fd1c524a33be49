import { cueContentSchema } from '@/src/plan/cue';
import { createDefaultContent } from '@/src/plan/cueDefaults';
import { applyDeliveryToKind } from '@/src/plan/presets/applyToKind';
import {
  createPreset,
  listBuiltInPresets,
  listOfferedPresets,
  mergePreset,
} from '@/src/plan/presets/presets';
import { createPresetStore } from '@/src/storage/presetStore';
import { createMemoryKeyValueStore } from '@/test/fakes/memoryStorage';
import { buildCue, buildPlan, buildStraightRoute } from '@/test/support/builders';

const route = buildStraightRoute(10_000, { spacingM: 1000 });
const CUTOFF = { type: 'elapsed', elapsedS: 3600 };
const builtInPresets = listBuiltInPresets(50);

const buildContent = (title, overrides = {}) => ({
  ...createDefaultContent('nutrition', 50),
  title,
  ...overrides,
});
const getBuiltInPreset = (title) => builtInPresets.find(({ content }) => content.title === title);

describe('presets', () => {
  test.each(builtInPresets)('built-in $id is a complete cue', ({ content }) => {
    expect(cueContentSchema.parse(content)).toEqual(content);
  });

  test("offers the athlete's version in place of a built-in preset", () => {
    const ownGel = createPreset(buildContent('gel'));
    expect(listOfferedPresets([ownGel], 50)).toEqual([ownGel, ...builtInPresets.slice(1)]);
  });

  test('keeps a typed title and note', () => {
    const draft = buildContent('Bridge', { note: 'On the left' });
    expect(mergePreset(getBuiltInPreset('Water'), draft, builtInPresets)).toMatchObject({
      kind: 'drink',
      title: 'Bridge',
      note: 'On the left',
    });
  });

  test('replaces the title that another preset supplied', () => {
    const draft = getBuiltInPreset('Gel').content;
    expect(mergePreset(getBuiltInPreset('Water'), draft, builtInPresets).title).toBe('Water');
  });

  test("keeps a station's cutoff", () => {
    const draft = buildCue(route, 0, { kind: 'aid_station', action: { cutoff: CUTOFF } });
    expect(mergePreset(getBuiltInPreset('Drop bag'), draft, builtInPresets).action.cutoff).toEqual(
      CUTOFF,
    );
  });

  test('does not carry a cutoff to other courses', () => {
    const station = buildCue(route, 0, { kind: 'aid_station', action: { cutoff: CUTOFF } });
    expect(createPreset(station).content.action.cutoff).toBeNull();
  });
});

describe('the preset store', () => {
  const listContents = async (store) => (await store.list()).map(({ content }) => content);

  test('overwrites a preset of the same kind and title', async () => {
    const store = createPresetStore(createMemoryKeyValueStore());
    await store.save({ content: buildContent('Bar') });
    await store.save({ content: buildContent('bar', { note: 'Half' }) });
    expect(await listContents(store)).toEqual([buildContent('bar', { note: 'Half' })]);
  });

  test('leaves no copy behind after a rename', async () => {
    const store = createPresetStore(createMemoryKeyValueStore());
    await store.save({ content: buildContent('Bar') });
    const [{ id }] = await store.list();
    await store.save({ content: buildContent('Flapjack'), previousId: id });
    expect(await listContents(store)).toEqual([buildContent('Flapjack')]);
  });

  test('lists the other presets when one is damaged', async () => {
    const store = createPresetStore(
      createMemoryKeyValueStore(new Map([['cueline:preset:x', '{']])),
    );
    await store.save({ content: buildContent('Bar') });
    expect(await listContents(store)).toEqual([buildContent('Bar')]);
  });
});

describe('applyDeliveryToKind', () => {
  const delivery = {
    action: { item: 'cola', volumeMl: 150, carbohydrateG: 15 },
    facts: ['next_cue'],
    alert: { strength: 'gentle', isSpoken: true },
  };
  const source = buildCue(route, 1000, { ...delivery, note: 'Source', radiusM: 20 });
  const applyToCue = (content, cue) =>
    applyDeliveryToKind(buildPlan(route, { cues: [cue] }), content).cues[0];

  test('changes only the action, facts and alert', () => {
    const cue = buildCue(route, 2000);
    expect(applyToCue(source, cue)).toEqual({ ...cue, ...delivery });
  });

  test('leaves other kinds unchanged', () => {
    const cue = buildCue(route, 2000, { kind: 'hazard' });
    expect(applyToCue(source, cue)).toBe(cue);
  });

  test("keeps each station's services and cutoff", () => {
    const content = buildCue(route, 1000, { kind: 'aid_station', action: { plannedStopS: 120 } });
    const cue = buildCue(route, 2000, {
      kind: 'aid_station',
      action: { services: ['crew'], cutoff: CUTOFF },
    });
    expect(applyToCue(content, cue).action).toEqual({ ...cue.action, plannedStopS: 120 });
  });

  test('updates series templates, so that editing a series does not revert it', () => {
    const plan = buildPlan(route, {
      series: [{ id: 'series-1', template: createDefaultContent('drink', 50) }],
    });
    expect(applyDeliveryToKind(plan, source).series[0].template).toMatchObject(delivery);
  });
});
