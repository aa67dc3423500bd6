import { afterExpiry, network, ok } from '@/test/fake-network';
import { api, durations, MINUTE, SECOND } from '@water/core';
import { sendOverSocket, socketConnected } from '@/services/network/socket';
import { keepTokens } from '@/services/account/tokens';
import { store } from '.';
import { accountApi } from './api/account';
import { call, orderTag, serverApi } from './api/server';
import { followServer } from './live-updates';

class FakeSocket extends EventTarget {
  static all: FakeSocket[] = [];
  readyState = 0;
  sent: { ref: string }[] = [];

  constructor(readonly url: string) {
    super();
    FakeSocket.all.push(this);
    setTimeout(() => this.emit('open', 1));
  }
  emit(type: string, readyState: number, fields = {}) {
    this.readyState = readyState;
    this.dispatchEvent(Object.assign(new Event(type), fields));
  }
  receive(event: string, data: object) {
    this.emit('message', 1, { data: JSON.stringify({ event, data }) });
  }
  send(frame: string) {
    this.sent.push(JSON.parse(frame));
  }
  close() {
    this.readyState = 3;
  }
}

const id = 'order-1';
const { watched } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    watched: build.query({ ...call(api.getOrder), providesTags: [orderTag(id)] }),
  }),
}).endpoints;
const shownStatus = () => watched.select({ id })(store.getState()).data?.status;
const latest = () => FakeSocket.all.at(-1)!;
let stop: () => void;

beforeEach(async () => {
  jest.useFakeTimers();
  Object.assign(globalThis, { WebSocket: FakeSocket });
  FakeSocket.all = [];
  network.answer = () => ok({ id, status: 'placed' });
  await keepTokens({ accessToken: 'old', refreshToken: 'first' });
  store.dispatch(serverApi.util.resetApiState());
  void store.dispatch(watched.initiate({ id }));
  stop = store.dispatch(followServer());
  await jest.advanceTimersByTimeAsync(SECOND);
  expect(shownStatus()).toBe('placed');
});
afterEach(() => stop());

test('a status event refetches the order', async () => {
  network.answer = () => ok({ id, status: 'accepted' });
  latest().receive('order:status', { orderId: id, status: 'accepted' });
  await jest.advanceTimersByTimeAsync(SECOND);
  expect(shownStatus()).toBe('accepted');
});

test('a stale socket refreshes its token, reconnects and refetches what it missed', async () => {
  network.answer = () => 'unreachable';
  latest().emit('close', 3, { code: 1006 });
  await jest.advanceTimersByTimeAsync(20 * MINUTE);
  expect(socketConnected.get()).toBe(false);

  network.answer = afterExpiry(() => ({ id, status: 'accepted' }));
  await jest.advanceTimersByTimeAsync(31 * SECOND);
  expect(FakeSocket.all.map(({ url }) => url)).toEqual(['/ws?token=old', '/ws?token=fresh']);
  expect(shownStatus()).toBe('accepted');
});

test('after a start on a stalled network, the first connection refetches what timed out', async () => {
  const { listMyInvitations } = accountApi.endpoints;
  stop();
  network.answer = () => 'timeout';
  void store.dispatch(listMyInvitations.initiate());
  stop = store.dispatch(followServer());
  await jest.advanceTimersByTimeAsync(15 * SECOND);

  network.answer = () => ok({ items: [] });
  await jest.advanceTimersByTimeAsync(31 * SECOND);
  expect(listMyInvitations.select()(store.getState()).data).toEqual({ items: [] });
});

test('an unanswered heartbeat replaces the connection', async () => {
  await jest.advanceTimersByTimeAsync(durations.heartbeat + 15 * SECOND);
  expect(FakeSocket.all.map(({ readyState }) => readyState)).toEqual([3, 1]);
});

test('a sent event settles by its own answer', async () => {
  const taken = sendOverSocket('chat:send', { orderId: id, text: 'one' });
  const refused = sendOverSocket('chat:send', { orderId: id, text: 'two' });
  const [first, second] = latest().sent;
  latest().receive('error', { ref: second?.ref, code: 'invalid_state', cause: 'chat_closed' });
  latest().receive('ack', { ref: first?.ref });
  await expect(refused).rejects.toMatchObject({ cause: 'chat_closed' });
  await expect(taken).resolves.toBeUndefined();
});
