import { loadWatchLinkModule } from '@/modules/watch-link';
import { createWatchLink } from '@/src/device/watchLink';
import messages from '@/test/fixtures/watch/messages.json';
import payload from '@/test/fixtures/watch/payload.json';

jest.mock('@/modules/watch-link', () => ({ loadWatchLinkModule: jest.fn() }));

function createMockedLink() {
  const listeners = {};
  const nativeModule = {
    getConnection: jest.fn(),
    transferFile: jest.fn(async () => {}),
    cancelFileTransfers: jest.fn(async () => {}),
    queueMessage: jest.fn(async () => {}),
    addListener(eventName, listener) {
      listeners[eventName] = listener;
      return { remove: () => delete listeners[eventName] };
    },
  };
  loadWatchLinkModule.mockReturnValue(nativeModule);
  return { watchLink: createWatchLink(), nativeModule, listeners };
}

test('reports an unsupported platform where the module is not built', () => {
  loadWatchLinkModule.mockReturnValue(null);

  expect(createWatchLink().getConnection()).toEqual({ status: 'unsupported' });
});

test('sends a plan as a JSON file, with its id and revision', async () => {
  const { watchLink, nativeModule } = createMockedLink();
  await watchLink.install(payload);

  expect(nativeModule.transferFile).toHaveBeenCalledWith('plan-1', 7, JSON.stringify(payload));
});

test("cancels a plan's queued file and queues its removal", async () => {
  const { watchLink, nativeModule } = createMockedLink();
  await watchLink.remove({ planId: 'plan-1', revision: 7 });

  expect(nativeModule.cancelFileTransfers).toHaveBeenCalledWith('plan-1');
  expect(nativeModule.queueMessage).toHaveBeenCalledWith(JSON.stringify(messages.remove));
});

test('passes on readable acknowledgements only', () => {
  const { watchLink, listeners } = createMockedLink();
  const acks = [];
  watchLink.onAck((ack) => acks.push(ack));

  listeners.onMessage({ json: '{"version":1,"ty' });
  listeners.onMessage({ json: JSON.stringify({ ...messages.removed, version: 2 }) });
  listeners.onMessage({ json: JSON.stringify(messages.installed) });

  expect(acks).toEqual([messages.installed]);
});

test('decodes the report of a changed connection', () => {
  const { watchLink, listeners } = createMockedLink();
  const listener = jest.fn();
  watchLink.onConnectionChange(listener);

  const connection = { status: 'ready', watchId: 'watch-1' };
  listeners.onConnectionChange({ ...connection, reportJson: JSON.stringify(messages.report) });

  expect(listener).toHaveBeenCalledWith({ ...connection, report: messages.report });
});

test.each([undefined, '{"version":2}'])('has no report when reportJson is %s', (reportJson) => {
  const { watchLink, nativeModule } = createMockedLink();
  nativeModule.getConnection.mockReturnValue({ status: 'ready', watchId: 'watch-1', reportJson });

  expect(watchLink.getConnection()).toEqual({ status: 'ready', watchId: 'watch-1', report: null });
});

test('removes its native listeners on unsubscribing', () => {
  const { watchLink, listeners } = createMockedLink();
  const unsubscribers = [watchLink.onAck(jest.fn()), watchLink.onConnectionChange(jest.fn())];
  unsubscribers.forEach((unsubscribe) => unsubscribe());

  expect(listeners).toEqual({});
});
