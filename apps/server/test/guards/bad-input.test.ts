import { once } from 'node:events';
import { request } from 'node:http';
import { api, clientEvents, type Endpoint, limits } from '@water/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { z } from 'zod';
import type { Person } from '../support/client';
import { Market, photo } from '../support/market';
import { type ServerProcess, startProcess } from '../support/process';
import { emptyDatabase, engines } from '../support/server';
import { openSocket } from '../support/socket';
import { endpoints, frameTable, routeTable } from './table';
import { buildWorld, type World } from './world';

const BAD_REQUESTS = 9500;
const BAD_FRAMES = 1000;
const ODD_REQUESTS = 2000;

const cursor = (key: unknown) => Buffer.from(JSON.stringify(key)).toString('base64url');
const oddValue = fc.oneof(
  fc.constantFrom<unknown>(
    ...[
      null,
      true,
      -1,
      0,
      0.5,
      41,
      2 ** 31,
      2 ** 53,
      1e308,
      -1e-320,
      [],
      {},
      [null],
      [[]],
      { toString: 1 },
    ],
    ...[
      '',
      ' ',
      '\0',
      "'; drop table users; --",
      '%_\\',
      '${x}{0}',
      '<b>',
      '(:*|&!',
      '१२३',
      'NaN',
      '1e999',
      'x'.repeat(1001),
      '👨‍👩‍👧'.repeat(70),
    ],
    ...[
      '0000-00-00',
      '2027-02-30',
      '2099-12-31',
      '9999-12-31T23:59:59Z',
      '2027-01-01T00:00:00+23:59',
      '00000000-0000-0000-0000-000000000000',
    ],
    ...[
      1,
      -1,
      2 ** 53 - 1,
      '\0',
      'x',
      [1e308, 1],
      [1, 'x'],
      ['\0', 1],
      [0.5, 2 ** 53 - 1],
      [2 ** 53 - 1, 1],
    ].map(cursor),
  ),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);
const mutations = (count: number) => fc.sample(fc.tuple(fc.nat(), fc.nat(), oddValue), count);

const fieldsOf = (schema?: z.ZodType) =>
  Object.keys((schema as z.ZodObject | undefined)?.shape ?? {});
const routes = Object.entries(routeTable)
  .map(([name, { who: admitted, input }]) => {
    const endpoint = endpoints[name];
    return {
      name,
      endpoint,
      admitted,
      input,
      fields: [endpoint.params, endpoint.query, endpoint.body].flatMap(fieldsOf),
    };
  })
  .filter(({ fields }) => fields.length > 0);

/** Whether the request breaks its schema once it has been through a URL or JSON. */
function isBad({ params, query, body }: Endpoint, input: Record<string, unknown>) {
  const asText = Object.fromEntries(
    Object.entries(input).flatMap(([key, value]) =>
      typeof value === 'object' ? [] : [[key, String(value)]],
    ),
  );
  return [
    params?.safeParse(asText),
    query?.safeParse(asText),
    body?.safeParse(JSON.parse(JSON.stringify(input))),
  ].some((result) => result?.error);
}

let server: ServerProcess;
let market: Market;
let world: World;

beforeAll(async () => {
  const database = engines.includes('postgres') ? ['--database-url', await emptyDatabase()] : [];
  server = await startProcess(['standin', '--port', '0', ...database], {
    NODE_OPTIONS: '--max-old-space-size=512',
  });
  market = new Market(server.url);
  world = await buildWorld(server.url);
  // Lets the set-up's SMS go out, so that no timed work is left to change the data.
  await market.advance(60_000);
});
afterAll(() => server.stop());

