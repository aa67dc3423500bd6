import { beforeAll, beforeEach, expect, test } from 'vitest';
import type { Person } from '../support/client';
import { useServer } from '../support/server';
import { openSocket } from '../support/socket';
import type { RouteName } from './row';
import { endpoints, frameTable, readyRequest, routeTable } from './table';
import { buildWorld, type World } from './world';

const market = useServer();
let world: World | undefined;

// With no timed work, any change to the data is a request's doing.
beforeAll(() => market().server.sweep.stop());
beforeEach(async () => {
  world ??= await buildWorld(market().url, market());
});

/** Every stored row as a line of text, without the columns that `renews` names. */
async function storedRows(renews: string[] = []): Promise<Set<string>> {
  const lines = Object.entries(await market().dump()).flatMap(([table, rows]) =>
    rows.map((row) => {
      const kept = (column: string, value: unknown) =>
        renews.includes(`${table}.${column}`) ? undefined : value;
      return `${table} ${JSON.stringify(row, kept)}`;
    }),
  );
  return new Set(lines);
}

const differences = (before: Set<string>, after: Set<string>) => [
  ...[...before].filter((line) => !after.has(line)).map((line) => `- ${line}`),
  ...[...after].filter((line) => !before.has(line)).map((line) => `+ ${line}`),
];

const writers = Object.keys({ ...routeTable, ...endpoints }).filter(
  (name) => endpoints[name].method !== 'GET',
);

test.each(writers)('%s, sent twice, leaves what it leaves once', async (name) => {
  const row = routeTable[name as RouteName];
  expect(row, 'a row in guards/routes').toBeDefined();
  const send = await readyRequest(name, world!);
  if (row.spoils) world = undefined;

  const before = await storedRows(row.renews);
  const first = await send();
  expect(first.ok ? null : first.refused, 'the first must succeed: see `ready`').toBeNull();
  const once = await storedRows(row.renews);
  expect(differences(before, once).length > 0, 'the first must write').toBe(!row.readsOnly);

  const sms = market().sms.sent.length;
  const second = await send();
  expect(second.ok ? 200 : second.refused.status).toBeLessThan(500);
  expect(differences(once, await storedRows(row.renews))).toEqual([]);
  expect(market().sms.sent).toHaveLength(sms);
});

test.each(Object.entries(frameTable))(
  'the frame %s, sent twice, leaves what it leaves once',
  async (event, { who, input, ready }) => {
    const socket = await openSocket(world!.people[who[0]] as Person);
    const frame = { ...input(world!), ...(await ready?.(world!)) };
    const before = await storedRows();
    await socket.send(event as never, frame as never);
    const once = await storedRows();
    await socket.send(event as never, frame as never);
    expect(differences(before, once)).not.toEqual([]);
    expect(differences(once, await storedRows())).toEqual([]);
    await socket.close();
  },
);
