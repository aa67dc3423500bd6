import { api, DAY, MINUTE } from '@water/core';
import { expect, test } from 'vitest';
import { CONNAUGHT_PLACE, newPhone } from '../../../test/support/market';
import { useServer } from '../../../test/support/server';
import { openSocket } from '../../../test/support/socket';

const market = useServer();

test('short-lived personal data goes by itself, on the days that the privacy notice gives', async () => {
  const shop = await market().shop();
  const { id } = await market().order(await market().customer(), shop, 'out_for_delivery');
  const socket = await openSocket(shop.driver);
  const at = (await market().advance(1)).toISOString();
  await socket.send('driver:ping', { ...CONNAUGHT_PLACE, orderId: id, at });
  await socket.close();
  await shop.owner.call(api.failOrder, { id, reason: 'Flat tyre', goodsReturned: true });
  await shop.owner.call(api.inviteMember, { phone: newPhone(), role: 'driver' });

  const tables = ['driver_pings', 'sms_codes', 'invitations', 'retry_keys', 'sessions'];
  const heldAfter = async (wait: number) => {
    await market().advance(wait);
    const dump = await market().dump();
    return tables.filter((table) => dump[table]?.length);
  };
  expect(await heldAfter(DAY - 10 * MINUTE)).toEqual(tables);
  expect(await heldAfter(10 * MINUTE)).toEqual(['invitations', 'retry_keys', 'sessions']);
  expect(await heldAfter(6 * DAY)).toEqual(['sessions']);
  expect(await heldAfter(83 * DAY)).toEqual([]);
});