/** Sends `count` requests that each have one odd field, and that are all bad or all well-formed. */
async function sendMutants(count: number, bad: boolean) {
  const mutants = [];
  for (const [pick, slot, value] of mutations(count * 12)) {
    const { name, endpoint, admitted, input, fields } = routes[pick % routes.length];
    const field = fields[slot % fields.length];
    // A URL holds only text, and `.` or nothing in a path names another route.
    if (
      !fieldsOf(endpoint.body).includes(field) &&
      (typeof value === 'object' || /^\.*$/.test(String(value)))
    )
      continue;
    const sent = { ...input?.(world), [field]: value };
    if (mutants.length < count && isBad(endpoint, sent) === bad)
      mutants.push({ name, endpoint, field, sent, actor: admitted.at(-1)! });
  }
  expect(mutants).toHaveLength(count);

  const answers: { what: string; status: number; text: string }[] = [];
  const queue = mutants.values();
  const send = async () => {
    for (const { name, endpoint, field, sent, actor } of queue) {
      const response = await world.people[actor].fetch(endpoint, sent);
      answers.push({
        what: `${name} ${field}=${JSON.stringify(sent[field])}`,
        status: response.status,
        text: await response.text(),
      });
    }
  };
  await Promise.all([send(), send(), send(), send()]);
  return answers;
}

test(`${BAD_REQUESTS} bad requests and ${BAD_FRAMES} bad frames are refused by name, and change nothing`, async () => {
  const before = await market.dump();
  const answers = await sendMutants(BAD_REQUESTS, true);
  const named = /^\{"code":"invalid_input","message":".+","field":".+\}$/s;
  expect(
    answers.filter(({ status, text }) => status !== 400 || !named.test(text)).slice(0, 5),
  ).toEqual([]);

  const socket = await openSocket(world.people.driver);
  const events = Object.keys(frameTable) as (keyof typeof frameTable)[];
  const frames = mutations(BAD_FRAMES * 3).flatMap(([pick, slot, value]) => {
    const event = events[pick % events.length];
    const fields = fieldsOf(clientEvents[event]);
    const data = { ...frameTable[event].input(world), [fields[slot % fields.length]]: value };
    return clientEvents[event].safeParse(data).success ? [] : [slot % 10 ? { event, data } : value];
  });
  for (const frame of frames.slice(0, BAD_FRAMES)) socket.raw.send(JSON.stringify(frame));
  await socket.next('error', () => socket.frames.length === BAD_FRAMES);
  expect(new Set(socket.all('error').map(({ code }) => code))).toEqual(new Set(['invalid_input']));
  expect(await market.dump()).toEqual(before);
});

/** Announces a gigabyte and sends only its start, so an answer shows that the rest was not awaited. */
async function statusForHugeBody(
  { tokens }: Person,
  method: string,
  path: string,
  contentType: string,
) {
  const headers = {
    authorization: `Bearer ${tokens.accessToken}`,
    'content-type': contentType,
    'content-length': 2 ** 30,
  };
  const sending = request(server.url + path, { method, headers });
  sending.write('[');
  const [response] = await once(sending, 'response');
  sending.destroy();
  return response.statusCode;
}

test('oversized and malformed bodies are refused without being read', async () => {
  const { owner } = world.people;
  expect(await statusForHugeBody(owner, 'PATCH', '/me', 'application/json')).toBe(413);
  expect(await statusForHugeBody(owner, 'PUT', '/supplier/documents/licence', 'image/png')).toBe(
    413,
  );
  expect(
    await owner.refusal(api.updateMe, { name: 'x'.repeat(limits.jsonBodyBytes) }),
  ).toMatchObject({ status: 413, limit: limits.jsonBodyBytes });
  const bodies = [
    ['application/json', '{"name":'],
    ['application/json', '{"__proto__":{"role":"admin"}}'],
    ['application/json', '['.repeat(30_000) + ']'.repeat(30_000)],
    ['application/json', '{"name":"\\ud83d"}'],
    ['application/xml', '<name/>'],
    ['image/png', photo.bytes],
  ] as const;
  for (const [type, body] of bodies) {
    const headers = { authorization: `Bearer ${owner.tokens.accessToken}`, 'content-type': type };
    const response = await fetch(`${server.url}/me`, { method: 'PATCH', headers, body });
    expect([400, 415], String(body).slice(0, 30)).toContain(response.status);
  }
});

test(`${ODD_REQUESTS} odd but well-formed requests cause no server error`, async () => {
  const answers = await sendMutants(ODD_REQUESTS, false);
  expect(answers.filter(({ status }) => status >= 500).slice(0, 5)).toEqual([]);
  expect(answers.filter(({ status }) => status === 200).length).toBeGreaterThan(ODD_REQUESTS / 10);
});
