import { api, distanceKm } from '@water/core';
import { CONNAUGHT_PLACE, CONNECTION_ERRORS, expect, expectAccessible, test } from './support';
import { button } from './support/screen';
import { loseNextReply } from './support/signal';

const LAJPAT_NAGAR = { lat: 28.5677, lon: 77.2433 };

test('an address is pinned, checked, saved, edited and deleted', async ({
  market,
  openApp,
  guard,
}) => {
  guard.allow(CONNECTION_ERRORS);
  await market.shop({ serviceRadiusKm: 15 });
  const person = await market.person();
  const saved = async () => (await person.call(api.listAddresses)).items;
  const phone = await openApp(person);
  const field = (name: string) => phone.getByRole('textbox', { name, exact: true });

  await button(phone, /^Delivering to/).click();
  await button(phone, 'Add an address').click();
  for (const typed of ['110024', 'लाजपत नगर', 'lajpath nagr']) {
    await field('Area, PIN code or maps link').fill('999999');
    await expect(phone.getByText('No such place found')).toBeVisible();
    await field('Area, PIN code or maps link').fill(typed);
    await expect(button(phone, /^Lajpat Nagar/).first()).toBeVisible();
  }
  await button(phone, /^Lajpat Nagar/)
    .first()
    .click();
  await expect(phone.getByText('Near Lajpat Nagar')).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'Confirm pin').click();

  await expect(field('Address')).toHaveValue('Lajpat Nagar 110024');
  await field('Floor').fill('41');
  await button(phone, 'Save address').click();
  await expect(phone.getByRole('alert')).toHaveText([
    'Add your house or flat number and street.',
    'Enter a floor from 0 (ground) to 40.',
  ]);
  await expectAccessible(phone);
  await field('Address').fill('C-14, Lajpat Nagar');
  await field('Floor').fill(' ४ ');
  await field('Landmark (optional)').fill('Behind the gurdwara');
  await phone.getByRole('radio', { name: 'Work' }).click();
  await loseNextReply(phone, api.createAddress);
  await button(phone, 'Save address').click();
  await expect(phone.getByTestId('toast')).toContainText('this may have gone through');
  await button(phone, 'Save address').click();

  await expect(button(phone, 'Delivering to: Work · C-14, Lajpat Nagar')).toBeVisible();
  await expect(phone.getByTestId('can-total')).toHaveText('₹75');
  const [first, ...copies] = await saved();
  expect(copies).toEqual([]);
  expect(first).toMatchObject({ floor: 4, hasLift: false, landmark: 'Behind the gurdwara' });
  expect(distanceKm(first!, LAJPAT_NAGAR)).toBeLessThan(2);

  await test.step('an edit is not lost by going back, and moves the pin and the prices', async () => {
    await button(phone, /^Prices for/).click();
    await phone.getByRole('switch').click();
    await button(phone, 'Back').click();
    await button(phone, 'Keep editing').click();
    await button(phone, 'Move pin').click();
    await button(phone, 'Back').click();
    await button(phone, 'Move pin').click();
    await button(phone, 'Use my location').click();
    await expect(button(phone, 'Use my location')).toBeEnabled();
    await expect(phone.getByText('Near Lajpat Nagar')).toBeHidden();
    await phone.getByTestId('map').click({ position: { x: 195, y: 400 } });
    await button(phone, 'Confirm pin').click();
    await expect(field('Address')).toHaveValue('C-14, Lajpat Nagar');
    await button(phone, 'Save address').click();
    await expect(phone.getByTestId('can-total')).toHaveText('₹45');
    const [moved] = await saved();
    expect(distanceKm(moved!, CONNAUGHT_PLACE)).toBeLessThan(2);
    expect(moved!.lat).toBeLessThan(CONNAUGHT_PLACE.lat - 0.001);
  });

  await phone.goto('/app/addresses');
  await button(phone, 'Delete Work').click();
  await phone.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(phone.getByText('No saved address yet')).toBeVisible();
  expect(await saved()).toEqual([]);
});
