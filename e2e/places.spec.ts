import { api } from '@water/core';
import { expect, expectAccessible, test, type Page } from './support';
import { cardOf, expectListed, kmNorth } from './support/home';
import { button } from './support/screen';

/** The bundled outline wrongly puts this outside Delhi. */
const ON_THE_BORDER = { lat: 28.585, lon: 77.322 };
const placeBox = (page: Page) => page.getByRole('textbox', { name: 'Area, PIN code or maps link' });

test('the search key takes a sure place and no guess, and Noida is not served', async ({
  market,
  openApp,
}) => {
  await market.shop({ serviceRadiusKm: 25 });
  const phone = await openApp(await market.person());
  await button(phone, /^Delivering to/).click();
  await placeBox(phone).fill('karlo bagh');
  await expect(phone.getByText('Not sure. Did you mean one of these?')).toBeVisible();
  await placeBox(phone).press('Enter');
  await expect(button(phone, /^Karol Bagh/)).toBeVisible();

  await placeBox(phone).fill('Noida');
  await expect(button(phone, /^Noida/)).toContainText('Not served yet');
  await expectAccessible(phone);
  await placeBox(phone).press('Enter');
  await expect(phone.getByText('Not serving your area yet')).toBeVisible();
  await expect(button(phone, 'Delivering to: Noida')).toBeVisible();
});

test('at the border, Home and a new address ask for the PIN code, which decides', async ({
  market,
  openApp,
}) => {
  await market.shop({ lat: 28.607, lon: 77.3 });
  const person = await market.person();
  const phone = await openApp(person, { at: ON_THE_BORDER });
  const field = (name: string) => phone.getByRole('textbox', { name, exact: true });
  await field('PIN code').fill('110096');
  await expectListed(phone, ['Yamuna Water']);

  await phone.goto('/app/addresses/new');
  await placeBox(phone).fill('https://maps.google.com/?q=28.5851,77.3221');
  await button(phone, /^28\.58510/).click();
  await expect(phone.getByText('we will ask for your PIN code')).toBeVisible();
  await button(phone, 'Confirm pin').click();
  await field('Address').fill('B-4, New Ashok Nagar');
  await field('Floor').fill('0');
  await button(phone, 'Save address').click();
  await expect(phone.getByRole('alert')).toHaveText('Enter the 6 digits of your PIN code.');
  await field('PIN code').fill('110 096');
  await button(phone, 'Save address').click();
  await expect
    .poll(async () => (await person.call(api.listAddresses)).items)
    .toMatchObject([{ lat: 28.5851, lon: 77.3221, pincode: '110096' }]);
});

test('three cards fit, each prices the brand searched for, and no pin covers the door', async ({
  market,
  openApp,
}) => {
  const names = ['Yamuna Water', 'Ganga Jal', 'Sasta Stores'];
  const products = [{}, { brand: 'Aquafina', unitPricePaise: 80_00 }];
  for (const [at, name] of names.entries())
    await market.shop({ name, ...kmNorth(at * 2), products });
  const phone = await openApp((await market.customer({ floor: 3 })).person);
  await expect(cardOf(phone, 'Sasta Stores')).toBeInViewport({ ratio: 1 });
  await phone.getByRole('searchbox').fill('aquafina');
  await expect(phone.getByTestId('priced-product')).toHaveText(
    names.map(() => /^Aquafina 20.L can$/),
  );
  await expect(phone.getByTestId('can-total').first()).toHaveText('₹105');

  await button(phone, 'Show map').click();
  await expect(phone.getByTestId('supplier-card')).toContainText('₹105Floor 3, no lift');
  const gapToDoor = async () => {
    const door = await phone.getByTestId('marker-you').boundingBox();
    const pin = await phone
      .getByTestId('map')
      .getByRole('button', { name: names[0] })
      .boundingBox();
    return Math.hypot(door.x - pin.x, door.y - pin.y);
  };
  await expect.poll(gapToDoor).toBeGreaterThan(40);
});
