import { api, DELHI, OUTSIDE } from '@water/core';
import { knownPlaces } from '@water/core/places';
import { describe, expect, test } from 'vitest';
import { CONNAUGHT_PLACE, NOIDA } from '../../../test/support/market';
import { useServer } from '../../../test/support/server';
import { cityAt } from './geography';

/** Both are a few hundred metres from the bundled outline. */
const JUST_INSIDE = { lat: 28.585, lon: 77.311 };
const JUST_OUTSIDE = { lat: 28.585, lon: 77.322 };

describe('at the border', () => {
  const market = useServer();

  test('the PIN code decides search and checkout alike; without one, the outline does', async () => {
    const shop = await market().shop({ lat: 28.607, lon: 77.3 });
    const { person, address } = await market().customer();
    for (const [point, pincode, served] of [
      [JUST_INSIDE, undefined, true],
      [JUST_INSIDE, '201301', false],
      [JUST_OUTSIDE, undefined, false],
      [JUST_OUTSIDE, '११० ०९६', true],
    ] as const) {
      const page = await person.call(api.searchSuppliers, { ...point, pincode });
      expect(page).toMatchObject({
        served,
        nearBorder: true,
        items: served ? [{ id: shop.id }] : [],
      });
      await person.call(api.updateAddress, { id: address.id, ...point, pincode: pincode ?? null });
      const basket = {
        supplierId: shop.id,
        addressId: address.id,
        items: [{ productId: shop.product.id, qty: 1 }],
      };
      if (served) await person.call(api.quoteOrder, basket);
      else
        expect(await person.refusal(api.quoteOrder, basket)).toMatchObject({
          code: 'out_of_range',
        });
    }
  });

  test('away from it a PIN code changes nothing', () => {
    expect(cityAt({ ...CONNAUGHT_PLACE, pincode: '201301' })).toBe(DELHI);
    expect(cityAt({ lat: 28.459, lon: 77.027, pincode: '110001' })).toBeNull();
  });

  test('a door is named only after a place on its own side', async () => {
    const person = await market().person();
    const named = async (spot) => (await person.call(api.findPlaces, spot)).items;
    expect(await named(JUST_INSIDE)).toEqual([]);
    expect(await named({ ...JUST_INSIDE, pincode: '201301' })).toMatchObject([{ served: false }]);
    expect((await named({ ...JUST_OUTSIDE, pincode: '110096' }))[0].served).toBeUndefined();
    expect((await named(NOIDA)).filter(({ served }) => served !== false)).toEqual([]);
  });

  test('choosing a place that is listed as outside shows no supplier', () => {
    expect(knownPlaces.filter((place) => place.served === false && cityAt(place))).toEqual([]);
  });

  test("a shop's side follows the PIN code in its address", async () => {
    const { owner } = await market().shop(JUST_INSIDE);
    const cityWith = async (addressLine) =>
      (await owner.call(api.updateShop, { addressLine })).cityCode;
    expect(await cityWith('A-4, Sector 15, Noida 201301')).toBe(OUTSIDE);
    expect(await cityWith('A-4, New Ashok Nagar, Delhi-96')).toBe(DELHI);
  });
});
