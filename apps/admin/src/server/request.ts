import {
  api,
  buildRequest,
  type Endpoint,
  type Input,
  type RefusalBody,
  type Reply,
  SECOND,
  type Tokens,
} from '@water/core';
import { HttpError } from 'react-admin';

const TIMEOUT = 30 * SECOND;

/** Kept for this tab alone, so closing it signs the admin out of a shared computer. */
export const savedTokens = {
  read: (): Tokens | null =>
    JSON.parse(sessionStorage.getItem('office-tokens') ?? 'null') as Tokens | null,
  write: (tokens: Tokens | null): void =>
    sessionStorage.setItem('office-tokens', JSON.stringify(tokens)),
};

let refreshing: Promise<void> | undefined;

function refresh({ refreshToken }: Tokens): Promise<void> {
  return (refreshing ??= request(api.refreshTokens, { refreshToken })
    .then(savedTokens.write)
    .finally(() => (refreshing = undefined)));
}

async function send<E extends Endpoint>(
  endpoint: E,
  input?: Input<E>,
  mayRefresh = endpoint.access !== 'public',
): Promise<Response> {
  const { method, url, headers, data } = buildRequest(endpoint, input);
  const tokens = savedTokens.read();
  if (tokens) headers.authorization = `Bearer ${tokens.accessToken}`;
  if (data) headers['content-type'] = 'application/json';
  const response = await fetch(url, {
    method,
    headers,
    body: JSON.stringify(data),
    signal: AbortSignal.timeout(TIMEOUT),
  }).catch(() => {
    throw new HttpError('The server cannot be reached. Try again', 0);
  });
  if (response.ok) return response;
  if (response.status === 401 && tokens && mayRefresh)
    return refresh(tokens).then(() => send(endpoint, input, false));
  const { message, field } = (await response.json()) as RefusalBody;
  // react-admin shows `errors` beside the inputs that they name.
  throw new HttpError(message, response.status, field && { errors: { [field]: message } });
}

export async function request<E extends Endpoint>(
  endpoint: E,
  input?: Input<E>,
): Promise<Reply<E>> {
  return (await send(endpoint, input)).json() as Promise<Reply<E>>;
}

export async function requestFile<E extends Endpoint>(endpoint: E, input: Input<E>): Promise<Blob> {
  return (await send(endpoint, input)).blob();
}
