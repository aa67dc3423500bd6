import { api, clientEvents } from '@water/core';
import { beforeAll, expect, test } from 'vitest';
import { trialConfig } from '../../src/modes/trial-config';
import type { Person } from '../support/client';
import { useServer } from '../support/server';
import { openSocket } from '../support/socket';
import { everyone, parties } from './row';
import { endpoints, frameTable, routeTable } from './table';
import { buildWorld, type World } from './world';

// Each new world signs the admin in again.
const market = useServer({ config: { rateLimits: trialConfig('demo').rateLimits } });
let world: World;

beforeAll(async () => {
  // With no timed work, any change to the data is a request's doing.
  await market().server.sweep.stop();
  world = await buildWorld(market().url);
});

test('the tables name every route that the server has, and every frame that it takes', async () => {
  const { paths } = await (await fetch(`${market().url}/openapi.json`)).json();
  const served = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  const listed = Object.keys(routeTable).map(
    (name) => `${endpoints[name].method} ${endpoints[name].path.replace(/:(\w+)/g, '{$1}')}`,
  );
  expect(listed.sort()).toEqual(served.filter((route) => !route.includes('/standin/')).sort());
  expect([...Object.keys(frameTable), 'heartbeat'].sort()).toEqual(
    Object.keys(clientEvents).sort(),
  );
});

test('everyone outside a route’s row is turned away, and changes nothing', async () => {
  const before = await market().dump();
  for (const [name, { who: admitted, noted = [], input }] of Object.entries(routeTable)) {
    for (const actor of everyone.filter((each) => ![...admitted, ...noted].includes(each))) {
      const { status } = await world.people[actor].fetch(endpoints[name], input?.(world));
      const strangerToOrder =
        endpoints[name].path.startsWith('/orders/:id') && !parties.includes(actor);
      const expected = actor === 'visitor' ? [401] : strangerToOrder ? [404] : [403, 404];
      expect.soft(expected, `${name} as ${actor}`).toContain(status);
    }
  }
  expect(await market().dump()).toEqual(before);
});

test('those whose attempt is recorded are turned away too, and change no order', async () => {
  const { orders } = await market().dump();
  for (const [name, { noted = [], input }] of Object.entries(routeTable)) {
    for (const actor of noted) {
      const { status } = await world.people[actor].fetch(endpoints[name], input?.(world));
      expect(status, `${name} as ${actor}`).toBe(404);
    }
  }
  expect((await market().dump()).orders).toEqual(orders);
});

test('frames are taken from, and sent to, only the parties of the order', async () => {
  const actors = everyone.filter((actor) => actor !== 'visitor');
  const sockets = await Promise.all(
    actors.map((actor) => openSocket(world.people[actor] as Person)),
  );
  for (const [event, { who: admitted, input }] of Object.entries(frameTable)) {
    const errors = await Promise.all(
      sockets.map((socket) => socket.send(event as never, input(world) as never)),
    );
    expect(actors.filter((_, index) => !errors[index]).sort(), event).toEqual([...admitted].sort());
  }
  await world.people.driver.call(api.collectCash, { id: world.order.id });
  await sockets[actors.indexOf('customer')].next('order:changed');
  await sockets[actors.indexOf('customer')].next('driver:ping');
  await Promise.all(sockets.map((socket) => socket.close()));
  const told = actors.filter((_, index) =>
    JSON.stringify(sockets[index].frames).includes(world.order.id),
  );
  expect(told.sort()).toEqual(['customer', 'driver', 'owner', 'staff']);
});

test.each(Object.entries(routeTable))(
  '%s lets in those of its row',
  async (name, { who: admitted, input, spoils }) => {
    for (const actor of admitted) {
      const { status } = await world.people[actor].fetch(endpoints[name], input?.(world, actor));
      // A refusal on the order's state, or on a business rule, comes after the door.
      expect([200, 409, 422], `as ${actor}`).toContain(status);
      if (spoils && name !== 'signOut') world = await buildWorld(market().url);
    }
    if (name === 'signOut') world = await buildWorld(market().url);
  },
);
