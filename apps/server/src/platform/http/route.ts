import type { Readable } from 'node:stream';
import type { Endpoint } from '@water/core';
import type { z } from 'zod';
import type { Member, Principal } from '../principal';
import type { Scope, Services, Transact } from '../services';

/** The reply of an endpoint that declares no JSON schema. */
export interface FileReply {
  contentType: string;
  content: Uint8Array | string | Readable;
  /** Makes it a download. Never users' text. */
  fileName?: string;
}

type Parsed<E, Key extends string> =
  E extends Record<Key, z.ZodType> ? z.output<E[Key]> : undefined;

type Caller<E extends Endpoint> = E['access'] extends 'public'
  ? E extends { heedsSignIn: true }
    ? Principal | undefined
    : undefined
  : E['access'] extends 'staff' | 'owner' | 'driver'
    ? Member
    : Principal;

/** A checked request. It is also a scope to read in. */
export interface Call<E extends Endpoint> extends Scope {
  user: Caller<E>;
  params: Parsed<E, 'params'>;
  query: Parsed<E, 'query'>;
  body: E extends { upload: true } ? Buffer : Parsed<E, 'body'>;
  retryKey: E extends { retryKey: true } ? string : undefined;
  ip: string;
  /** For an admin, it also writes the audit row. */
  transact: Transact;
  services: Services;
}

/** Fields that the reply's schema does not name are never sent. */
export type Answer<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.input<E['reply']>
  : FileReply;

export interface Route {
  endpoint: Endpoint;
  handle(call: never): Promise<unknown> | unknown;
}

export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<Answer<E>> | Answer<E>,
): Route {
  return { endpoint, handle };
}
