import { api } from '@water/core';
import { wrongCode } from '../../../apps/server/test/support/orders';
import type { Finder, ScreenGroup } from '../screen';
import { arrangeCast, lockedForGood, LONG_REASON, underWay, withWrongCodes } from './cast';
import { tapUnanswered } from './steps';

// prettier-ignore
export const driving: ScreenGroup = async (market) => {
  const cast = await arrangeCast(market);
  const as = cast.shop.driver;
  const idle = await market.member(cast.shop.owner, 'driver');
  const [delivered, failed] = [await cast.order('delivered'), await cast.order('accepted')];
  await cast.shop.owner.call(api.failOrder, { id: failed.id, reason: LONG_REASON });
  const [accepted, moving] = [await cast.order('accepted', 'upi'), await underWay(cast)];
  const [lastTry, locked] = [await withWrongCodes(cast, 4), await withWrongCodes(cast, 5)];
  const [mistyped, spent] = [await cast.order('out_for_delivery'), await lockedForGood(cast)];
  const typeCode = ({ page }: Finder) => page.getByTestId('otp-input-hidden').fill(wrongCode(mistyped));
  const enterWrongCode = (finder: Finder) => typeCode(finder).then(() => finder.tap('live.code.confirmSpoken'));
  const saveCode = (finder: Finder) => typeCode(finder).then(() => tapUnanswered(finder, 'live.code.confirmSpoken', api.enterCode));
  const pathOf = ({ id }: { id: string }) => `/driver/order/${id}`;
  return [
    { name: 'tasks', as, path: '/driver/tasks', shows: 'live.task.count_other', loads: true },
    { name: 'tasks, location denied', as, at: null, path: '/driver/tasks', shows: 'live.sharing.trouble' },
    { name: 'round on a map', as, path: '/driver/map', shows: 'round.map' },
    { name: 'tasks, empty', as: idle, path: '/driver/tasks', shows: 'live.task.emptyTitle' },
    { name: 'done', as, path: '/driver/done', shows: 'orders.status.failed', loads: true },
    { name: 'done, empty', as: idle, path: '/driver/done', shows: 'live.task.noneDoneTitle' },
    { name: 'order, to start', as, path: pathOf(accepted), shows: 'live.task.start' },
    { name: 'tasks, cash not recorded', as, path: '/driver/tasks', shows: 'live.task.unrecorded_one' },
    { name: 'order, on its way', as, path: pathOf(moving), shows: 'live.task.enterCode', loads: true },
    { name: 'order, taking cash', as, path: pathOf(moving), steps: ({ tap }) => tap('live.task.cashCollected'), shows: 'live.task.cashYes' },
    { name: 'order, cannot deliver', as, path: pathOf(moving), steps: ({ tap }) => tap('door.cannot'), shows: 'door.whyNot' },
    { name: 'order, locked for good', as, path: pathOf(spent), shows: 'door.takeBackHint' },
    { name: 'order, failed', as, path: pathOf(failed), shows: 'live.task.doNotDeliver' },
    { name: 'order, another driver’s', as: idle, path: pathOf(moving), shows: 'live.task.notYours' },
    { name: 'code', as, path: `${pathOf(moving)}/code`, shows: 'live.code.ask', loads: true },
    { name: 'code, wrong', as, path: `${pathOf(mistyped)}/code`, steps: enterWrongCode, shows: 'live.code.triesLeft_other' },
    { name: 'code, saved', as, path: `${pathOf(moving)}/code`, steps: saveCode, shows: 'live.code.savedHint' },
    { name: 'code, last try', as, path: `${pathOf(lastTry)}/code`, shows: 'live.code.triesLeft_one' },
    { name: 'code, locked', as, path: `${pathOf(locked)}/code`, shows: 'live.code.locked' },
    { name: 'code, locked for good', as, path: `${pathOf(spent)}/code`, shows: 'live.code.deadEndHint' },
    { name: 'code, right', as, path: `${pathOf(delivered)}/code`, shows: 'live.code.right' },
    { name: 'profile', as, path: '/driver/profile', shows: 'account.yourData' },
  ];
};
