import fc from 'fast-check';

import {
  createCenteredRange,
  getSpanM,
  isInRange,
  MIN_SPAN_M,
  shiftRange,
  subtractRanges,
  zoomRange,
} from '@/src/route/range';

test('zoomRange keeps the anchor in its place', () => {
  expect(zoomRange({ fromM: 0, toM: 8000 }, 2, 2000, 8000)).toEqual({ fromM: 1000, toM: 5000 });
});

test('zoomRange stays on the route and above the minimum span', () => {
  const metersArbitrary = fc.integer({ min: 1, max: 400_000 });
  const factorArbitrary = fc.constantFrom(0.01, 0.5, 3, 1000);
  fc.assert(
    fc.property(metersArbitrary, metersArbitrary, factorArbitrary, (maxM, anchorM, factor) => {
      const range = zoomRange({ fromM: 0, toM: maxM }, factor, anchorM, maxM);
      expect(range.fromM).toBeGreaterThanOrEqual(0);
      expect(range.toM).toBeLessThanOrEqual(maxM);
      expect(Math.round(getSpanM(range))).toBeGreaterThanOrEqual(Math.min(MIN_SPAN_M, maxM));
    }),
  );
});

test('zooming in and out again shows the start and the finish', () => {
  fc.assert(
    fc.property(fc.double({ min: 2000, max: 400_000, noNaN: true }), (maxM) => {
      const zoomedIn = zoomRange({ fromM: 0, toM: maxM }, 3, 0.7 * maxM, maxM);
      const range = zoomRange(zoomedIn, 1 / 3, 0.7 * maxM, maxM);
      expect([isInRange(range, 0), isInRange(range, maxM)]).toEqual([true, true]);
    }),
  );
});

test('shiftRange keeps its span at the finish', () => {
  expect(shiftRange({ fromM: 5000, toM: 7000 }, 3000, 8000)).toEqual({ fromM: 6000, toM: 8000 });
});

test('createCenteredRange covers all of a shorter route', () => {
  expect(createCenteredRange(100, 30_000, 8000)).toEqual({ fromM: 0, toM: 8000 });
});

test('subtractRanges leaves the stretches around each hole', () => {
  expect(subtractRanges({ fromM: 0, toM: 9 }, [{ fromM: 2, toM: 4 }])).toEqual([
    { fromM: 0, toM: 2 },
    { fromM: 4, toM: 9 },
  ]);
});
