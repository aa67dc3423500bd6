const KEY = 'office-device-token';

/** Shows the server that this browser has signed in before. It outlives the tab, and opens nothing. */
export const deviceToken = {
  read: (): string | null => localStorage.getItem(KEY),
  keep: (token: string): void => localStorage.setItem(KEY, token),
};
