import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { wakeLock } from '@/src/device/wakeLock';

jest.mock('expo-keep-awake');

/** Follows the library's Android manager, which flags the window only for the first tag. */
function mockWindow() {
  const tags = new Set();
  const window = { keepsScreenOn: false };
  activateKeepAwakeAsync.mockImplementation(async (tag) => {
    if (tags.size === 0) window.keepsScreenOn = true;
    tags.add(tag);
  });
  deactivateKeepAwake.mockImplementation(async (tag) => {
    if (tags.delete(tag) && tags.size === 0) window.keepsScreenOn = false;
  });
  return window;
}

test('acquire keeps the screen on', async () => {
  const window = mockWindow();
  await wakeLock.acquire();
  expect(window.keepsScreenOn).toBe(true);
});

test('one release undoes repeated acquires', async () => {
  const window = mockWindow();
  await wakeLock.acquire();
  await wakeLock.acquire();
  await wakeLock.release();
  expect(window.keepsScreenOn).toBe(false);
});

test('acquire flags the window of a recreated activity', async () => {
  const window = mockWindow();
  await wakeLock.acquire();
  window.keepsScreenOn = false;
  await wakeLock.acquire();
  expect(window.keepsScreenOn).toBe(true);
});
