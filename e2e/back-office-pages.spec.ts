import { TEST_ALL } from '../apps/server/test/support/depth';
import { layoutFaults } from './screens/layout';
import { arrangeOffice, visit } from './screens/office/table';
import { expect, expectAccessible, test } from './support';

const SIZES = [
  { width: 1280, height: 800 },
  { width: 320, height: 568 },
];

test('every back-office and public page opens by its link, is accessible and fits a small phone', async ({
  market,
  openOffice,
}) => {
  test.slow();
  const screens = await arrangeOffice(market);
  const office = await openOffice(undefined, SIZES[1]);
  const faults = async () => [
    ...(await office.evaluate(layoutFaults)),
    ...(await office.evaluate(() =>
      document.documentElement.scrollWidth > innerWidth ? ['The page scrolls sideways'] : [],
    )),
  ];
  for (const screen of screens.filter(({ press }) => TEST_ALL || !press)) {
    await test.step(screen.name, async () => {
      await visit(office, screen);
      for (const size of SIZES) {
        await office.setViewportSize(size);
        const message = `${screen.name} at ${size.width}`;
        await expect.soft.poll(faults, { message, timeout: 3000 }).toEqual([]);
      }
      await expectAccessible(office);
    });
  }
});
