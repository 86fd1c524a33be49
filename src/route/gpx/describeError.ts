import { i18n } from '@/src/i18n';

import { GpxError, type GpxErrorReason } from './gpxError';

const TITLE_KEYS = {
  unreadable: 'unreadable',
  too_large: 'tooLarge',
  empty: 'invalid',
  web_page: 'invalid',
  not_gpx: 'invalid',
  malformed: 'invalid',
  too_complex: 'invalid',
  too_many_points: 'tooManyPoints',
  too_long: 'tooLong',
  no_points: 'noTrack',
  waypoints_only: 'noTrack',
  no_usable_points: 'noTrack',
} as const satisfies Record<GpxErrorReason, string>;

/** The user's text for a failed import: what went wrong, then the cause and what to do. */
export function describeImportError(error: unknown): { title: string; message: string } {
  const reason = error instanceof GpxError ? error.reason : 'unreadable';
  return {
    title: i18n.t(`import.errorTitle.${TITLE_KEYS[reason]}`),
    message: i18n.t(`import.errorMessage.${reason}`),
  };
}
