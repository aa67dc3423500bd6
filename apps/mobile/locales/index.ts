import { en } from './en';
import { hi } from './hi';

/** The Hindi is model-translated. */
export const resources = { en: { translation: en }, hi: { translation: hi } };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}
