import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import * as Speech from 'expo-speech';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import { i18n } from '@/src/i18n';
import type { Speaker } from '@/src/services/alerts';

/** An engine that was shut down or interrupted reports no end, which would leave music ducked. */
const UTTERANCE_TIMEOUT_MS = 90_000;

async function activateSession(): Promise<void> {
  await setAudioModeAsync({
    interruptionMode: 'duckOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
  await setIsAudioActiveAsync(true);
}

/** Speaks over an audio session that ducks other audio until the last queued utterance ends. */
export function createSpeaker(): Speaker {
  // Serialized, so that the end of one utterance cannot deactivate the session of the next.
  const runExclusive = pLimit(1);
  const pendingTimeouts = new Set<ReturnType<typeof setTimeout>>();
  let focusPlayer: AudioPlayer | undefined;

  /** On Android expo-speech requests no focus, and expo-audio holds it only while a player plays. */
  function acquireAudioFocus(): void {
    if (Platform.OS !== 'android') return;
    focusPlayer ??= createAudioPlayer(require('@/assets/silence.wav'));
    focusPlayer.loop = true;
    focusPlayer.play();
  }

  function enqueueUtterance(text: string): void {
    const timeoutId = setTimeout(finishUtterance, UTTERANCE_TIMEOUT_MS);
    pendingTimeouts.add(timeoutId);

    function finishUtterance(): void {
      clearTimeout(timeoutId);
      pendingTimeouts.delete(timeoutId);
      void runExclusive(async () => {
        // Deactivation also pauses focusPlayer.
        if (pendingTimeouts.size === 0) await setIsAudioActiveAsync(false).catch(console.warn);
      });
    }

    Speech.speak(text, {
      language: i18n.language,
      onStart: acquireAudioFocus,
      onDone: finishUtterance,
      onStopped: finishUtterance,
      onError: finishUtterance,
    });
  }

  return {
    speak: (text) =>
      runExclusive(async () => {
        // Activation can fail, for example during a call. Speech without ducking is still useful.
        await activateSession().catch(console.warn);
        enqueueUtterance(text);
      }),
    stop: () => runExclusive(Speech.stop),
  };
}
