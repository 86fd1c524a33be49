import fc from 'fast-check';

import { createFormatter, formatHoursMinutesSeconds } from '@/src/plan/units/format';
import {
  parseDuration,
  parsePace,
  parsePlausibleDuration,
  parseTimeOfDay,
} from '@/src/plan/units/parseTime';

describe('parseDuration', () => {
  test.each([
    ['1:45', 6300],
    [' 1 : 45 ', 6300],
    ['１：４５', 6300],
    ['1h45', 6300],
    ['1 hr 45 mins', 6300],
    ['1 hour, 45 minutes', 6300],
    ['105 min', 6300],
    ['1,75', 6300],
    ['1,5 h', 5400],
    ['1:45:30', 6330],
    ['1h45m30', 6330],
    ['1h45’30”', 6330],
    ['45:30 min', 2730],
    ['90s', 90],
    ['150:00', 540_000],
    ['2 days 3 h', 183_600],
  ])('reads %j as %d s', (text, expectedS) => {
    expect(parseDuration(text, 'h').value).toBe(expectedS);
  });

  test.each([
    ['20', 1200],
    ['1:30', 90],
    ['1:30 h', 5400],
  ])('reads %j as %d s when the leading unit is minutes', (text, expectedS) => {
    expect(parseDuration(text, 'min').value).toBe(expectedS);
  });

  test('names both readings of "3.45"', () => {
    expect(parseDuration('3.45', 'h').message).toContain('3:45 or 3:27');
  });

  test.each(['', 'h', '1:75', '1:5', '1 45', '1h75', '-5', '5 km', '30m 1h'])(
    'rejects %j with an example',
    (text) => {
      expect(parseDuration(text, 'h').message).toContain('such as 1:45');
    },
  );

  test('inverts formatHoursMinutesSeconds', () => {
    fc.assert(
      fc.property(fc.nat(1_000_000), (durationS) => {
        expect(parseDuration(formatHoursMinutesSeconds(durationS), 'min').value).toBe(durationS);
      }),
    );
  });

  test('inverts formatDuration', () => {
    const { formatDuration } = createFormatter('metric');
    fc.assert(
      fc.property(fc.nat(20_000), (minutes) => {
        expect(parseDuration(formatDuration(minutes * 60), 'h').value).toBe(minutes * 60);
      }),
    );
  });
});

test.each([
  ['1:45', 6300],
  ['22:30', 1350],
  ['20', 1200],
  ['22 h', 79_200],
])('parsePlausibleDuration with a limit of 4 h reads %j as %d s', (text, expectedS) => {
  expect(parsePlausibleDuration(text, 14_400).value).toBe(expectedS);
});

describe('parsePace', () => {
  test.each([
    ['5:30', 'metric', 330],
    ['5:30/km', 'imperial', 330],
    ['5:30 min / km', 'metric', 330],
    [`5'30"`, 'metric', 330],
    ['5,5', 'metric', 330],
    ['8:00', 'imperial', 298.258],
    ['8 min per mile', 'metric', 298.258],
  ])('reads %j under %s units as %d s/km', (text, units, expected) => {
    expect(parsePace(text, units).value).toBeCloseTo(expected);
  });

  test.each(['5.30', '5,30 min/km'])('names both readings of %j', (text) => {
    expect(parsePace(text, 'metric').message).toContain('5:30 or 5:18');
  });

  test.each(['', '5:75', '5:30/h', '12 km/h', '5/km/km', '1:30/400m'])(
    'rejects %j with an example',
    (text) => {
      expect(parsePace(text, 'metric').message).toContain('such as 5:30/km');
    },
  );
});

describe('parseTimeOfDay', () => {
  test.each([
    ['6:15 pm', 18, 15],
    ['6.15 P.M.', 18, 15],
    ['18:15', 18, 15],
    ['18h15', 18, 15],
    ['1815', 18, 15],
    ['615', 6, 15],
    ['6:15', 6, 15],
    ['6am', 6, 0],
    ['6h', 6, 0],
    ['18', 18, 0],
    ['12 am', 0, 0],
    ['12:30 pm', 12, 30],
    ['noon', 12, 0],
    ['24:00', 0, 0],
  ])('reads %j as hour %d, minute %d', (text, hour, minute) => {
    expect(parseTimeOfDay(text).value).toBe(hour * 60 + minute);
  });

  test('names both readings of a bare hour', () => {
    expect(parseTimeOfDay('6').message).toContain('6 am or 6 pm');
  });

  test.each(['', '25:00', '13 pm', '6:60', '6:5', 'soon'])('rejects %j with an example', (text) => {
    expect(parseTimeOfDay(text).message).toContain('such as 18:15');
  });
});

test.each(['3.45h', '3,30 h', '1.30 min'])('rejects %s as ambiguous despite its unit', (text) => {
  expect(parseDuration(text, 'h').isValid).toBe(false);
});
