/** The server's address, with no closing slash. Expo writes the setting into the bundle. */
export const serverUrl = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');
