import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { HOUR, MINUTE, receiptCode } from '@water/core';
import { describe, expect, onTestFinished, test } from 'vitest';
import { engines, useServer } from '../../../test/support/server';
import { createLog } from '../../platform/log';
import type { Sms } from '../../platform/sms-gateway';
import { kannelGateway } from './kannel';
import { queueSms } from './outbox';
import { composeSms, templateOverrides } from './templates';

const sms: Sms = {
  phone: '+919876543210',
  template: 'order_placed',
  language: 'hi',
  values: { order: '1001' },
  validMinutes: 15,
};

/** A gateway that gives these answers in turn; null never answers. */
async function gatewayAnswering(statuses: (number | null)[], templates = {}) {
  const requests: URLSearchParams[] = [];
  const server = createServer((request, response) => {
    const status =
      statuses[requests.push(new URL(request.url!, 'http://gateway').searchParams) - 1];
    if (status) response.writeHead(status).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/cgi-bin/sendsms`;
  const settings = {
    url,
    username: 'u',
    password: 'p',
    sender: 'WATER',
    timeoutMs: 1500,
    retries: 2,
  };
  return {
    requests,
    ...kannelGateway(
      { ...settings, templates: templateOverrides.parse(templates) },
      createLog('silent'),
    ),
  };
}

test('a busy Kannel is asked again, and a silent or refusing one is not', async () => {
  const recovering = await gatewayAnswering([503, null, 202]);
  await recovering.send(sms);
  expect(recovering.requests).toHaveLength(2);
  const refusing = await gatewayAnswering([403, 202]);
  await expect(refusing.send(sms)).rejects.toThrow('403');
  expect(refusing.requests).toHaveLength(1);
});

test("the operator's registered wording and ids replace ours", async () => {
  const gateway = await gatewayAnswering([202], {
    order_placed: { en: { text: 'Order {order} & co', metaData: '?smpp?TEMPLATE_ID=7' } },
  });
  await gateway.send(sms);
  expect(Object.fromEntries(gateway.requests[0])).toMatchObject({
    text: 'Order 1001 & co',
    'meta-data': '?smpp?TEMPLATE_ID=7',
    coding: '0',
    validity: '15',
  });
  expect(
    templateOverrides.safeParse({ sign_in_code: { en: { text: 'Your code is {otp}' } } }).error
      ?.message,
  ).toContain('must hold {code}');
});

describe.each(engines)('the outbox on %s', (engine) => {
  const market = useServer({ engine });

  test.each([
    ['is sent once when the gateway returns', MINUTE, 1],
    ['is dropped once it is stale', HOUR, 0],
  ])('a message queued in an outage %s', async (_, outage, sent) => {
    Object.assign(market().sms, { down: true, sent: [] });
    await market().services.transact((tx) => queueSms(tx, sms));
    await market().advance(outage);
    market().sms.down = false;
    await market().advance(5 * MINUTE);
    expect(market().sms.sent).toHaveLength(sent);
    expect((await market().dump()).outgoing_sms).toEqual([]);
  });
});

test("values fit DLT's typed variables, and a receipt still reads back", () => {
  const values = { date: '17 Jan 2027', receipt: '7K2M-9QX4-ABCD-0123' };
  const { text } = composeSms(
    { ...sms, template: 'deletion_completed', language: 'en', values },
    {},
  );
  expect(text).toMatch(/ on 17Jan2027, .* Receipt: 7K2M9QX4ABCD0123$/);
  expect(receiptCode.parse(text.split(' ').at(-1))).toBe(values.receipt);
});
