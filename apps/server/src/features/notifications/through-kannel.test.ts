import { SECOND } from '@water/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { hasKannel, startKannel } from '../../../test/support/kannel';
import { useServer } from '../../../test/support/server';
import { openSocket } from '../../../test/support/socket';
import type { SmsGateway } from '../../platform/sms-gateway';
import { kannelGateway } from '../sms/kannel';

const market = useServer();

test.skipIf(!hasKannel)(
  'a new order reaches the SMSC for a sleeping app, and not for one in front',
  async () => {
    const [customer, shop] = await Promise.all([market().customer(), market().shop()]);
    const asleep = await market().member(shop.owner, 'supplier_staff');
    const [inFront, inPocket] = [await openSocket(shop.owner), await openSocket(asleep)];
    const kannel = await startKannel();
    onTestFinished(() => kannel.stop());
    const { KANNEL_URL: url, KANNEL_USERNAME: username, KANNEL_PASSWORD: password } = kannel.env;
    const gateway = kannelGateway({
      url,
      username,
      password,
      sender: 'WATER',
      timeoutMs: 10 * SECOND,
      retries: 2,
      templates: {},
    });
    const send = vi
      .spyOn(market().sms as unknown as SmsGateway, 'send')
      .mockImplementation(gateway.send);

    const { number } = await market().order(customer, shop);
    await inFront.send('notification:shown', { id: (await inFront.next('notification')).id });
    await inPocket.next('notification');
    await market().advance(10 * SECOND);

    const received = await vi.waitUntil(
      () => kannel.messages.find(({ text }) => text.includes(`new order ${number}`)),
      20 * SECOND,
    );
    expect(received.to).toBe(asleep.phone);
    const told = send.mock.calls.filter(([sms]) => sms.template === 'order_placed');
    expect(told.map(([sms]) => sms.phone)).toEqual([asleep.phone]);
  },
);
