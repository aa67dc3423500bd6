import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import { photo } from '../../../apps/server/test/support/market';
import { problemAt } from '../../../apps/server/test/support/problems';
import type { ScreenGroup } from '../screen';
import { arrangeCast, LONG_REASON, underWay } from './cast';

// prettier-ignore
export const problems: ScreenGroup = async (market) => {
  const [admin, cast] = [await market.admin(), await arrangeCast(market)];
  const { shop, customer, order } = cast;
  const [as, { owner }] = [customer.person, shop];
  await admin.call(adminApi.updateSettings, { grievanceContact: 'care@pani.example, 011 2600 0011' });
  const upheld = await problemAt(market, customer, shop, 'with_admin', 'extra_money');
  await admin.call(adminApi.decideProblem, { id: upheld.id, upheld: true, refundPaise: 20_00, reason: LONG_REASON });
  const answered = await problemAt(market, customer, shop, 'answered');
  const open = await problemAt(market, customer, shop, 'open', 'seal');
  await as.call(api.addProblemPhoto, { id: open.id, upload: photo });
  const unpaid = await order('delivered');
  await as.call(api.reportProblem, { id: unpaid.id, kind: 'taste', text: LONG_REASON });
  const [delivered, moving] = [await order('delivered'), await underWay(cast)];
  await as.call(api.reportChat, { id: moving.id, reason: LONG_REASON });
  const mine = ({ id }: { id: string }) => `/order/${id}/problem`;
  const theirs = ({ id }: { id: string }) => `/shop/problem/${id}`;
  return [
    { name: 'report', as, path: `${mine(delivered)}?kind=seal`, shows: 'problems.report.doNotDrink' },
    { name: 'report, not delivered yet', as, path: mine(moving), shows: 'problems.report.closed' },
    { name: 'reported', as, path: mine(open), shows: 'problems.standing.open', loads: true },
    { name: 'answered', as, path: mine(answered), shows: 'problems.accept.action' },
    { name: 'upheld', as, path: mine(upheld), shows: 'problems.standing.upheld' },
    { name: 'order with a problem', as, path: `/order/${answered.id}`, shows: 'problems.see' },
    { name: 'help, with orders', as, path: '/account/help', shows: 'account.help.contact.call' },
    { name: 'chat, reported', as, path: `/chat/${moving.id}`, shows: 'problems.chat.openToAdmins' },
    { name: 'sending to an admin', as, path: mine(answered), steps: ({ tap }) => tap('problems.escalate.action'), shows: 'problems.escalate.title' },
    { name: 'supplier’s orders', as: owner, path: '/shop/orders', shows: 'problems.answer.action' },
    { name: 'to answer', as: owner, path: theirs(open), shows: 'problems.answer.send', loads: true },
    { name: 'to answer, unpaid', as: owner, path: theirs(unpaid), shows: 'problems.answer.nothingPaid' },
    { name: 'upheld, for the supplier', as: owner, path: theirs(upheld), shows: 'problems.standing.upheld' },
  ];
};
