import { defaultI18nProvider, type I18nProvider } from 'react-admin';

const ours: Partial<Record<string, string>> = {
  'ra.auth.logout': 'Sign out',
  'ra.notification.created': 'Created',
  'ra.message.invalid_form': 'Nothing was saved. Check the marked fields',
};

/** react-admin's English, with the app's words where its own speak of "elements". */
export const wording: I18nProvider = {
  ...defaultI18nProvider,
  translate: (key, options) => ours[key] ?? defaultI18nProvider.translate(key, options),
};
