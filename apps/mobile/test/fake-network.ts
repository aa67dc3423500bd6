import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

type Answer = { status: number; data?: unknown } | 'timeout' | 'timeout on Android' | 'unreachable';

interface Call {
  url: string;
  token: string | undefined;
  body?: unknown;
}

/** Stands in for the wire under axios. Import it before anything that makes a client. */
export const network = {
  calls: [] as Call[],
  answer: (_call: Call): Answer | Promise<Answer> => 'unreachable',
};

axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
  const token = config.headers.get('authorization')?.toString().replace('Bearer ', '');
  const call = { url: config.url ?? '', token, body: config.data as unknown };
  network.calls.push(call);
  const answer = await network.answer(call);
  if (answer === 'timeout') throw new AxiosError('timeout', AxiosError.ETIMEDOUT, config);
  if (answer === 'timeout on Android') {
    throw new AxiosError('down', AxiosError.ERR_NETWORK, config, { responseText: 'timeout' });
  }
  if (answer === 'unreachable') throw new AxiosError('down', AxiosError.ERR_NETWORK, config);
  const response = { ...answer, config, headers: {}, statusText: '' } as AxiosResponse;
  if (answer.status >= 400) throw new AxiosError('refused', undefined, config, null, response);
  return response;
};

export const ok = (data: unknown): Answer => ({ status: 200, data });
export const refuse = (status: number, code: string): Answer => ({ status, data: { code } });

/** A server on which only the `fresh` token works, and a refresh hands it out. */
export function afterExpiry(reply: (url: string) => unknown) {
  return ({ url, token }: Call): Answer => {
    if (url === '/auth/refresh') return ok({ accessToken: 'fresh', refreshToken: 'next' });
    return token === 'fresh' ? ok(reply(url)) : refuse(401, 'unauthenticated');
  };
}
