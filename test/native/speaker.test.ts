import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createSpeaker } from '@/src/device/speaker';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

const isSessionActive = () => setIsAudioActiveAsync.mock.lastCall[0];

async function emitSpeechEvent(index, callbackName) {
  const [, options] = Speech.speak.mock.calls[index];
  options[callbackName]();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'ios');
  setIsAudioActiveAsync.mockResolvedValue(undefined);
});

test('speaks in English over a background session that ducks music and does not record', async () => {
  await createSpeaker().speak('Take 1 gel');
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    interruptionMode: 'duckOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
  expect(isSessionActive()).toBe(true);
  expect(Speech.speak).toHaveBeenCalledWith(
    'Take 1 gel',
    expect.objectContaining({ language: 'en' }),
  );
});

test.each(['onDone', 'onStopped', 'onError'])(
  'deactivates the session after %s',
  async (callbackName) => {
    await createSpeaker().speak('Take 1 gel');
    await emitSpeechEvent(0, callbackName);
    expect(isSessionActive()).toBe(false);
  },
);

test('keeps the session active until the last queued utterance ends', async () => {
  const speaker = createSpeaker();
  await Promise.all([speaker.speak('First'), speaker.speak('Second')]);
  await emitSpeechEvent(0, 'onDone');
  expect(isSessionActive()).toBe(true);
  await emitSpeechEvent(1, 'onDone');
  expect(isSessionActive()).toBe(false);
});

test('deactivates the session when the engine never reports an end', async () => {
  await createSpeaker().speak('Take 1 gel');
  await jest.advanceTimersByTimeAsync(90_000);
  expect(isSessionActive()).toBe(false);
});

test('still speaks when the session cannot be activated', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  setIsAudioActiveAsync.mockRejectedValue(new Error('Session is in use'));
  await createSpeaker().speak('Take 1 gel');
  expect(Speech.speak).toHaveBeenCalledTimes(1);
});

test('holds audio focus with one looping player once Android starts to speak', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const player = { play: jest.fn() };
  createAudioPlayer.mockReturnValueOnce(player);
  const speaker = createSpeaker();
  await speaker.speak('First');
  await speaker.speak('Second');
  expect(player.play).not.toHaveBeenCalled();

  await emitSpeechEvent(0, 'onStart');
  await emitSpeechEvent(1, 'onStart');
  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalledTimes(2);
});

test('stops an utterance whose session is still activating', async () => {
  const speaker = createSpeaker();
  await Promise.all([speaker.speak('Take 1 gel'), speaker.stop()]);
  expect(Speech.stop.mock.invocationCallOrder[0]).toBeGreaterThan(
    Speech.speak.mock.invocationCallOrder[0],
  );
});
