import AsyncStorage from '@react-native-async-storage/async-storage';
import { network, ok, refuse } from '@/test/fake-network';
import { codeAnswers, dismissNotice, outboxNotices } from './notices';
import { openOutbox, outbox, post, sendOutbox } from './outbox';
import { dismissDialogs, openDialogs } from '@/services/feedback/dialogs';
import { runCleanUps, type SignOutReason } from '@/services/account/sign-out';
import { keepTokens } from '@/services/account/tokens';
import { wipeUser } from '@/services/storage/user-storage';

const enterCode = (id: string, code: string) =>
  post({ id, number: 7 }, { kind: 'code', code, codeVersion: 1 });
const start = (id: string) => post({ id, number: 7 }, { kind: 'start' });
const takeCash = (id: string) => post({ id, number: 7 }, { kind: 'cash', amountPaise: 165_00 });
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
  await openOutbox('ravi');
});

test('offline, each order keeps its latest entry; they go in order and their digits are wiped', async () => {
  await enterCode('a', '1111');
  await enterCode('b', '2222');
  await enterCode('a', '3333');
  expect(outbox.get()).toMatchObject([{ code: '2222' }, { code: '3333' }]);
  expect(codeAnswers.get()).toEqual([]);
  expect(await onDevice()).toContain('3333');

  network.calls.length = 0;
  network.answer = ({ url }) =>
    url.includes('/a/')
      ? ok({ id: 'a' })
      : { status: 422, data: { code: 'code_wrong', attemptsLeft: 4 } };
  await Promise.all([sendOutbox(), sendOutbox()]);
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
  await enterCode('a', '0042');
  const before = outbox.get();
  network.answer = () => answer;
  await sendOutbox();
  expect(outbox.get()).toEqual(before);
  expect(codeAnswers.get()).toEqual([]);
});

test.each([
  ['code_locked', 'locked'],
  ['code_replaced', 'replaced'],
  ['not_found', 'closed'],
  ['invalid_state', 'closed'],
])('%s ends the entry as %s', async (code, outcome) => {
  network.answer = () => refuse(409, code);
  await enterCode('a', '0042');
  expect(outbox.get()).toEqual([]);
  expect(codeAnswers.get()).toMatchObject([{ outcome }]);
});

test("a forced sign-out keeps the entry for that driver's return, and from anyone else", async () => {
  await enterCode('a', '0042');
  await signOut('forced');
  network.calls.length = 0;
  network.answer = () => ok({ id: 'a' });
  await openOutbox('someone else');
  expect(sent()).toEqual([]);

  await runCleanUps('voluntary', 'someone else');
  await openOutbox('ravi');
  expect(codeAnswers.get()).toMatchObject([{ outcome: 'delivered' }]);
});

test('an answer that comes after signing out writes nothing back', async () => {
  network.answer = async () => {
    await signOut('voluntary');
    return ok({ id: 'a' });
  };
  await enterCode('a', '0042');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("Start, code and cash go in order, and one order's fault holds up only its own", async () => {
  await start('a');
  await start('b');
  await enterCode('a', '1111');
  await enterCode('b', '2222');
  await takeCash('b');
  network.calls.length = 0;
  network.answer = ({ url }) =>
    url.includes('/a/') ? refuse(500, 'internal') : ok({ id: 'b', driverId: 'ravi' });
  await sendOutbox();
  expect(sent()).toEqual([
    '/orders/a/start',
    '/orders/b/start',
    '/orders/b/code',
    '/orders/b/cash-collected',
  ]);
  expect(outbox.get()).toMatchObject([{ kind: 'start' }, { kind: 'code' }]);
  expect(outboxNotices.get()).toEqual([]);
});

test.each([
  ['2027-01-10T10:00:00.000Z', []],
  [null, [{ outcome: 'startRefused' }]],
])('a refused Start, of an order started at %s, leaves %j', async (startedAt, notices) => {
  network.answer = ({ url }) =>
    url.endsWith('/start') ? refuse(409, 'invalid_state') : ok({ id: 'a', startedAt });
  await start('a');
  expect(outbox.get()).toEqual([]);
  expect(outboxNotices.get()).toMatchObject(notices);
});

test.each([
  ['cashRefused', refuse(404, 'not_found')],
  ['cashWithYou', ok({ id: 'a', driverId: null, totalPaise: 165_00 })],
])('%s stays over a restart until it is dismissed', async (outcome, answer) => {
  network.answer = () => answer;
  await takeCash('a');
  await signOut('forced');
  await openOutbox('ravi');
  expect(outboxNotices.get()).toMatchObject([{ outcome, amountPaise: 165_00 }]);
  await dismissNotice(outboxNotices.get()[0].id);
  expect(await onDevice()).not.toContain(outcome);
});

test('an action that cannot be read is reported, and costs none of the others', async () => {
  await takeCash('a');
  const kept = outbox.get();
  await signOut('forced');
  await AsyncStorage.setItem('user.ravi.queue.outbox', JSON.stringify([{ kind: '?' }, ...kept]));
  await openOutbox('ravi');
  expect(outbox.get()).toEqual(kept);
  expect(openDialogs.get()).toHaveLength(1);
  dismissDialogs();
});
