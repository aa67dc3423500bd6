import { randomUUID } from 'node:crypto';
import { limits, socketCloseCodes } from '@water/core';
import { expect, test } from 'vitest';
import { Person } from '../../../test/support/client';
import { useServer } from '../../../test/support/server';
import { openSocket } from '../../../test/support/socket';

const TOO_BIG = 1009;
const market = useServer();

test('a bad token opens no socket', async () => {
  const { url, user } = await market().person();
  const impostor = new Person(url, { accessToken: 'made-up', refreshToken: 'made-up' }, user);
  await expect(openSocket(impostor)).rejects.toThrow('401');
});

test('each bad frame gets an error that names the fault, in order, and the socket lives on', async () => {
  const socket = await openSocket(await market().person());
  const ping = { orderId: randomUUID(), lat: 28.6, lon: 77.2, at: new Date().toISOString() };
  const frames: [unknown, string][] = [
    [null, 'frame'],
    [{ event: 'order:status', data: {} }, 'event'],
    [{ event: 'chat:send' }, 'data'],
    [{ event: 'chat:send', data: { orderId: '1 or 1=1', text: 'Hi' } }, 'orderId'],
    [{ event: 'driver:ping', data: { ...ping, lat: 91 } }, 'lat'],
    [{ event: 'driver:ping', data: { ...ping, at: 'yesterday' } }, 'at'],
  ];
  socket.raw.send('not JSON');
  socket.raw.send(Buffer.from([0xff, 0x00]));
  for (const [frame] of frames) socket.raw.send(JSON.stringify(frame));
  socket.raw.send(JSON.stringify({ event: 'heartbeat', data: {} }));

  await socket.next('heartbeat');
  const fields = ['frame', 'frame', ...frames.map(([, field]) => field)];
  expect(socket.all('error')).toMatchObject(
    fields.map((field) => ({ code: 'invalid_input', field })),
  );
});

test('every frame with a ref is answered under it', async () => {
  const socket = await openSocket(await market().person());
  expect(await socket.send('heartbeat', {})).toBeUndefined();
  expect(socket.all('heartbeat')).toEqual([{}]);
  for (const event of ['chat:send', 'driver:ping', 'no such event'])
    expect(await socket.send(event as never, {} as never)).toMatchObject({ code: 'invalid_input' });
});

test('an oversize frame closes its socket and no other', async () => {
  const person = await market().person();
  const [loud, quiet] = [await openSocket(person), await openSocket(person)];
  loud.raw.send('x'.repeat(limits.socketFrameBytes + 1));
  expect(await loud.closed).toBe(TOO_BIG);
  quiet.raw.send(JSON.stringify({ event: 'heartbeat' }));
  expect(await quiet.next('heartbeat')).toEqual({});
});

test('the eleventh socket is refused until one closes', async () => {
  const person = await market().person();
  const held = () => market().services.sockets.of(`user:${person.id}`).size;
  const sockets = await Promise.all(
    Array.from({ length: limits.sockets }, () => openSocket(person)),
  );
  expect(await (await openSocket(person)).closed).toBe(socketCloseCodes.tooMany);
  await sockets[0]?.close();
  await expect.poll(held).toBe(limits.sockets - 1);
  await openSocket(person);
  await expect.poll(held).toBe(limits.sockets);
});

test('a reader that stops reading is dropped, not buffered for', async () => {
  const person = await market().person();
  const socket = await openSocket(person);
  socket.raw.pause();
  const frame = {
    event: 'error',
    data: { code: 'internal', message: 'x'.repeat(64 * 1024) },
  } as const;
  // 64 MB, which is far more than the kernel's own buffers hold.
  const taken = Array.from({ length: 1000 }, () =>
    market().services.sockets.send([`user:${person.id}`], frame),
  );
  expect([taken[0], taken.at(-1)]).toEqual([1, 0]);
  socket.raw.terminate();
});
