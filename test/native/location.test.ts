jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
}));

const LOCATION = {
  timestamp: 1_800_000_000_000,
  coords: { latitude: 46.1, longitude: 7.2, accuracy: 4.5, altitude: 900, heading: 0, speed: 3 },
};
const FIX = { timeMs: 1_800_000_000_000, lat: 46.1, lon: 7.2, accuracyM: 4.5 };

/** Loads the service afresh, as a new process does. */
function loadService() {
  jest.resetModules();
  const Location = jest.requireMock('expo-location');
  const { defineTask } = jest.requireMock('expo-task-manager');
  const { locationSource, defineLocationTask } = jest.requireActual('@/src/device/location');
  const subscription = { remove: jest.fn() };
  const listener = jest.fn();

  Location.watchPositionAsync.mockResolvedValue(subscription);
  locationSource.subscribe(listener);
  defineLocationTask();
  const [[taskName, executeTask]] = defineTask.mock.calls;
  return { Location, locationSource, subscription, listener, taskName, executeTask };
}

describe('background mode', () => {
  test('overrides every default that would lose cues', async () => {
    const { Location, locationSource, taskName } = loadService();
    await locationSource.start('background');
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(taskName, {
      accuracy: Location.Accuracy.BestForNavigation,
      distanceInterval: 0,
      timeInterval: 1000,
      activityType: Location.ActivityType.Fitness,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: expect.objectContaining({
        notificationTitle: 'Cueline is guiding you',
        killServiceOnDestroy: false,
      }),
    });
  });

  test('registers once, so that the ongoing notification is not reposted', async () => {
    const { Location, locationSource } = loadService();
    await locationSource.start('background');
    await locationSource.start('background');
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  test('replaces foreground updates', async () => {
    const { locationSource, subscription } = loadService();
    await locationSource.start('foreground');
    await locationSource.start('background');
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });

  test('a rejected start leaves foreground updates running', async () => {
    const { Location, locationSource, subscription } = loadService();
    await locationSource.start('foreground');
    Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Not foregrounded'));
    await expect(locationSource.start('background')).rejects.toThrow('Not foregrounded');
    expect(subscription.remove).not.toHaveBeenCalled();
  });
});

describe('the task', () => {
  test('passes a batch on whole', async () => {
    const { executeTask, listener } = loadService();
    await executeTask({ data: { locations: [LOCATION, LOCATION] }, error: null });
    expect(listener.mock.calls).toEqual([[[FIX, FIX]]]);
  });

  test('resolves only after its listener, so that the system keeps the process alive', async () => {
    const { executeTask, listener } = loadService();
    let isProcessed = false;
    listener.mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      isProcessed = true;
    });
    await executeTask({ data: { locations: [LOCATION] }, error: null });
    expect(isProcessed).toBe(true);
  });

  test('ignores an error event', async () => {
    const { executeTask, listener } = loadService();
    await executeTask({ data: null, error: { code: 0, message: 'kCLErrorLocationUnknown' } });
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('foreground mode', () => {
  test('asks for the best accuracy every second', async () => {
    const { Location, locationSource } = loadService();
    await locationSource.start('foreground');
    expect(Location.watchPositionAsync.mock.calls[0][0]).toMatchObject({
      accuracy: Location.Accuracy.BestForNavigation,
      distanceInterval: 0,
      timeInterval: 1000,
    });
  });

  test("does not require Android's network location", async () => {
    const { Location, locationSource } = loadService();
    await locationSource.start('foreground');
    expect(Location.watchPositionAsync.mock.calls[0][0].mayShowUserSettingsDialog).toBe(false);
  });

  test('keeps a running watch', async () => {
    const { Location, locationSource } = loadService();
    await locationSource.start('foreground');
    await locationSource.start('foreground');
    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);
  });

  test('replaces a watch that ended with an error', async () => {
    const { Location, locationSource } = loadService();
    await locationSource.start('foreground');
    const [[, , onError]] = Location.watchPositionAsync.mock.calls;
    onError('Cannot obtain current location');
    await locationSource.start('foreground');
    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(2);
  });

  test('feeds the same listener as the task', async () => {
    const { Location, locationSource, listener } = loadService();
    await locationSource.start('foreground');
    const [[, onLocation]] = Location.watchPositionAsync.mock.calls;
    await onLocation(LOCATION);
    expect(listener.mock.calls).toEqual([[[FIX]]]);
  });
});

describe('stop', () => {
  test('unregisters a task from an earlier process', async () => {
    const { Location, locationSource, taskName } = loadService();
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
    await locationSource.stop();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
  });

  test('does not unregister an absent task, which the library rejects', async () => {
    const { Location, locationSource } = loadService();
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
    await locationSource.stop();
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});
