import { tokensSchema, type Tokens } from '@water/core';
import { secureStore } from '@/services/storage/secure-store';

const KEY = 'tokens';
let held: Promise<Tokens | undefined> | undefined;

/** Read on first use, since a background task can run with no screen mounted. */
export function currentTokens(): Promise<Tokens | undefined> {
  return (held ??= secureStore.read(KEY, tokensSchema));
}

export async function accessToken(): Promise<string | undefined> {
  return (await currentTokens())?.accessToken;
}

export async function keepTokens(tokens: Tokens | undefined): Promise<void> {
  held = Promise.resolve(tokens);
  await (tokens ? secureStore.write(KEY, tokens) : secureStore.remove(KEY));
}
