import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AppState, Platform, Vibration } from 'react-native';

import type { AlertPattern, Haptics } from '@/src/services/alerts';

import { VIBRATION_PATTERNS } from './vibrationPatterns';

interface ImpactSequence {
  readonly style: ImpactFeedbackStyle;
  readonly count: number;
  readonly intervalMs: number;
}

const IMPACT_SEQUENCES: Record<AlertPattern, ImpactSequence> = {
  gentle: { style: ImpactFeedbackStyle.Medium, count: 1, intervalMs: 0 },
  standard: { style: ImpactFeedbackStyle.Heavy, count: 2, intervalMs: 200 },
  urgent: { style: ImpactFeedbackStyle.Heavy, count: 6, intervalMs: 120 },
  reminder: { style: ImpactFeedbackStyle.Light, count: 3, intervalMs: 90 },
  notice: { style: ImpactFeedbackStyle.Soft, count: 1, intervalMs: 0 },
};

async function playImpacts({ style, count, intervalMs }: ImpactSequence): Promise<void> {
  for (let index = 0; index < count; index++) {
    if (index > 0) await new Promise((resolve) => setTimeout(resolve, intervalMs));
    await impactAsync(style);
  }
}

export const haptics: Haptics = {
  async play(pattern) {
    // A new vibration replaces the notification's, so on Android both play the same pattern.
    if (Platform.OS === 'android') Vibration.vibrate(VIBRATION_PATTERNS[pattern]);
    // iOS plays haptics only in the foreground. Otherwise the notification vibrates.
    else if (AppState.currentState === 'active') await playImpacts(IMPACT_SEQUENCES[pattern]);
  },
};
