// The Swift tests check the same cases, which holds the watch's wording equal to the phone's.
import { deliveryTemplateSchema, fillDeliveryTemplate } from '@/src/plan/delivery/deliveryTemplate';
import { createFormatter, formatHoursMinutesSeconds } from '@/src/plan/units/format';
import fixture from '@/test/fixtures/watch/text.json';

const metricFormatter = createFormatter('metric');
const imperialFormatter = createFormatter('imperial');

describe.each([
  ['formatDistance', fixture.distances],
  ['formatLength', fixture.lengths],
  ['formatProximity', fixture.proximities],
])('%s', (method, cases) => {
  test.each(cases)('$meters m', ({ meters, metric, imperial }) => {
    expect(metricFormatter[method](meters)).toBe(metric);
    expect(imperialFormatter[method](meters)).toBe(imperial);
  });
});

test.each(fixture.durations)('formats a duration of $seconds s', ({ seconds, text }) => {
  expect(metricFormatter.formatDuration(seconds)).toBe(text);
});

test.each(fixture.elapsedTimes)('formats an elapsed time of $seconds s', ({ seconds, text }) => {
  expect(formatHoursMinutesSeconds(seconds)).toBe(text);
});

test.each(fixture.deliveries)('fills the template at $moment', ({ moment, expected }) => {
  const template = deliveryTemplateSchema.parse(fixture.template);

  expect(fillDeliveryTemplate(template, moment, metricFormatter)).toMatchObject(expected);
});
