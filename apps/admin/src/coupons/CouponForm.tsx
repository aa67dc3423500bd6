import { Stack } from '@mui/material';
import {
  after,
  DAY,
  formatPaise,
  indianDay,
  parseIndianDate,
  parseRupees,
  startOfIndianDay,
  toIndianDate,
} from '@water/core';
import type { Coupon } from '@water/core/admin';
import type { ReactElement } from 'react';
import {
  BooleanInput,
  Create,
  Edit,
  NumberInput,
  RadioButtonGroupInput,
  required,
  SaveButton,
  SimpleForm,
  TextInput,
  Toolbar,
} from 'react-admin';
import { useWatch } from 'react-hook-form';
import { IndianDateInput, RupeesInput } from '../parts/inputs';

/** Amounts and dates as the admin types them. */
type Typed = Record<'amount' | 'cap' | 'minimum' | 'firstDay' | 'lastDay', string>;

const dayOf = (at: string): string => toIndianDate(indianDay(new Date(at)));
const startOf = (typed: string): Date => startOfIndianDay(parseIndianDate(typed) ?? '');

function toTyped(coupon: Coupon): Typed {
  return {
    amount:
      coupon.kind === 'flat' ? formatPaise(Math.min(coupon.value, coupon.maxDiscountPaise)) : '',
    cap: formatPaise(coupon.maxDiscountPaise),
    minimum: formatPaise(coupon.minOrderPaise),
    firstDay: dayOf(coupon.validFrom),
    lastDay: dayOf(coupon.validTo),
  };
}

function fromTyped({ amount, cap, minimum, firstDay, lastDay, ...coupon }: Coupon & Typed): object {
  const isFlat = coupon.kind === 'flat';
  return {
    ...coupon,
    value: isFlat ? parseRupees(amount) : coupon.value,
    maxDiscountPaise: parseRupees(isFlat ? amount : cap),
    minOrderPaise: parseRupees(minimum),
    validFrom: startOf(firstDay).toISOString(),
    validTo: after(startOf(lastDay), DAY - 1).toISOString(),
  };
}

const kinds = [
  { id: 'percent', name: 'A percentage' },
  { id: 'flat', name: 'A fixed amount' },
];
const inOrder = (lastDay: string, { firstDay }: Typed): string | undefined =>
  startOf(lastDay) < startOf(firstDay) ? 'It must not be before the first day' : undefined;

function DiscountInputs(): ReactElement {
  if (useWatch({ name: 'kind' }) === 'flat')
    return <RupeesInput source="amount" label="Discount in rupees" />;
  return (
    <>
      <NumberInput source="value" label="Percent off" min={1} max={100} validate={required()} />
      <RupeesInput source="cap" label="At most, in rupees" />
    </>
  );
}

function CouponForm({ coupon }: { coupon?: Coupon }): ReactElement {
  const fresh = {
    kind: 'percent',
    minimum: '0',
    firstDay: dayOf(new Date().toISOString()),
    perUserLimit: 1,
    active: true,
    isPublic: false,
  };
  const row = { gap: 2, width: '100%' };
  return (
    <SimpleForm
      defaultValues={coupon ? toTyped(coupon) : fresh}
      warnWhenUnsavedChanges
      toolbar={
        <Toolbar>
          <SaveButton />
        </Toolbar>
      }
    >
      <TextInput source="code" readOnly={Boolean(coupon)} validate={required()} />
      <RadioButtonGroupInput source="kind" label="Discount" choices={kinds} />
      <Stack direction="row" sx={row}>
        <DiscountInputs />
        <RupeesInput source="minimum" label="Minimum order in rupees" />
      </Stack>
      <Stack direction="row" sx={row}>
        <IndianDateInput source="firstDay" />
        <IndianDateInput source="lastDay" alsoValidate={inOrder} />
        <NumberInput
          source="perUserLimit"
          label="Uses for each customer"
          min={1}
          validate={required()}
        />
      </Stack>
      <BooleanInput source="isPublic" label="Seasonal discount: offer it to everyone at checkout" />
      <TextInput source="title" label="Name shown at checkout" />
      <BooleanInput source="active" />
    </SimpleForm>
  );
}

export function CouponCreate(): ReactElement {
  return (
    <Create redirect="list" transform={fromTyped} sx={{ maxWidth: 760 }}>
      <CouponForm />
    </Create>
  );
}

export function CouponEdit(): ReactElement {
  return (
    <Edit<Coupon & { id: string }>
      mutationMode="pessimistic"
      transform={fromTyped}
      sx={{ maxWidth: 760 }}
      render={({ record }) => (record ? <CouponForm coupon={record} /> : null)}
    />
  );
}
