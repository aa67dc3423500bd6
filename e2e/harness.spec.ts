import { api, DAY } from '@water/core';
import { expect, test } from './support';

test('the guard notices a console error, a missing file and another host', async ({
  page,
  guard,
}) => {
  await page.setContent('<title>Guard</title>');
  const elsewhere = 'http://elsewhere.invalid/pixel';
  await page.route(elsewhere, (route) => route.fulfill({ status: 404 }));
  await page.evaluate((url) => {
    console.error('on purpose');
    new Image().src = url;
  }, elsewhere);

  await expect
    .poll(() => guard.problems)
    .toEqual([
      'Console error: on purpose',
      `Request to another host: ${elsewhere}`,
      `Status 404: ${elsewhere}`,
    ]);
  guard.allow(/on purpose|elsewhere\.invalid/);
});

test('a restarted server keeps its address, data and clock', async ({ market }) => {
  const { person, address } = await market.customer();
  const before = await market.advance(DAY);
  await market.restart();
  expect((await person.call(api.listAddresses)).items).toEqual([address]);
  expect((await market.advance(0)).getTime()).toBeGreaterThan(before.getTime());
});
