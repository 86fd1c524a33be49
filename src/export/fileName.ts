import { i18n } from '@/src/i18n';

/** Path separators, control characters, and those that Windows or a URL parser would reject. */
const RESERVED_CHARACTERS = /[\s\p{Cc}\p{Cs}"*/:<>?[\\\]^|]+/gu;
/** A leading dot would hide the file. */
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;

export function createFileName(planName: string, extension: 'gpx' | 'pdf'): string {
  const baseName = planName.replace(RESERVED_CHARACTERS, ' ').replace(OUTER_DOTS_AND_SPACES, '');
  return `${baseName || i18n.t('common.plan')}.${extension}`;
}
