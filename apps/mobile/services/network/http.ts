import {
  api,
  buildRequest,
  SECOND,
  type ApiRequest,
  type Endpoint,
  type Input,
  type Reply,
  type Tokens,
} from '@water/core';
import { sharedRefresh } from '@water/core/token-refresh';
import axios, { isAxiosError, type AxiosError } from 'axios';
import { t } from 'i18next';
import { serverUrl } from '@/constants/server';
import { asFailure, isOutage, type Failure } from '@/utils/failures';
import { noteServerTime } from '@/utils/server-clock';
import { online } from './connection';
import { confirm } from '@/services/feedback/dialogs';
import { signInRefusal } from '@/services/account/sign-out';
import { accessToken, currentTokens, keepTokens } from '@/services/account/tokens';

declare module 'axios' {
  interface AxiosRequestConfig {
    token?: string;
    /** The call is being repeated after a refresh, and gets no other. */
    refreshed?: boolean;
  }
}

const TIMEOUT = 15 * SECOND;
/** What a proxy answers for a server that is down. */
const GATEWAY_STATUSES = [502, 503, 504];

const client = axios.create({
  baseURL: serverUrl,
  timeout: TIMEOUT,
  transitional: { clarifyTimeoutError: true },
});

const tokenAfter = sharedRefresh({
  read: currentTokens,
  keep: keepTokens,
  renew: (refreshToken) => send<Tokens>(buildRequest(api.refreshTokens, { refreshToken })),
  onRenewalFailure(error) {
    const { code } = asFailure(error);
    if (isOutage(error) || code === 'rate_limited') return;
    signInRefusal.set({ reason: code === 'account_erased' ? 'erased' : 'forced' });
  },
});

client.interceptors.request.use((call) => {
  if (call.token) call.headers.setAuthorization(`Bearer ${call.token}`);
  return call;
});

client.interceptors.response.use(
  (response) => {
    online.set(true);
    return response;
  },
  async (error: AxiosError) => {
    const failure = toFailure(error);
    if (failure.code !== 'timeout') online.set(failure.code !== 'offline');
    const { config: call, response } = error;
    const refused = response?.status === 401 && !call?.refreshed && call?.token;
    const token = refused && (await tokenAfter(refused));
    if (!token) throw failure;
    return client.request({ ...call, token, refreshed: true });
  },
);

function toFailure(error: unknown): Failure {
  if (!isAxiosError<Partial<Failure> | undefined>(error)) return { code: 'internal' };
  // Android reports a call that ran out of time as a network error, in OkHttp's one word.
  const timedOut = error.code === 'ETIMEDOUT' || error.request?.responseText === 'timeout';
  if (timedOut) return { code: 'timeout' };
  const { response } = error;
  if (response?.data?.code) return asFailure(response.data);
  return { code: !response || GATEWAY_STATUSES.includes(response.status) ? 'offline' : 'internal' };
}

async function send<T>(call: ApiRequest, token?: string): Promise<T> {
  const sentAt = Date.now();
  // Without this, axios labels a POST with no body as a form.
  const response = await client.request<T>({
    ...call,
    token,
    headers: call.data ? call.headers : { ...call.headers, 'content-type': false },
  });
  noteServerTime(response.headers.date, sentAt);
  return response.data;
}

async function sendSignedIn<T>(call: ApiRequest): Promise<T> {
  const token = await accessToken();
  if (!token) throw { code: 'unauthenticated' } satisfies Failure;
  return send<T>(call, token);
}

let retryQuestion: Promise<boolean> | undefined;

/** Calls that time out together share one question. */
function askToRetry(): Promise<boolean> {
  return (retryQuestion ??= confirm({
    title: t('common.slowTitle'),
    message: t('common.slowMessage'),
    confirmLabel: t('common.retry'),
  }).finally(() => (retryQuestion = undefined)));
}

/** Calls the server and throws a `Failure`. A `background` call never asks the user to retry. */
export async function request<E extends Endpoint>(
  endpoint: E,
  input?: Input<E> | void,
  { background = false }: { background?: boolean } = {},
): Promise<Reply<E>> {
  const call = buildRequest(endpoint, input);
  for (;;) {
    try {
      if (endpoint.heedsSignIn) return await send<Reply<E>>(call, await accessToken());
      return await (endpoint.access === 'public' ? send : sendSignedIn)<Reply<E>>(call);
    } catch (error) {
      if (background || asFailure(error).code !== 'timeout' || !(await askToRetry())) throw error;
    }
  }
}
