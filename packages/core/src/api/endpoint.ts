import type { z } from 'zod';

/** `staff` is anyone of a supplier but its drivers; `owner` is its owner alone. */
export type Access = 'public' | 'signed_in' | 'customer' | 'staff' | 'owner' | 'driver' | 'admin';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** A public route that also heeds a good access token, and ignores a bad one. */
  heedsSignIn?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request carries an `Idempotency-Key` header. */
  retryKey?: true;
  /** The request's body is a photo's bytes. */
  upload?: true;
  /** The reply is built in memory and may be large, so it counts with the user's uploads. */
  bulky?: true;
  /** Absent where the reply is a file and not JSON. */
  reply?: z.ZodType;
}

export function defineEndpoints<const T extends Record<string, Endpoint>>(endpoints: T): T {
  return endpoints;
}

export interface Upload {
  bytes: ArrayBuffer | Uint8Array;
  contentType: string;
}

type Part<E, Key extends string> = E extends Record<Key, z.ZodType> ? z.input<E[Key]> : unknown;

/** All that a caller gives an endpoint, in one object: path parts, query or body, key and photo. */
export type Input<E extends Endpoint> = object &
  Part<E, 'params'> &
  Part<E, 'query'> &
  Part<E, 'body'> &
  (E extends { retryKey: true } ? { retryKey: string } : unknown) &
  (E extends { upload: true } ? { upload: Upload } : unknown);

export type Reply<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E['reply']>
  : unknown;

export interface ApiRequest {
  method: Endpoint['method'];
  /** Path and query string. */
  url: string;
  headers: Record<string, string>;
  /** An object to send as JSON, or a photo's bytes. */
  data?: object;
}

export function buildRequest<E extends Endpoint>(endpoint: E, input?: Input<E> | void): ApiRequest {
  const { retryKey, upload, ...fields } = (input ?? {}) as Record<string, unknown> & {
    retryKey?: string;
    upload?: Upload;
  };
  const { method } = endpoint;
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = String(fields[name]);
    delete fields[name];
    return encodeURIComponent(value);
  });
  if (upload) {
    return {
      method,
      url: path,
      headers: { 'content-type': upload.contentType },
      data: upload.bytes,
    };
  }
  const headers: Record<string, string> = retryKey ? { 'idempotency-key': retryKey } : {};
  if (endpoint.body) return { method, url: path, headers, data: fields };
  const query = new URLSearchParams(
    Object.entries(fields).flatMap(([name, value]): [string, string][] =>
      value === undefined || value === null ? [] : [[name, String(value)]],
    ),
  ).toString();
  return { method, url: query ? `${path}?${query}` : path, headers };
}
