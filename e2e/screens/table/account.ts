import { api } from '@water/core';
import { signIn } from '../../../apps/server/test/support/client';
import { leaveRefundOpen, requestDeletion } from '../../../apps/server/test/support/deletion';
import { newPhone } from '../../../apps/server/test/support/market';
import type { Finder, ScreenGroup } from '../screen';
import { arrangeCast, underWay } from './cast';

async function askForCode({ page, tap }: Finder, phone = newPhone().slice(-10)) {
  await page.getByRole('textbox').fill(phone);
  await tap('auth.sendCode');
}

// prettier-ignore
export const account: ScreenGroup = async (market) => {
  const cast = await arrangeCast(market);
  const as = cast.customer.person;
  const [talked, quiet] = [await underWay(cast), await cast.order()];
  const [newcomer, invited, leaver] = [await market.person(), await market.person(), await market.customer()];
  await cast.shop.owner.call(api.inviteMember, { phone: invited.phone, role: 'driver' });
  await leaveRefundOpen(market, leaver, cast.shop);
  await requestDeletion(leaver.person);
  const enterWrongCode = async (finder: Finder) => {
    await askForCode(finder);
    await finder.page.getByTestId('otp-input-hidden').fill('000000');
    await finder.page.getByRole('alert').waitFor();
  };
  return [
    { name: 'sign-in', path: '/sign-in', shows: 'auth.signInTitle' },
    { name: 'sign-in, bad number', path: '/sign-in', steps: (finder) => askForCode(finder, '123'), shows: 'auth.phoneInvalid' },
    { name: 'SMS code, wrong', path: '/verify', steps: enterWrongCode, shows: 'auth.codeSentTo' },
    { name: 'name', as: await signIn(market.url, newPhone()), path: '/name', shows: 'auth.nameQuestion' },
    { name: 'invitation', as: invited, path: '/', shows: 'auth.invitation.accept' },
    { name: 'invitation, declining', as: invited, path: '/', steps: ({ tap }) => tap('auth.invitation.decline'), shows: 'auth.invitation.declineTitle' },
    { name: 'profile, with an invitation', as: invited, path: '/profile', steps: ({ tap }) => tap('common.close'), shows: 'auth.invitation.title' },
    { name: 'admin', as: await market.admin(), path: '/back-office', shows: 'auth.adminTitle' },
    { name: 'bad link', as, path: '/no-such-screen', shows: 'common.badLink' },
    { name: 'profile', as, path: '/profile', shows: 'account.addresses' },
    { name: 'profile, signing out', as, path: '/profile', steps: ({ tap }) => tap('common.signOut'), shows: 'account.signOutTitle' },
    { name: 'profile, deletion pending', as: leaver.person, path: '/profile', shows: 'account.deletion.scheduled' },
    { name: 'profile, leaving a supplier', as: cast.shop.driver, path: '/driver/profile', steps: ({ tap }) => tap('account.leaveTeam.action'), shows: 'account.leaveTeam.message' },
    { name: 'edit name', as, path: '/account/name', shows: 'auth.nameHint' },
    { name: 'notification settings', as, path: '/account/notifications', shows: 'account.notifications.always' },
    { name: 'help', as, path: '/account/help', shows: 'account.help.questions.code', loads: true },
    { name: 'credits', as, path: '/account/credits', shows: 'account.credits.places' },
    { name: 'deletion', as, path: '/account/deletion', shows: 'account.deletion.goesTitle', loads: true },
    { name: 'deletion, sole owner', as: cast.shop.owner, path: '/account/deletion', shows: 'account.deletion.ownerTitle' },
    { name: 'deletion, code', as: newcomer, path: '/account/deletion', steps: ({ tap }) => tap('account.deletion.sendCode'), shows: 'account.deletion.confirm' },
    { name: 'deletion, pending', as: leaver.person, path: '/account/deletion', shows: 'account.deletion.withdraw' },
    { name: 'notification settings, staff', as: cast.shop.owner, path: '/account/notifications', shows: 'live.alerts.stayAwake' },
    { name: 'inbox, staff', as: cast.shop.owner, path: '/inbox', shows: 'live.inbox.title' },
    { name: 'inbox', as, path: '/inbox', shows: 'live.inbox.title', loads: true },
    { name: 'inbox, empty', as: newcomer, path: '/inbox', shows: 'live.inbox.emptyTitle' },
    { name: 'chat', as, path: `/chat/${talked.id}`, shows: 'live.chat.titleFor', loads: true },
    { name: 'chat, empty', as, path: `/chat/${quiet.id}`, shows: 'live.chat.emptyTitle' },
  ];
};
