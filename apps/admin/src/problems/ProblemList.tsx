import { formatPaise, type Problem, type ProblemKind, problemStatuses } from '@water/core';
import type { ListedProblem } from '@water/core/admin';
import type { ReactElement } from 'react';
import { SelectInput } from 'react-admin';
import { choicesOf, formatMoment } from '../parts/format';
import { supplierFilter } from '../parts/inputs';
import { Pill } from '../parts/Pill';
import { Table } from '../parts/Table';

export const kindNames: Record<ProblemKind, string> = {
  seal: 'Broken seal',
  taste: 'Bad taste or smell',
  wrong_or_short: 'Wrong or short',
  extra_money: 'Extra money asked',
  behaviour: 'Bad behaviour',
  not_delivered: 'Not delivered',
  other: 'Something else',
};

export function ProblemPills({
  status,
  outcome,
  escalation,
}: Pick<Problem, 'status' | 'outcome' | 'escalation'>): ReactElement {
  return (
    <>
      <Pill status={`problem_${outcome ?? status}`} />
      {escalation === 'pattern' && <Pill status="several_customers" />}
      {escalation === 'supplier_silent' && <Pill status="supplier_silent" />}
    </>
  );
}

const filters = [
  <SelectInput key="status" source="status" choices={choicesOf(problemStatuses)} alwaysOn />,
  supplierFilter,
];

export function ProblemList(): ReactElement {
  return (
    <Table<ListedProblem>
      filters={filters}
      filterDefaultValues={{ status: 'with_admin' }}
      nothing="No problem matches."
      opens
      columns={{
        Order: (row) => row.orderNumber,
        Problem: (row) => kindNames[row.kind],
        Reported: (row) => formatMoment(row.reportedAt),
        Supplier: (row) => row.supplierName,
        Customer: (row) => row.customerName ?? 'Deleted customer',
        Status: (row) => <ProblemPills {...row} />,
        Refund: (row) => row.refundPaise > 0 && formatPaise(row.refundPaise),
      }}
    />
  );
}
