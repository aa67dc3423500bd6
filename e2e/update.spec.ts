import { expect, expectAccessible, test } from './support';
import { button } from './support/screen';

test('an app that the server no longer supports asks to be updated', async ({ page }) => {
  await page.route('**/service', async (route) => {
    const service = await (await route.fetch()).json();
    await route.fulfill({ json: { ...service, oldestAppVersion: '99.0.0' } });
  });
  await page.goto('/app/');
  await expect(page.getByText('Please update the app')).toBeVisible();
  await expectAccessible(page);
  await page.unrouteAll();
  await button(page, 'Update').click();
  await expect(page.getByRole('textbox')).toBeVisible();
});
