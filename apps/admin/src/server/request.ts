import {
  api,
  buildRequest,
  type Endpoint,
  type Input,
  type Reply,
  SECOND,
  type Tokens,
} from '@water/core';
import { sharedRefresh } from '@water/core/token-refresh';
import { HttpError } from 'react-admin';
import { refusalOf, UNREACHABLE } from './refusal';

const TIMEOUT = 30 * SECOND;

/** Kept for this tab alone, so closing it signs the admin out of a shared computer. */
export const savedTokens = {
  read: (): Tokens | undefined =>
    (JSON.parse(sessionStorage.getItem('office-tokens') ?? 'null') as Tokens | null) ?? undefined,
  keep: (tokens: Tokens | null): void =>
    sessionStorage.setItem('office-tokens', JSON.stringify(tokens)),
};

async function send<E extends Endpoint>(
  endpoint: E,
  input?: Input<E>,
  token?: string,
): Promise<Response> {
  const { method, url, headers, data } = buildRequest(endpoint, input);
  if (token) headers.authorization = `Bearer ${token}`;
  if (data) headers['content-type'] = 'application/json';
  const response = await fetch(url, {
    method,
    headers,
    body: JSON.stringify(data),
    signal: AbortSignal.timeout(TIMEOUT),
  }).catch(() => {
    const doubt = method === 'GET' ? '' : '. This may have been done: it is safe to try again';
    throw new HttpError(UNREACHABLE + doubt, 0);
  });
  if (!response.ok) throw await refusalOf(response);
  return response;
}

const tokenAfter = sharedRefresh({
  ...savedTokens,
  renew: (refreshToken): Promise<Tokens> => request(api.refreshTokens, { refreshToken }),
});

function respond<E extends Endpoint>(endpoint: E, input?: Input<E>): Promise<Response> {
  const token = endpoint.access === 'public' ? undefined : savedTokens.read()?.accessToken;
  return send(endpoint, input, token).catch(async (error: HttpError) => {
    const renewed = token && error.status === 401 && (await tokenAfter(token));
    if (!renewed) throw error;
    return send(endpoint, input, renewed);
  });
}

export async function request<E extends Endpoint>(
  endpoint: E,
  input?: Input<E>,
): Promise<Reply<E>> {
  return (await respond(endpoint, input)).json() as Promise<Reply<E>>;
}

export async function requestFile<E extends Endpoint>(endpoint: E, input: Input<E>): Promise<Blob> {
  return (await respond(endpoint, input)).blob();
}
