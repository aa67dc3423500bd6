import { randomUUID } from 'node:crypto';
import { api, DAY, indianDay } from '@water/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { engines, useServer } from '../../../test/support/server';

const count = (max: number) => fc.integer({ min: 0, max });
const step = fc.record({
  does: fc.constantFrom(
    'cash',
    'cash',
    'cash',
    'upi',
    'prepaid',
    'forget',
    'hand',
    'hand',
    'reverse',
    'return',
    'reprice',
    'sleep',
  ),
  driver: count(1),
  customer: count(1),
  cans: fc.integer({ min: 1, max: 3 }),
  empties: count(4),
  rupees: fc.integer({ min: 1, max: 300 }),
});

describe.each(engines)('on %s', (engine) => {
  const market = useServer({ engine });

  test('over random days, cash taken is handed over or held, and deposits paid are returned or held', async () => {
    const play = fc.asyncProperty(
      fc.array(step, { minLength: 16, maxLength: 16 }),
      async (steps) => {
        const shop = await market().shop({ canDepositPaise: 150_00 });
        const { owner } = shop;
        const drivers = [shop.driver, await market().member(owner, 'driver', 'Zoya')];
        const customers = [await market().customer(), await market().customer()];
        const days = [indianDay(await market().advance(0))];
        // The model: each driver's purse, and the price of each can in each home.
        const [purses, homes] = [[0, 0], [[], []] as number[][]];
        const sum = (amounts: number[]) => amounts.reduce((all, one) => all + one, 0);
        let rate = 150_00;

        for (const { does, cans, empties, rupees, ...who } of steps) {
          const [driver, customer, home] = [
            drivers[who.driver],
            customers[who.customer],
            homes[who.customer],
          ];
          const entryId = randomUUID();
          if (does === 'sleep') days.push(indianDay(await market().advance(DAY)));
          else if (does === 'reprice')
            await owner.call(api.updateShop, { canDepositPaise: (rate = rupees * 100) });
          else if (does === 'hand') {
            const { ok } = await owner.attempt(api.recordHandover, {
              driverId: driver.id,
              amountPaise: rupees * 100,
              entryId,
            });
            expect(ok).toBe(rupees * 100 <= purses[who.driver]);
            if (ok) purses[who.driver] -= rupees * 100;
          } else if (does === 'reverse') {
            const [first] = (await driver.call(api.getMyDay)).handovers;
            if (first)
              await owner.call(api.reverseHandover, { id: first.id, reason: 'Miscounted' });
            if (first && !first.reversed) purses[who.driver] += first.amountPaise;
          } else if (does === 'return') {
            const { ok } = await owner.attempt(api.returnCans, {
              customerId: customer.person.id,
              cans,
              entryId,
            });
            expect(ok).toBe(cans <= home.length);
            if (ok) home.splice(0, cans);
          } else {
            const { id, totalPaise } = await market().order(
              customer,
              { ...shop, driver },
              'delivered',
              {
                items: [{ productId: shop.product.id, qty: cans }],
                paymentMethod: does === 'prepaid' ? 'upi' : 'cash',
              },
            );
            if (does === 'forget') continue;
            await driver.call(api.collectCash, {
              id,
              entryId,
              emptiesReturned: empties,
              byUpi: does === 'upi',
            });
            const before = sum(home);
            if (cans > empties) home.push(...Array<number>(cans - empties).fill(rate));
            else home.splice(0, empties - cans);
            purses[who.driver] += sum(home) - before + (does === 'cash' ? totalPaise : 0);
          }
        }

        for (const [index, driver] of drivers.entries()) {
          let carried = 0;
          for (const day of days) {
            const line = await driver.call(api.getMyDay, { day });
            expect((await owner.call(api.getDaySheet, { day })).items).toContainEqual(line);
            expect(carried + line.cashTakenPaise).toBe(line.handedOverPaise + line.holdingPaise);
            carried = line.holdingPaise;
          }
          expect(carried).toBe(purses[index]);
        }
        for (const [index, { person }] of customers.entries()) {
          const [held = { cansHeld: 0, depositPaise: 0 }] = (await person.call(api.listMyCans))
            .items;
          expect(held).toMatchObject({
            cansHeld: homes[index].length,
            depositPaise: sum(homes[index]),
          });
        }
        const entries = (await market().dump()).money_entries.filter(
          (row) => row.supplier_id === shop.id,
        );
        const booked = (kind: string) =>
          sum(entries.filter((row) => row.kind === kind).map((row) => Number(row.amount_paise)));
        expect(booked('deposit_taken')).toBe(booked('deposit_returned') + sum(homes.flat()));
      },
    );
    await fc.assert(play, { numRuns: 4, endOnFailure: true });
  });

  test('a bad handover is named and changes nothing, and a name stays text in the CSV', async () => {
    const [shop, other] = [await market().shop(), await market().shop()];
    await shop.driver.call(api.updateMe, { name: '=1+1' });
    const { id } = await market().order(await market().customer(), shop, 'delivered');
    await shop.driver.call(api.collectCash, { id });
    const good = { driverId: shop.driver.id, amountPaise: 40_00, entryId: randomUUID() };
    await shop.owner.call(api.recordHandover, good);
    for (const [field, value] of [
      ['amountPaise', 0],
      ['amountPaise', 6_00],
      ['driverId', other.driver.id],
      ['entryId', good.entryId],
    ] as const)
      expect(
        await shop.owner.refusal(api.recordHandover, {
          ...good,
          amountPaise: 1,
          entryId: randomUUID(),
          [field]: value,
        }),
      ).toMatchObject({ field });
    const csv = await (await shop.owner.fetch(api.downloadDaySheet)).text();
    expect(csv.split('\r\n')[1]).toMatch(/,"'=1\+1",1,1,1,45,0,40,5,$/);
  });
});
