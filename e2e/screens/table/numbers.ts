import { DAY } from '@water/core';
import { FIXED_SMS_CODE } from '../../../apps/server/src/modes/trial-config';
import { eraseAtOnce } from '../../../apps/server/test/support/deletion';
import { newPhone } from '../../../apps/server/test/support/market';
import type { Finder, ScreenGroup } from '../screen';

async function askForCode({ page, tap }: Finder, phone: string) {
  await page.getByRole('textbox').fill(phone.slice(-10));
  await tap('auth.sendCode');
}

/** Numbers and shops that change hands. */
// prettier-ignore
export const numbers: ScreenGroup = async (market) => {
  const absent = await market.person();
  await market.advance(91 * DAY);
  const [as, orphaned] = [await market.person(), await market.shop()];
  const staff = await market.member(orphaned.owner, 'supplier_staff');
  await eraseAtOnce(market, orphaned.owner);
  const returnAfterMonths = async (finder: Finder) => {
    await askForCode(finder, absent.phone);
    await finder.page.getByTestId('otp-input-hidden').fill(FIXED_SMS_CODE);
  };
  return [
    { name: 'change number', as, path: '/account/number', shows: 'account.number.effects' },
    { name: 'change number, code', as, path: '/account/number', steps: (finder) => askForCode(finder, newPhone()), shows: 'account.number.confirm' },
    { name: 'long-unused account', path: '/verify', steps: returnAfterMonths, shows: 'auth.unused.why' },
    { name: 'owner erased', as: staff, path: '/shop/approval', shows: 'approval.standing.ownerErased.title' },
  ];
};
