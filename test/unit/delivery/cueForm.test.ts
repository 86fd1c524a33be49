import fc from 'fast-check';

import { createDefaultContent } from '@/src/plan/cueDefaults';
import { createCueFormModel } from '@/src/plan/cueForm/formModel';
import { createFormValues } from '@/src/plan/cueForm/formValues';

const MODELS = { metric: createCueFormModel('metric'), imperial: createCueFormModel('imperial') };

function buildContent(kind, action = {}) {
  const content = createDefaultContent(kind, 50);
  return { ...content, title: 'Cue', action: { ...content.action, ...action } };
}

/** Applies `actionDraft` and `changes` to the form of a default cue, and reads the result. */
function fillForm(kind, actionDraft, { units = 'metric', ...changes } = {}) {
  const { fields, schema, readContent } = MODELS[units];
  const initialContent = buildContent(kind);
  const initialValues = createFormValues(initialContent, fields);
  const values = {
    ...initialValues,
    [kind]: { ...initialValues[kind], ...actionDraft },
    ...changes,
  };
  const issues = schema.safeParse(values).error?.issues ?? [];
  return {
    content: readContent(values, initialContent),
    errors: Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message])),
  };
}

describe('typed values', () => {
  test.each([
    ['nutrition', { amount: '0,5' }, { amount: 0.5 }],
    ['nutrition', { item: ' gel ', carbohydrate: '' }, { item: 'gel', carbohydrateG: 0 }],
    ['nutrition', { sodium: '0.3 g', caffeine: '75mg' }, { sodiumMg: 300, caffeineMg: 75 }],
    ['drink', { volume: '0,5 l' }, { volumeMl: 500 }],
    ['aid_station', { plannedStop: '1:45' }, { plannedStopS: 105 }],
    ['aid_station', { plannedStop: '1h45' }, { plannedStopS: 6300 }],
    [
      'aid_station',
      { checklist: '- Socks\r\n\n2. Lamp \n2 gels' },
      { checklist: ['Socks', 'Lamp', '2 gels'] },
    ],
    [
      'aid_station',
      { cutoff: { type: 'elapsed', elapsed: '1:45' } },
      { cutoff: { type: 'elapsed', elapsedS: 6300 } },
    ],
    [
      'aid_station',
      { cutoff: { type: 'clock', time: '2.30pm', dayOffset: 1 } },
      { cutoff: { type: 'clock', minuteOfDay: 870, dayOffset: 1 } },
    ],
  ])('%s %j is read as %j', (kind, draft, expected) => {
    const { content, errors } = fillForm(kind, draft);
    expect(errors).toEqual({});
    expect(content.action).toMatchObject(expected);
  });

  test('reads bare numbers as feet and fluid ounces in imperial units', () => {
    const { content } = fillForm('drink', { volume: '8' }, { units: 'imperial', radius: '100' });
    expect(content).toMatchObject({ radiusM: 30, action: { volumeMl: 237 } });
  });
});

describe('errors', () => {
  test.each([
    ['nutrition', 'amount', '0', 'Use more than 0.'],
    ['nutrition', 'carbohydrate', '301', 'Use at most 300 g.'],
    ['drink', 'volume', '6 l', 'Use at most 5000 ml.'],
    ['aid_station', 'plannedStop', '25h', 'Use at most 24 h.'],
    ['aid_station', 'checklist', 'x\n'.repeat(13), 'Use at most 12 lines.'],
    ['aid_station', 'checklist', 'x'.repeat(41), 'Keep each line to 40 characters.'],
  ])('%s.%s names its limit (%#)', (kind, field, text, message) => {
    expect(fillForm(kind, { [field]: text }).errors).toEqual({ [`${kind}.${field}`]: message });
  });

  test.each([
    ['metric', 'Use at least 20 m.'],
    ['imperial', 'Use at least 66 ft.'],
  ])('gives the radius limit in %s units', (units, message) => {
    expect(fillForm('drink', {}, { units, radius: '19' }).errors).toEqual({ radius: message });
  });

  test('reports every invalid field at once', () => {
    const { errors } = fillForm('drink', { volume: 'lots' }, { title: ' ' });
    expect(Object.keys(errors)).toEqual(['title', 'drink.volume']);
  });

  test("ignores another kind's invalid draft", () => {
    expect(fillForm('drink', { volume: 'lots' }, { kind: 'note' }).errors).toEqual({});
  });

  test('keeps the last valid action in the live content', () => {
    const { content } = fillForm('drink', { volume: 'lots' }, { title: 'Bottle' });
    expect(content).toMatchObject({ title: 'Bottle', action: { volumeMl: 250 } });
  });
});

describe('changing kind', () => {
  test("brings the new kind's defaults", () => {
    expect(fillForm('drink', {}, { kind: 'hazard' }).content).toEqual(buildContent('hazard'));
  });

  test("keeps the athlete's own facts, strength and reminder", () => {
    const choices = { facts: ['next_cue'], repeatReminder: false };
    const { content } = fillForm('drink', {}, { ...choices, strength: 'gentle', kind: 'hazard' });
    expect(content).toMatchObject({ ...choices, alert: { strength: 'gentle' } });
  });
});

test.each(['metric', 'imperial'])(
  'saving an unedited form changes nothing in %s units',
  (units) => {
    const { fields, readContent } = MODELS[units];
    const integerUpTo = (max) => fc.integer({ min: 1, max });
    const cutoff = fc.oneof(
      fc.record({ type: fc.constant('elapsed'), elapsedS: integerUpTo(600_000) }),
      fc.record({ type: fc.constant('clock'), dayOffset: fc.nat(30), minuteOfDay: fc.nat(1439) }),
    );
    const actionsByKind = {
      nutrition: fc.record({
        amount: integerUpTo(80).map((quarters) => quarters / 4),
        sodiumMg: fc.option(integerUpTo(5000)),
      }),
      drink: fc.record({
        volumeMl: fc.integer({ min: 10, max: 5000 }),
        carbohydrateG: fc.nat(300),
      }),
      aid_station: fc.record({ plannedStopS: fc.nat(86_400), cutoff: fc.option(cutoff) }),
    };
    const content = fc.oneof(
      ...Object.entries(actionsByKind).map(([kind, actions]) =>
        actions.map((action) => buildContent(kind, action)),
      ),
    );

    fc.assert(
      fc.property(content, fc.integer({ min: 20, max: 200 }), (baseContent, radiusM) => {
        const saved = { ...baseContent, radiusM };
        expect(readContent(createFormValues(saved, fields), buildContent('hazard'))).toEqual(saved);
      }),
      { numRuns: 500 },
    );
  },
);
