import { Link as Anchor } from '@mui/material';
import { api, type Escalation, formatPaise, formatPhone, parseRupees } from '@water/core';
import { adminApi, type ProblemFile } from '@water/core/admin';
import type { ReactElement } from 'react';
import { Link } from 'react-admin';
import { ChatPanel } from '../orders/ChatPanel';
import { CodeEntries, MoneyEntries, OrderTimeline } from '../orders/OrderShow';
import { Action, ReasonedAction, ReasonInput } from '../parts/Action';
import { formatMoment, formatReason, inWords } from '../parts/format';
import { RupeesInput } from '../parts/inputs';
import { Facts, Panel, RecordPage, ShowRecord } from '../parts/Panel';
import { PrivatePhoto } from '../parts/PrivatePhoto';
import { request } from '../server/request';
import { OtherProblems } from './OtherProblems';
import { kindNames, ProblemPills } from './ProblemList';

const escalations: Record<Escalation, string> = {
  customer: 'The customer sent it to you',
  supplier_silent: 'The supplier did not answer in 24 hours',
  pattern: 'Three or more customers reported this supplier’s seals or taste in 7 days',
};

function Decisions({ id, problem }: ProblemFile): ReactElement {
  const { paidPaise, refundPaise } = problem;
  const stands = refundPaise > 0 ? ` The supplier’s own ${formatPaise(refundPaise)} stands.` : '';
  const early = problem.dueAt
    ? ` The supplier may answer until ${formatMoment(problem.dueAt)}.`
    : '';
  return (
    <>
      <Action<{ refund: string; reason: string }>
        label="Uphold"
        look="main"
        explanation={`It counts in the supplier’s public record, and both read your reason.${stands}${early}`}
        done="Problem upheld"
        defaults={{ refund: String(refundPaise / 100) }}
        run={({ refund, reason }) =>
          request(adminApi.decideProblem, {
            id,
            reason,
            upheld: true,
            refundPaise: parseRupees(refund) ?? 0,
          })
        }
      >
        <RupeesInput
          source="refund"
          label="Whole refund (₹)"
          helperText={`Up to the ${formatPaise(paidPaise)} that is recorded as paid`}
          leastPaise={refundPaise}
          mostPaise={paidPaise}
        />
        <ReasonInput />
      </Action>
      <ReasonedAction
        label="Dismiss"
        explanation={`The supplier’s record is untouched, and both read your reason.${stands}${early}`}
        done="Problem dismissed"
        run={({ reason }) => request(adminApi.decideProblem, { id, reason, upheld: false })}
      />
    </>
  );
}

function Story({ id, problem }: ProblemFile): ReactElement {
  const { answerRefundPaise, escalation, outcome, refundPaise } = problem;
  const steps: [at: string | null, what: string | null, words: string | null][] = [
    [problem.reportedAt, 'Reported', problem.text],
    [problem.answeredAt, `Answered, refunding ${formatPaise(answerRefundPaise)}`, problem.answer],
    [problem.escalatedAt, escalation && escalations[escalation], problem.objection],
    [
      problem.closedAt,
      outcome && `${inWords(outcome)}, refunding ${formatPaise(refundPaise)} in all`,
      problem.reason,
    ],
  ];
  return (
    <Panel title="What was said">
      <Facts
        rows={steps
          .filter(([at]) => at)
          .sort(([one], [other]) => String(one).localeCompare(String(other)))
          .map(([at, what, words]) => [
            formatMoment(at),
            <span key={what}>
              <strong>{what}</strong>
              <br />
              {formatReason(words)}
            </span>,
          ])}
      />
      {problem.hasPhoto && (
        <PrivatePhoto key={id} endpoint={api.getProblemPhoto} input={{ id }} title="The photo" />
      )}
    </Panel>
  );
}

const dial = (phone: string | null): ReactElement | null =>
  phone ? <Anchor href={`tel:${phone}`}>{formatPhone(phone)}</Anchor> : null;

function OrderFacts({ order, problem, rating, ...phones }: ProblemFile): ReactElement {
  const { addressSnapshot: address, refund } = order;
  return (
    <Panel title="The order">
      <Facts
        rows={{
          Order: <Link to={`/orders/${order.id}/show`}>#{order.number}</Link>,
          Items: order.items
            .map(({ qty, brand, sizeMl }) => `${qty} × ${brand} ${sizeMl / 1000} L`)
            .join(', '),
          Paid: `${formatPaise(problem.paidPaise)} of ${formatPaise(order.totalPaise)}, ${inWords(order.paymentMethod)}`,
          Refund: refund && `${formatPaise(refund.amountPaise)}, ${refund.status}`,
          Customer: order.customerName ?? 'Deleted customer',
          'Customer’s number': dial(phones.customerPhone),
          Address: address && `${address.line}, floor ${address.floor}`,
          Rating: rating
            ? [`${rating.stars} of 5`, rating.text].filter(Boolean).join(' · ')
            : 'None given',
          Supplier: <Link to={`/suppliers/${order.supplierId}/show`}>{order.supplierName}</Link>,
          'Supplier’s number': dial(phones.supplierPhone),
          Driver: order.driverName,
        }}
      />
    </Panel>
  );
}

function ProblemPage(file: ProblemFile): ReactElement {
  const { id, order, problem } = file;
  return (
    <RecordPage
      title={`${kindNames[problem.kind]}, order #${order.number}`}
      pills={<ProblemPills {...problem} />}
      actions={problem.status === 'with_admin' && <Decisions {...file} />}
    >
      <Story {...file} />
      <OrderFacts {...file} />
      <ChatPanel key={id} id={id} always />
      <OrderTimeline id={id} />
      <CodeEntries id={id} />
      <MoneyEntries id={id} />
      {(['supplier', 'driver', 'customer'] as const).map((whose) => {
        const partyId = order[`${whose}Id`];
        return partyId && <OtherProblems key={whose} whose={whose} partyId={partyId} except={id} />;
      })}
    </RecordPage>
  );
}

export function ProblemShow(): ReactElement {
  return <ShowRecord<ProblemFile> page={(file) => file.problem && <ProblemPage {...file} />} />;
}
