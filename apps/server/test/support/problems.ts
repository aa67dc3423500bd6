import { api, type Order, type ProblemKind } from '@water/core';
import type { Market, TestCustomer, TestShop } from './market';

export type ProblemStage = 'open' | 'answered' | 'with_admin';

/** A delivered order, paid by UPI, whose problem has come as far as `stage`. An answer gives ₹10. */
export async function problemAt(
  market: Market,
  customer: TestCustomer,
  shop: TestShop,
  stage: ProblemStage,
  kind: ProblemKind = 'wrong_or_short',
): Promise<Order> {
  const { id } = await market.order(customer, shop, 'delivered', { paymentMethod: 'upi' });
  const { person } = customer;
  await person.call(api.reportProblem, { id, kind, text: 'The can was not as it should be' });
  if (stage !== 'open')
    await shop.owner.call(api.answerProblem, { id, refundPaise: 10_00, text: 'We are sorry' });
  if (stage === 'with_admin') await person.call(api.escalateProblem, { id, text: 'Too little' });
  return person.call(api.getOrder, { id });
}
