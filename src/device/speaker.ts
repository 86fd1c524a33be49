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

/** Speaks over an audio session that ducks other audio until the last queued utterance ends. */
export function createSpeaker(): Speaker {
  // Serialized, so that the end of one utterance cannot deactivate the session of the next.
  const runExclusive = pLimit(1);
  let utteranceCount = 0;
  let focusPlayer: AudioPlayer | undefined;

  async function activateSession(): Promise<void> {
    await setAudioModeAsync({
      interruptionMode: 'duckOthers',
      playsInSilentMode: true,
      shouldPlayInBackground: true,
    });
    await setIsAudioActiveAsync(true);
    if (Platform.OS !== 'android') return;
    // expo-speech requests no audio focus, and expo-audio holds it only while a player plays.
    focusPlayer ??= createAudioPlayer(require('@/assets/silence.wav'));
    focusPlayer.loop = true;
    focusPlayer.play();
  }

  function finishUtterance(): void {
    void runExclusive(async () => {
      utteranceCount--;
      if (utteranceCount === 0) await setIsAudioActiveAsync(false).catch(console.warn);
    });
  }

  return {
    speak: (text) =>
      runExclusive(async () => {
        // Activation can fail, for example during a call. Speech without ducking is still useful.
        await activateSession().catch(console.warn);
        Speech.speak(text, {
          language: i18n.language,
          onDone: finishUtterance,
          onStopped: finishUtterance,
          onError: finishUtterance,
        });
        utteranceCount++;
      }),
    stop: () => runExclusive(Speech.stop),
  };
}
