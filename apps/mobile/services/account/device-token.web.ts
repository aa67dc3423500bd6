const KEY = 'device-token';

/** Unlike the other secrets it must outlive the tab. By itself it opens nothing. */
export const deviceToken = {
  read: async (): Promise<string | undefined> => localStorage.getItem(KEY) ?? undefined,
  keep: async (token: string): Promise<void> => localStorage.setItem(KEY, token),
};
