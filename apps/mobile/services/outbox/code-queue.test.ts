import AsyncStorage from '@react-native-async-storage/async-storage';
import { network, ok, refuse } from '@/test/fake-network';
import {
  codeAnswers,
  enterCode,
  openCodeQueue,
  sendWaitingCodes,
  waitingCodes,
} from './code-queue';
import { runCleanUps, type SignOutReason } from '@/services/account/sign-out';
import { keepTokens } from '@/services/account/tokens';
import { wipeUser } from '@/services/storage/user-storage';

const entry = (orderId: string, code: string) => ({
  orderId,
  orderNumber: 7,
  codeVersion: 1,
  code,
});
const onDevice = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const sent = () => network.calls.map(({ url }) => url);

async function signOut(reason: SignOutReason) {
  await runCleanUps(reason, 'ravi');
  await wipeUser('ravi', reason);
}

beforeEach(async () => {
  await signOut('voluntary');
  await keepTokens({ accessToken: 'fresh', refreshToken: 'next' });
  network.answer = () => 'unreachable';
  network.calls.length = 0;
  await openCodeQueue('ravi');
});

test('offline, each order keeps its latest entry; they go in order and their digits are wiped', async () => {
  await enterCode(entry('a', '1111'));
  await enterCode(entry('b', '2222'));
  await enterCode(entry('a', '3333'));
  expect(waitingCodes.get().map(({ code }) => code)).toEqual(['2222', '3333']);
  expect(codeAnswers.get()).toEqual([]);
  expect(await onDevice()).toContain('3333');

  network.calls.length = 0;
  network.answer = ({ url }) =>
    url.includes('/a/')
      ? ok({ id: 'a' })
      : { status: 422, data: { code: 'code_wrong', attemptsLeft: 4 } };
  await Promise.all([sendWaitingCodes(), sendWaitingCodes()]);
  expect(sent()).toEqual(['/orders/b/code', '/orders/a/code']);
  expect(codeAnswers.get()).toMatchObject([
    { orderId: 'b', outcome: 'wrong', attemptsLeft: 4, seen: false },
    { orderId: 'a', outcome: 'delivered', seen: false },
  ]);
  expect(await onDevice()).not.toMatch(/1111|2222|3333/);
});

test.each([
  ['a timeout', 'timeout' as const],
  ['a server fault', refuse(500, 'internal')],
  ['a request limit', refuse(429, 'rate_limited')],
  ['an ended sign-in', refuse(401, 'unauthenticated')],
])('%s is no answer: the entry waits under the same id', async (_, answer) => {
  await enterCode(entry('a', '0042'));
  const before = waitingCodes.get();
  network.answer = () => answer;
  await sendWaitingCodes();
  expect(waitingCodes.get()).toEqual(before);
  expect(codeAnswers.get()).toEqual([]);
});

test.each([
  ['code_locked', 'locked'],
  ['code_replaced', 'replaced'],
  ['not_found', 'closed'],
  ['invalid_state', 'closed'],
])('%s ends the entry as %s', async (code, outcome) => {
  network.answer = () => refuse(409, code);
  await enterCode(entry('a', '0042'));
  expect(waitingCodes.get()).toEqual([]);
  expect(codeAnswers.get()).toMatchObject([{ outcome }]);
});

test("a forced sign-out keeps the entry for that driver's return, and from anyone else", async () => {
  await enterCode(entry('a', '0042'));
  await signOut('forced');
  network.calls.length = 0;
  network.answer = () => ok({ id: 'a' });
  await openCodeQueue('someone else');
  expect(sent()).toEqual([]);

  await runCleanUps('voluntary', 'someone else');
  await openCodeQueue('ravi');
  expect(codeAnswers.get()).toMatchObject([{ outcome: 'delivered' }]);
});

test('an answer that comes after signing out writes nothing back', async () => {
  network.answer = async () => {
    await signOut('voluntary');
    return ok({ id: 'a' });
  };
  await enterCode(entry('a', '0042'));
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
