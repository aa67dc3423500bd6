import { publicPages } from '@water/core';
import { openURL } from 'expo-linking';
import { serverUrl } from '@/constants/server';
import { currentLanguage } from './language';

/** Opens one of the server's own pages in the browser, in the app's language. */
export async function openPublicPage(
  page: keyof typeof publicPages,
  query: Record<string, string> = {},
): Promise<void> {
  const search = new URLSearchParams({ ...query, lang: currentLanguage() });
  await openURL(`${serverUrl}${publicPages[page]}?${search}`);
}
