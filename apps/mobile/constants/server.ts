/** The server's address, with no closing slash. Expo writes the setting into the bundle. */
export const serverUrl = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');

// The system would refuse every call too, but that would look like being offline.
if (!__DEV__ && !serverUrl.startsWith('https://')) {
  throw new Error('A release build needs an https:// address in EXPO_PUBLIC_API_URL');
}
