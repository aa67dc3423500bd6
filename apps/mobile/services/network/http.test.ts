import { afterExpiry, network, ok, refuse } from '@/test/fake-network';
import { waitFor } from '@testing-library/react-native';
import { api } from '@water/core';
import { online } from './connection';
import { openDialogs } from '@/services/feedback/dialogs';
import { request } from './http';
import { signInRefusal } from '@/services/account/sign-out';
import { currentTokens, keepTokens } from '@/services/account/tokens';

const expired = { accessToken: 'expired', refreshToken: 'first' };
const healthy = afterExpiry(() => ({ name: 'Asha' }));
const refreshes = () => network.calls.filter(({ url }) => url === '/auth/refresh');
const fiveAtOnce = (background = true) =>
  Promise.allSettled([1, 2, 3, 4, 5].map(() => request(api.getMe, undefined, { background })));
const refreshAnswers = (answer: ReturnType<typeof network.answer>) => {
  network.answer = (call) => (call.url === '/auth/refresh' ? answer : healthy(call));
};

beforeEach(async () => {
  network.calls = [];
  network.answer = healthy;
  signInRefusal.set(null);
  await keepTokens(expired);
});

test('five requests with an expired token share one refresh', async () => {
  const results = await fiveAtOnce();
  expect(results).toEqual(Array(5).fill({ status: 'fulfilled', value: { name: 'Asha' } }));
  expect(refreshes()).toHaveLength(1);
  expect(await currentTokens()).toEqual({ accessToken: 'fresh', refreshToken: 'next' });
});

test('a refused call is repeated once, with its body, and a second 401 is final', async () => {
  network.answer = (call) =>
    call.url === '/auth/refresh' ? healthy(call) : refuse(401, 'unauthenticated');
  await expect(request(api.updateMe, { name: 'Asha' })).rejects.toEqual({
    code: 'unauthenticated',
  });
  const body = '{"name":"Asha"}';
  expect(network.calls).toEqual([
    { url: '/me', token: 'expired', body },
    { url: '/auth/refresh', body: '{"refreshToken":"first"}' },
    { url: '/me', token: 'fresh', body },
  ]);
});

test.each([
  ['timeout', 'timeout'],
  ['timeout', 'timeout on Android'],
  ['offline', 'unreachable'],
  ['offline', { status: 502, data: '<html>' }],
  ['internal', refuse(500, 'internal')],
  ['rate_limited', refuse(429, 'rate_limited')],
] as const)('a refresh that ends in %s keeps the user signed in', async (code, answer) => {
  refreshAnswers(answer);
  expect(await fiveAtOnce()).toEqual(Array(5).fill({ status: 'rejected', reason: { code } }));
  expect(signInRefusal.get()).toBeNull();
  expect(await currentTokens()).toEqual(expired);
});

test.each([
  ['unauthenticated', 'forced'],
  ['account_erased', 'erased'],
])('a refresh refused as %s ends the sign-in as %s', async (code, reason) => {
  refreshAnswers(refuse(401, code));
  await fiveAtOnce();
  expect(signInRefusal.get()).toEqual({ reason });
});

test('requests that time out together ask once, and all try again', async () => {
  network.answer = () => 'timeout';
  const results = fiveAtOnce(false);
  await waitFor(() => expect(openDialogs.get()).toHaveLength(1));
  network.answer = healthy;
  openDialogs.get()[0]?.answer('');
  expect((await results).map(({ status }) => status)).toEqual(Array(5).fill('fulfilled'));
});

test('a refresh that lands after sign-out does not bring the tokens back', async () => {
  network.answer = async (call) => {
    if (call.url === '/auth/refresh') await keepTokens(undefined);
    return healthy(call);
  };
  await fiveAtOnce();
  expect(await currentTokens()).toBeUndefined();
});

test('an unreachable server is offline until any answer comes', async () => {
  network.answer = () => 'unreachable';
  await expect(request(api.getServiceInfo)).rejects.toEqual({ code: 'offline' });
  expect(online.get()).toBe(false);
  network.answer = () => ok({});
  await request(api.getServiceInfo);
  expect(online.get()).toBe(true);
});
