import { buildStraightRoute } from '@/test/support/builders';
import { flushPromises } from '@/test/support/flushPromises';
import { createPhone, launchApp } from '@/test/support/guidanceApp';

const route = buildStraightRoute(1000);
const ALL_KINDS = ['foregroundLocation', 'backgroundLocation', 'notifications'];
const UNDETERMINED = Object.fromEntries(ALL_KINDS.map((kind) => [kind, 'undetermined']));

async function launchWithPermissions(permissionOverrides = {}) {
  return launchApp(await createPhone(route), { permissionOverrides });
}

function getUsage({ locationSource, wakeLock }) {
  return { trackingMode: locationSource.trackingMode, isScreenOn: wakeLock.isHeld };
}

test('with Always, a session tracks in the background and lets the screen lock', async () => {
  const app = await launchWithPermissions();
  await app.startSession();
  expect(getUsage(app)).toEqual({ trackingMode: 'background', isScreenOn: false });
});

test('without Always, a session tracks in the foreground and keeps the screen on', async () => {
  const app = await launchWithPermissions({ backgroundLocation: 'denied' });
  await app.startSession();
  expect(getUsage(app)).toEqual({ trackingMode: 'foreground', isScreenOn: true });
});

test('granting Always during a session switches to the background', async () => {
  const app = await launchWithPermissions({ backgroundLocation: 'denied' });
  await app.startSession();
  app.permissions.returnFromSettings({ backgroundLocation: 'granted' });
  await flushPromises();
  expect(getUsage(app)).toEqual({ trackingMode: 'background', isScreenOn: false });
});

test('the keepsScreenOn option takes effect during a session', async () => {
  const app = await launchWithPermissions();
  await app.startSession();
  await app.guidance.dispatchAction({ type: 'set_options', options: { keepsScreenOn: true } });
  expect(app.wakeLock.isHeld).toBe(true);
});

test.each(['stopSession', 'discardSession'])(
  '%s releases the GPS and the screen',
  async (methodName) => {
    const app = await launchWithPermissions();
    await app.startSession({ keepsScreenOn: true });
    await app.guidance[methodName]();
    expect(getUsage(app)).toEqual({ trackingMode: null, isScreenOn: false });
  },
);

test('a preview tracks in the foreground until it is stopped', async () => {
  const app = await launchWithPermissions();
  const stopPreview = app.guidance.locationManager.startPreview();
  await flushPromises();
  expect(app.locationSource.trackingMode).toBe('foreground');

  stopPreview();
  await flushPromises();
  expect(app.locationSource.trackingMode).toBeNull();
});

test("stopping a preview leaves a session's updates running", async () => {
  const app = await launchWithPermissions();
  const stopPreview = app.guidance.locationManager.startPreview();
  await app.startSession();
  stopPreview();
  await flushPromises();
  expect(app.locationSource.trackingMode).toBe('background');
});

test('a background launch without a session stops the updates', async () => {
  const app = await launchWithPermissions();
  await app.locationSource.start('background');
  await app.moveAlongRoute(0, 20);
  expect(app.locationSource.trackingMode).toBeNull();
});

test('a rejected start is reported, and retried on return to the app', async () => {
  const app = await launchWithPermissions();
  jest.spyOn(app.locationSource, 'start').mockRejectedValueOnce(new Error('App is not active'));
  await app.startSession();
  expect(app.guidance.locationManager.state.getState().hasFailed).toBe(true);

  app.permissions.returnFromSettings({});
  await flushPromises();
  expect(app.locationSource.trackingMode).toBe('background');
});

test('updates are restarted when location services come back on', async () => {
  const app = await launchWithPermissions();
  await app.startSession();
  const stopSpy = jest.spyOn(app.locationSource, 'stop');
  for (const isLocationEnabled of [false, true]) {
    app.permissions.returnFromSettings({ isLocationEnabled });
    await flushPromises();
  }
  expect(stopSpy).toHaveBeenCalledTimes(1);
  expect(app.locationSource.trackingMode).toBe('background');
});

test('only undetermined permissions are requested', async () => {
  const app = await launchWithPermissions({ ...UNDETERMINED, backgroundLocation: 'denied' });
  await app.guidance.locationManager.requestUndeterminedPermissions(ALL_KINDS);
  expect(app.permissions.requestedKinds).toEqual(['foregroundLocation', 'notifications']);
});

test('no further permission is requested once location is denied', async () => {
  const app = await launchWithPermissions({ ...UNDETERMINED, promptAnswer: 'denied' });
  await app.guidance.locationManager.requestUndeterminedPermissions(ALL_KINDS);
  expect(app.permissions.requestedKinds).toEqual(['foregroundLocation']);
});
