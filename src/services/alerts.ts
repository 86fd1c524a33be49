import { ALERT_STRENGTHS } from '@/src/plan/cue';

export const ALERT_PATTERNS = [...ALERT_STRENGTHS, 'reminder', 'notice'] as const;

/** Selects the haptic pattern and the Android channel. `notice` is quiet. */
export type AlertPattern = (typeof ALERT_PATTERNS)[number];

export interface NotificationRequest {
  /** Posting the same id again replaces the notification. */
  readonly id: string;
  readonly title: string;
  readonly body: string;
  readonly pattern: AlertPattern;
  /** Lets the system deliver it later, also while the app is suspended. */
  readonly delayS?: number;
}

export interface Notifier {
  post(request: NotificationRequest): Promise<void>;
  /** Ids of this app's notifications that are still in the notification center. */
  getPresentedIds(): Promise<string[]>;
  /** Removes presented notifications and cancels scheduled ones. */
  clearAll(): Promise<void>;
}

export interface Haptics {
  play(pattern: AlertPattern): Promise<void>;
}

export interface Speaker {
  /** Resolves once `text` is queued, not when it has been spoken. */
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}

export interface AlertServices {
  readonly notifier: Notifier;
  readonly haptics: Haptics;
  readonly speaker: Speaker;
}
