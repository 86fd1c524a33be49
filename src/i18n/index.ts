import { createInstance } from 'i18next';

import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Initialized synchronously and without React, so the background task can compose alerts. */
export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders plain text, and each exporter escapes for its own format.
  interpolation: { escapeValue: false },
});
