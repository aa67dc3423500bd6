import { api, everyDay, HOUR, INDIA_OFFSET } from '@water/core';
import { expect, expectAccessible, test, type Page } from './support';
import { cardOf, expectListed, kmNorth } from './support/home';
import { button } from './support/screen';

const searchBox = (page: Page) => page.getByRole('searchbox');
const hourInIndia = (hoursAhead: number) =>
  new Date(Date.now() + INDIA_OFFSET + hoursAhead * HOUR).toISOString().slice(11, 16);

test('Acceptance 11: with the microphone denied, the mic gives a hint to type', async ({
  market,
  openApp,
}) => {
  await market.shop();
  const phone = await openApp((await market.customer()).person);
  await button(phone, 'Search by voice').click();
  await expect(phone.getByTestId('voice-hint')).toContainText(
    'The microphone is not allowed. Type your search instead',
  );
  await expect(searchBox(phone)).toBeFocused();
  await phone.keyboard.type('kinley');
  await expect(phone.getByText('No supplier matches')).toBeVisible();
  await button(phone, 'Clear search and filters').click();
  await expectListed(phone, ['Yamuna Water']);
});

test('search forgives spelling and script; filters, sorts and the map agree', async ({
  market,
  openApp,
}) => {
  const [near, rated, cheap] = ['Yamuna Water', 'Ganga Jal', 'Sasta Stores'];
  await market.shop({ name: near, ...kmNorth(0.5), products: [{ unitPricePaise: 35_00 }] });
  const ratedShop = await market.shop({
    name: rated,
    ...kmNorth(1),
    products: [{ brand: 'Kinley' }, { kind: 'bottle', sizeMl: 1000, unitPricePaise: 20_00 }],
  });
  // The dearest can, but the cheapest on the fifth floor.
  await market.shop({
    name: cheap,
    ...kmNorth(2),
    floorRatePaise: 0,
    hours: everyDay({ open: hourInIndia(3), close: hourInIndia(4) }),
    products: [{ brand: 'Aquafina', unitPricePaise: 50_00 }],
  });
  const customer = await market.customer({ floor: 5 });
  const { id } = await market.order(customer, ratedShop, 'delivered');
  await customer.person.call(api.rateOrder, { id, stars: 5 });
  const phone = await openApp(customer.person);
  await expectListed(phone, [near, rated, cheap]);
  await expect(cardOf(phone, cheap)).toContainText(/Closed · Opens: (Today|Tomorrow)/);

  // Neighbours differ in their results, so no step passes on the last one's list.
  for (const [typed, names] of [
    ['bisleri', [near, rated]],
    ['किनले', [rated]],
    ['Bislery', [near, rated]],
    ['20 litre paani can', [near, rated, cheap]],
    ['बिसलेरी', [near, rated]],
    ['', [near, rated, cheap]],
  ] as const) {
    await searchBox(phone).fill(typed);
    await expectListed(phone, [...names]);
  }

  const toggle = (name: string) => phone.getByRole('checkbox', { name }).click();
  await toggle('Bottles');
  await expectListed(phone, [rated]);
  await toggle('Cans');
  await expectListed(phone, [near, rated, cheap]);
  await toggle('Open now');
  await expectListed(phone, [near, rated]);
  await toggle('Open now');

  await button(phone, 'Nearest').click();
  await expect(phone.getByRole('dialog')).toContainText('5 imaginary ratings of 3.5');
  await phone.getByRole('radio', { name: /^Top rated/ }).click();
  await expectListed(phone, [rated, near, cheap]);
  await button(phone, 'Top rated').click();
  await phone.getByRole('radio', { name: /^Cheapest/ }).click();
  await expectListed(phone, [cheap, near, rated]);

  await button(phone, 'Show map').click();
  await expect(phone.getByTestId('marker-shop')).toHaveCount(3);
  await phone.getByTestId('map').getByRole('button', { name: rated }).click();
  await expectListed(phone, [rated]);
});

test('suppliers too close for a pin each share one, which taps go through and zooming parts', async ({
  market,
  openApp,
}) => {
  await market.shop({ name: 'Corner Shop', ...kmNorth(1.9) });
  await market.shop({ name: 'Next Door', ...kmNorth(2.1) });
  await market.shop({ name: 'Far Depot', ...kmNorth(4) });
  const phone = await openApp((await market.customer()).person);
  await button(phone, 'Show map').click();
  const pins = phone.getByTestId('marker-shop');
  await pins.getByText('1/2').click();
  await expectListed(phone, ['Next Door']);
  await expectAccessible(phone);
  await pins.getByText('2/2').click();
  await expectListed(phone, ['Corner Shop']);
  await expect(pins).toHaveCount(2);

  await button(phone, 'Zoom in').click();
  await button(phone, 'Zoom in').click();
  await expect(pins).toHaveCount(3);
});
