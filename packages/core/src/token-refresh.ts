import type { Tokens } from './api/auth';

/** How one app keeps its tokens and talks to the server. */
export interface TokenKeeper {
  read(): Promise<Tokens | undefined> | Tokens | undefined;
  keep(tokens: Tokens): Promise<void> | void;
  /** Calls `POST /auth/refresh`. */
  renew(refreshToken: string): Promise<Tokens>;
  /** Whether a call failed because the server refused its access token. */
  isTokenRefusal(error: unknown): boolean;
  /** Not called if the user has signed out meanwhile. */
  onRenewalFailure?(error: unknown): void;
}

type Send<Result> = (accessToken: string | undefined) => Promise<Result>;

/** Makes a sender that, on a 401, waits for the one refresh that all calls share and tries once more. */
export function withTokenRefresh(
  keeper: TokenKeeper,
): <Result>(send: Send<Result>) => Promise<Result> {
  let refreshing: Promise<void> | undefined;
  const accessToken = async (): Promise<string | undefined> => (await keeper.read())?.accessToken;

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

  return async (send) => {
    const used = await accessToken();
    try {
      return await send(used);
    } catch (error) {
      const tokens = await keeper.read();
      if (!tokens || !keeper.isTokenRefusal(error)) throw error;
      if (tokens.accessToken === used) {
        await (refreshing ??= refresh(tokens).finally(() => (refreshing = undefined)));
      }
      return send(await accessToken());
    }
  };
}
