import type { Tokens } from './api/auth';

/** How one app keeps its tokens and talks to the server. */
export interface TokenKeeper {
  read(): Promise<Tokens | undefined> | Tokens | undefined;
  keep(tokens: Tokens): Promise<void> | void;
  /** Calls `POST /auth/refresh`. */
  renew(refreshToken: string): Promise<Tokens>;
  /** Not called if the user has signed out meanwhile. */
  onRenewalFailure?(error: unknown): void;
}

/**
 * Makes a function that is given a refused access token, waits for the one refresh that all calls
 * share, and resolves with the token to try again with: none once the user has signed out.
 */
export function sharedRefresh(
  keeper: TokenKeeper,
): (refused: string) => Promise<string | undefined> {
  let refreshing: Promise<void> | undefined;

  async function refresh({ refreshToken }: Tokens): Promise<void> {
    // The user may sign out, and someone else in, while the call is under way.
    const stillCurrent = async (): Promise<boolean> =>
      (await keeper.read())?.refreshToken === refreshToken;
    try {
      const renewed = await keeper.renew(refreshToken);
      if (await stillCurrent()) await keeper.keep(renewed);
    } catch (error) {
      if (await stillCurrent()) keeper.onRenewalFailure?.(error);
      throw error;
    }
  }

  return async (refused) => {
    const tokens = await keeper.read();
    if (tokens?.accessToken === refused)
      await (refreshing ??= refresh(tokens).finally(() => (refreshing = undefined)));
    return (await keeper.read())?.accessToken;
  };
}
