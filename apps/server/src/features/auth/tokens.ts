import { randomUUID } from 'node:crypto';
import { after, durations, SECOND, type Tokens } from '@water/core';
import { createSigner, createVerifier } from 'fast-jwt';
import type { Keyring, Secret } from '../../platform/keys';
import { Refusal } from '../../platform/refusal';
import type { Scope } from '../../platform/services';

export interface Grant {
  userId: string;
  sessionId: string;
  generation: number;
}

interface Claims extends Grant {
  use: 'access' | 'refresh';
  exp?: number;
}

interface Codec {
  sign(claims: Claims & { jti?: string }): string;
  verify(token: string): Claims;
}

const codecs = new WeakMap<Secret, Codec>();

function codecFor(secret: Secret): Codec {
  let codec = codecs.get(secret);
  if (!codec) {
    const key = secret.key('token');
    codec = {
      sign: createSigner({ key, algorithm: 'HS256', noTimestamp: true }),
      // Expiry is checked against the injected clock instead.
      verify: createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true }),
    };
    codecs.set(secret, codec);
  }
  return codec;
}

export function signInAgain(): Refusal {
  return new Refusal('unauthenticated', 'The token is missing, expired or no longer valid');
}

export function issueTokens({ keys, now }: Pick<Scope, 'keys' | 'now'>, grant: Grant): Tokens {
  const { sign } = codecFor(keys.current);
  const exp = Math.floor(after(now, durations.accessToken).getTime() / SECOND);
  return {
    accessToken: sign({ ...grant, use: 'access', exp }),
    refreshToken: sign({ ...grant, use: 'refresh', jti: randomUUID() }),
  };
}

export function readToken(keys: Keyring, token: string, use: Claims['use'], now: Date): Grant {
  for (const secret of keys.all) {
    try {
      const claims = codecFor(secret).verify(token);
      if (claims.use === use && now.getTime() < (claims.exp ?? Infinity) * SECOND) return claims;
    } catch {
      // An older secret may have signed it.
    }
  }
  throw signInAgain();
}
