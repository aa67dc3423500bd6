import { network, ok } from '@/test/fake-network';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addressSchema, orderSchema } from '@water/core';
import * as SecureStore from 'expo-secure-store';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { savedResultsSchema } from '@/hooks/browsing/useSupplierSearch';
import { keepTokens } from '@/services/account/tokens';
import { openDialogs } from '@/services/feedback/dialogs';
import { openPingQueue } from '@/services/location/ping-queue';
import { codeAnswers } from '@/services/outbox/notices';
import { openOutbox, outbox } from '@/services/outbox/outbox';
import { readCode } from '@/services/storage/code-vault';
import { store } from '.';
import { restoreSession } from './session-flow';

type Phone = Record<'plain' | 'keychain', Record<string, string>>;

const folder = join(__dirname, '../test/releases');

async function startOn({ plain, keychain }: Phone) {
  await AsyncStorage.multiSet(Object.entries(plain));
  for (const [key, text] of Object.entries(keychain)) await SecureStore.setItemAsync(key, text);
  await keepTokens(JSON.parse(keychain.tokens!));
  await store.dispatch(restoreSession());
  return store.getState().session.user!.id;
}

// If one of these fails, give the new field a default or add to `services/storage/migrations.ts`.
describe.each(readdirSync(folder))('what the app saved in %s', (file) => {
  const phones: Record<'customer' | 'driver', Phone> = require(join(folder, file));
  afterEach(() => expect(openDialogs.get()).toEqual([]));

  test("opens whole on a customer's phone", async () => {
    const userId = await startOn(phones.customer);
    const { cart, myOrders, saved } = store.getState();
    expect(cart.lines).toMatchObject([{ brand: 'Bisleri', qty: 2 }]);
    expect(cart.unanswered).toMatchObject({ retryKey: expect.any(String) });
    const onItsWay = myOrders.open.find(({ status }) => status === 'out_for_delivery')!;
    expect(await readCode(userId, onItsWay)).toMatch(/^\d{4}$/);
    expect(orderSchema.array().parse(saved.history).length).toBeGreaterThanOrEqual(3);
    expect(addressSchema.array().parse(saved.addresses)).toMatchObject([{ floor: 2 }]);
    expect(savedResultsSchema.parse(saved.suppliersAtAddress).items).toHaveLength(1);
  });

  test("opens whole on a driver's phone, and what waited is sent", async () => {
    const userId = await startOn(phones.driver);
    const [task] = store.getState().tasks.open!;
    await Promise.all([openPingQueue(userId), openOutbox(userId)]);
    expect(outbox.get()).toMatchObject([
      { kind: 'code', orderId: task!.id, code: expect.stringMatching(/^\d{4}$/) },
      { kind: 'cash', orderId: task!.id, amountPaise: 55_00 },
    ]);
    expect(codeAnswers.get()).toMatchObject([{ outcome: 'wrong', attemptsLeft: 4 }]);

    network.answer = () => ok(task);
    await openOutbox(userId);
    expect(outbox.get()).toEqual([]);
    expect(codeAnswers.get()).toMatchObject([{ orderId: task!.id, outcome: 'delivered' }]);
  });
});
