import { formatPaise, limits, parseRupees, type PlatformPayment } from '@water/core';
import { adminApi } from '@water/core/admin';
import { type ReactElement, useState } from 'react';
import { RadioButtonGroupInput, required, TextInput, useInput } from 'react-admin';
import { Action } from '../parts/Action';
import { formatMoment } from '../parts/format';
import { RupeesInput } from '../parts/inputs';
import { Panel } from '../parts/Panel';
import { Pill } from '../parts/Pill';
import { Table } from '../parts/Table';
import { newDraftId } from '../server/draft-id';
import { request } from '../server/request';

const payers = [
  { id: 'supplier', name: 'The supplier paid the platform' },
  { id: 'platform', name: 'The platform paid the supplier' },
];

/** One id for as long as the dialog is open, so that trying again records no second payment. */
function EntryId(): null {
  const [defaultValue] = useState(newDraftId);
  useInput({ source: 'entryId', defaultValue });
  return null;
}

export function RecordPayment({ supplierId: id }: { supplierId: string }): ReactElement {
  return (
    <Action<Record<'payer' | 'amount' | 'reference' | 'entryId', string>>
      label="Record a payment"
      look="main"
      explanation="This records money that has already moved. The owner is told, and reads the reference."
      done="Payment recorded"
      run={({ payer, amount, reference, entryId }) =>
        request(adminApi.recordPlatformPayment, {
          id,
          amountPaise: (parseRupees(amount) ?? 0) * (payer === 'platform' ? -1 : 1),
          reference,
          entryId,
        })
      }
    >
      <EntryId />
      <RadioButtonGroupInput
        source="payer"
        label="Who paid"
        choices={payers}
        row={false}
        validate={required()}
      />
      <RupeesInput
        source="amount"
        label="Amount in rupees"
        leastPaise={1}
        mostPaise={limits.platformPaymentPaise}
      />
      <TextInput
        source="reference"
        helperText="Such as the UTR, cheque or receipt number"
        validate={required()}
      />
    </Action>
  );
}

function Reverse({ id, payment }: { id: string; payment: PlatformPayment }): ReactElement {
  return (
    <Action<{ reference: string }>
      label="Reverse"
      look="danger"
      explanation={`An opposite entry undoes this ${formatPaise(Math.abs(payment.amountPaise))}. Both stay on the record, and the owner is told.`}
      done="Payment reversed"
      run={({ reference }) =>
        request(adminApi.reversePlatformPayment, { id, paymentId: payment.id, reference })
      }
    >
      <TextInput source="reference" label="Reference or reason" validate={required()} />
    </Action>
  );
}

function describePayment({ amountPaise, reverses }: PlatformPayment): string {
  if (reverses) return 'Reversal';
  return amountPaise > 0 ? 'To the platform' : 'To the supplier';
}

export function Payments({ supplierId: id }: { supplierId: string }): ReactElement {
  return (
    <Panel title="All payments">
      <Table<PlatformPayment>
        resource="payments"
        filter={{ id }}
        component="div"
        title={false}
        perPage={5}
        disableSyncWithLocation
        nothing="No payment has been recorded."
        columns={{
          Recorded: (row) => formatMoment(row.recordedAt),
          Payment: describePayment,
          Amount: (row) => formatPaise(row.amountPaise),
          Reference: (row) => row.reference,
          Action: (row) =>
            row.reversed ? (
              <Pill status="reversed" />
            ) : (
              !row.reverses && <Reverse id={id} payment={row} />
            ),
        }}
      />
    </Panel>
  );
}
