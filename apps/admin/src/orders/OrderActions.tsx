import { api, hasOpenClaim, isOpenRefundStatus, mayAct, type Order } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { ReactElement } from 'react';
import { RadioButtonGroupInput, required } from 'react-admin';
import { SuspendCustomer } from '../customers/Suspensions';
import { Action, ReasonInput } from '../parts/Action';
import { request } from '../server/request';

type RefundStep = 'declined' | 'due' | 'sent' | 'received';

const refundSteps: Record<RefundStep, string> = {
  due: 'The supplier owes it',
  sent: 'The supplier has sent it',
  received: 'The customer has it',
  declined: 'Nothing is owed',
};

function Question({
  label,
  answers,
}: {
  label: string;
  answers: Record<string, string>;
}): ReactElement {
  const choices = Object.entries(answers).map(([id, name]) => ({ id, name }));
  return (
    <RadioButtonGroupInput
      source="answer"
      label={label}
      choices={choices}
      row={false}
      validate={required()}
    />
  );
}

interface Answered<Answer = 'yes' | 'no'> {
  answer: Answer;
  reason: string;
}

export function OrderActions({ order }: { order: Order }): ReactElement {
  const { id } = order;
  const refund = order.refund?.status;
  return (
    <>
      {order.customerId && <SuspendCustomer id={order.customerId} />}
      {mayAct('admin', 'fail', order) && (
        <Action<Answered>
          label="Fail the order"
          look="danger"
          explanation="It closes undelivered and cannot be reopened. The customer and supplier read your reason."
          done="Order failed"
          run={({ answer, reason }) =>
            request(api.failOrder, { id, reason, goodsReturned: answer && answer === 'yes' })
          }
        >
          {order.startedAt && (
            <Question
              label="Did the goods come back?"
              answers={{ yes: 'Yes: return them to stock', no: 'No' }}
            />
          )}
          <ReasonInput />
        </Action>
      )}
      {order.closedAt && hasOpenClaim(order) && (
        <Action<Answered>
          label="Settle the claim"
          look="main"
          explanation="The customer says that they paid, and the supplier has not confirmed it. If you dismiss it, the customer reads your reason."
          done="Claim settled"
          run={({ answer, reason }) =>
            request(adminApi.settleClaim, { id, reason, upheld: answer === 'yes' })
          }
        >
          <Question
            label="Did the money reach the supplier?"
            answers={{ yes: 'Yes: a refund is due', no: 'No: dismiss the claim' }}
          />
          <ReasonInput />
        </Action>
      )}
      {refund && isOpenRefundStatus(refund) && (
        <Action<Answered<RefundStep>>
          label="Settle the refund"
          look="main"
          explanation="Money moves between supplier and customer. This records where it stands. If nothing is owed, both read your reason."
          done="Refund recorded"
          run={({ answer, reason }) =>
            request(adminApi.settleRefund, { id, reason, status: answer, from: refund })
          }
        >
          <Question
            label="Where does it stand?"
            answers={Object.fromEntries(
              Object.entries(refundSteps).filter(([step]) => step !== refund),
            )}
          />
          <ReasonInput />
        </Action>
      )}
    </>
  );
}
