import { createRemovalRequest, watchAckSchema, watchReportSchema } from '@/src/watch/messages';
import messages from '@/test/fixtures/watch/messages.json';

// The Swift tests check the watch's side against the same fixture.

test('encodes a removal request as in the fixture', () => {
  expect(createRemovalRequest({ planId: 'plan-1', revision: 7 })).toEqual(messages.remove);
});

test.each(['installed', 'rejected', 'removed'])('decodes the %s acknowledgement', (type) => {
  expect(watchAckSchema.parse(messages[type])).toEqual(messages[type]);
});

test('decodes the report', () => {
  expect(watchReportSchema.parse(messages.report)).toEqual(messages.report);
});

test('decodes a report that omits the session', () => {
  const { session: _session, ...report } = messages.report;

  expect(watchReportSchema.parse(report)).toEqual(report);
});

test('rejects a message of a newer version', () => {
  expect(watchAckSchema.safeParse({ ...messages.installed, version: 2 }).success).toBe(false);
});
