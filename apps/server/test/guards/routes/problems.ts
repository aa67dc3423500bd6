import { api } from '@water/core';
import { photo } from '../../support/market';
import { problemAt, type ProblemStage } from '../../support/problems';
import { anOrder, inChat, onOrder, ourStaff, reason, type Rows } from '../row';
import type { World } from '../world';

const onProblem =
  (fields = {}) =>
  ({ review }: World) => ({ id: review.orderId, ...fields });

const aProblem =
  (stage: ProblemStage) =>
  async ({ market, people, address, shop }: World) => ({
    id: (await problemAt(market, { person: people.customer, address }, shop, stage)).id,
  });

async function aReportedChat({ people, order }: World) {
  await people.driver.call(api.reportChat, { id: order.id, ...reason });
}

export const problemRows = {
  reportProblem: {
    who: ['customer'],
    input: onProblem({ kind: 'seal', text: 'The seal was broken' }),
    ready: anOrder('delivered'),
  },
  getProblem: { who: ['customer', ...ourStaff, 'admin'], input: onProblem() },
  addProblemPhoto: {
    who: ['customer'],
    input: onProblem({ upload: photo }),
    ready: aProblem('open'),
  },
  getProblemPhoto: { who: ['customer', ...ourStaff, 'admin'], input: onProblem() },
  answerProblem: {
    who: ourStaff,
    input: onProblem({ refundPaise: 0, text: 'Sorry' }),
    ready: async (world) => ({ ...(await aProblem('open')(world)), refundPaise: 10_00 }),
  },
  acceptAnswer: { who: ['customer'], input: onProblem(), ready: aProblem('answered') },
  escalateProblem: {
    who: ['customer'],
    input: onProblem({ text: 'Too little' }),
    ready: aProblem('answered'),
  },
  listProblems: { who: ['admin'], input: () => ({ status: 'with_admin' }) },
  getProblemFile: { who: ['admin'], input: onProblem() },
  decideProblem: {
    who: ['admin'],
    input: onProblem({ upheld: true, refundPaise: 20_00, ...reason }),
    ready: aProblem('with_admin'),
  },

  reportChat: { who: inChat, input: onOrder(reason) },
  getChatStanding: { who: ['admin'], input: onOrder() },
  readChat: { who: ['admin'], input: onOrder(), ready: aReportedChat },
  closeChatReports: { who: ['admin'], input: onOrder(reason), ready: aReportedChat },
} satisfies Rows;
