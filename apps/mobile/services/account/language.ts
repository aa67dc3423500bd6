import AsyncStorage from '@react-native-async-storage/async-storage';
import { languages, type Language } from '@water/core';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { resources } from '@/locales';

const KEY = 'language';
const known = (code: string | null): Language | undefined => languages.find((it) => it === code);

void i18next.use(initReactI18next).init({
  resources,
  lng: known(getLocales()[0].languageCode) ?? 'en',
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

export function currentLanguage(): Language {
  return known(i18next.language) ?? 'en';
}

export async function showLanguage(language: Language): Promise<void> {
  await i18next.changeLanguage(language);
  globalThis.document?.documentElement.setAttribute('lang', language);
}

/** The language picked on this device's sign-in screen, which the next sign-in takes on. */
export const pickedLanguage = {
  read: async (): Promise<Language | undefined> => known(await AsyncStorage.getItem(KEY)),
  write: (language: Language): Promise<void> => AsyncStorage.setItem(KEY, language),
  clear: (): Promise<void> => AsyncStorage.removeItem(KEY),
};
