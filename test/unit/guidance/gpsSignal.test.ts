import { getGpsSignal, NO_RECEPTION, updateReception } from '@/src/guidance/view/gpsSignal';
import { ORIGIN } from '@/test/support/builders';

const NOW_MS = 100_000;

const buildFix = (ageS, accuracyM) => ({ ...ORIGIN, timeMs: NOW_MS - ageS * 1000, accuracyM });

test.each([
  ['no fix', 'none', []],
  ['a recent accurate fix', 'good', [buildFix(1, 6)]],
  ['only old fixes', 'none', [buildFix(30, 6), buildFix(25, 90)]],
  ['a poor fix just after an accurate one', 'good', [buildFix(5, 6), buildFix(1, 90)]],
  ['only poor recent fixes', 'weak', [buildFix(30, 6), buildFix(1, 90)]],
  ['a fix of unknown accuracy', 'weak', [buildFix(1, null)]],
  ['an old fix that arrives late', 'good', [buildFix(1, 6), buildFix(90, 6)]],
])('%s gives the quality %s', (_, expectedQuality, fixes) => {
  const reception = fixes.reduce(updateReception, NO_RECEPTION);
  expect(getGpsSignal(reception, NOW_MS).quality).toBe(expectedQuality);
});
