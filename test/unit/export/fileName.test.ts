import { createFileName } from '@/src/export/fileName';

test.each([
  ['Two Peaks Half', 'Two Peaks Half.gpx'],
  ['Tor des Géants 富士 🏔', 'Tor des Géants 富士 🏔.gpx'],
  ['../10K: A/B\\C?', '10K A B C.gpx'],
  ['<b>&"|', 'b &.gpx'],
  ['...', 'Plan.gpx'],
])('the plan %j is exported as %j', (planName, expectedFileName) => {
  expect(createFileName(planName, 'gpx')).toBe(expectedFileName);
});
