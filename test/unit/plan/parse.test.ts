import fc from 'fast-check';

import { createFormatter } from '@/src/plan/units/format';
import {
  parseDistance,
  parseLength,
  parseMass,
  parseNumber,
  parseSpeed,
  parseVolume,
} from '@/src/plan/units/parse';
import { createOptionalParsedSchema, createParsedSchema } from '@/src/plan/units/parseResult';

describe('parseDistance', () => {
  test.each([
    ['10,5', 10_500],
    ['10.5 km', 10_500],
    ['6.5mi', 10_460.736],
    ['  10 , 5  KM ', 10_500],
    ['１０．５ｋｍ', 10_500],
    ['10\u00a0km', 10_000],
    ['5k', 5000],
    ['.5', 500],
    ['10.', 10_000],
    ['800 metres', 800],
    ['42,195', 42_195],
    ['42.195', 42_195],
    ['0,250', 250],
    ['42,195 m', 42_195],
    ['42 195 m', 42_195],
    ['1,200.5 km', 1_200_500],
    ['1.200,5 km', 1_200_500],
  ])('reads %j as %d m', (text, expectedM) => {
    expect(parseDistance(text, 'metric').value).toBeCloseTo(expectedM);
  });

  test('reads a bare number as miles under imperial units', () => {
    expect(parseDistance('2', 'imperial').value).toBeCloseTo(3218.688);
  });

  test('names both readings of an ambiguous separator', () => {
    expect(parseDistance('1,200', 'metric').message).toContain('1.2 or 1200');
  });

  test('names a negative value as the cause', () => {
    expect(parseDistance('-3', 'metric').message).toBe("This can't be below zero.");
  });

  test.each(['', 'km', 'ten', '10 5', '1.2.3', '1e3', '10 kg', '5 km 3', '9'.repeat(400)])(
    'rejects %j with an example',
    (text) => {
      expect(parseDistance(text, 'metric').message).toContain('such as 10.5 km');
    },
  );

  test.each(['metric', 'imperial'])('inverts formatDistance under %s units', (units) => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 5_000_000 }), (distanceM) => {
        const { value } = parseDistance(createFormatter(units).formatDistance(distanceM, 2), units);
        expect(Math.abs(value - distanceM)).toBeLessThan(8.1);
      }),
    );
  });

  test('returns a finite non-negative value or a message for any text', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[\d., 'kmi-]*$/), (text) => {
        const { isValid, value, message } = parseDistance(text, 'metric');
        expect(isValid ? Number.isFinite(value) && value >= 0 : message !== '').toBe(true);
      }),
    );
  });
});

test.each([
  ['0,5', 0.5],
  ['2', 2],
  ['150 BPM', 150],
])('parseNumber reads %j as %d', (text, expected) => {
  expect(parseNumber(text, /^bpm$/).value).toBe(expected);
});

test.each([
  ['50', 'metric', 50],
  ['100', 'imperial', 30.48],
  ['0.1 km', 'imperial', 100],
])('parseLength reads %j under %s units as %d m', (text, units, expectedM) => {
  expect(parseLength(text, units).value).toBeCloseTo(expectedM);
});

test.each([
  ['250', 'metric', 250],
  ['0,5 l', 'metric', 500],
  ['1,000', 'metric', 1000],
  ['33cl', 'imperial', 330],
  ['8', 'imperial', 236.588],
  ['8 fl. oz.', 'metric', 236.588],
])('parseVolume reads %j under %s units as %d ml', (text, units, expectedMl) => {
  expect(parseVolume(text, units).value).toBeCloseTo(expectedMl);
});

test.each([
  ['1,000 mg', 'mg', 1000],
  ['1.000', 'mg', 1000],
  ['0,5 g', 'mg', 500],
  ['22,5', 'g', 22.5],
])('parseMass reads %j in %s as %d', (text, unit, expected) => {
  expect(parseMass(text, unit).value).toBe(expected);
});

test.each([
  ['36', 'metric', 10],
  ['36 km/h', 'imperial', 10],
  ['10', 'imperial', 4.4704],
])('parseSpeed reads %j under %s units as %d m/s', (text, units, expectedMps) => {
  expect(parseSpeed(text, units).value).toBeCloseTo(expectedMps);
});

test('createParsedSchema reports the message of its parser', () => {
  const { error } = createParsedSchema(parseNumber).safeParse('many');
  expect(error.issues).toMatchObject([{ message: 'Type a number, such as 2 or 0.5.' }]);
});

test.each([
  [' ', null],
  ['0,5', 0.5],
])('createOptionalParsedSchema maps %j to %j', (text, expected) => {
  expect(createOptionalParsedSchema(parseNumber).parse(text)).toBe(expected);
});

test('rejects "13.1m" as ambiguous in imperial units', () => {
  expect(parseDistance('13.1m', 'imperial').message).toMatch(/13.1 mi.*13.1 metres/);
});
