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
import { adminApi, type Coupon } from '@water/core/admin';
import type { ReactElement } from 'react';
import { BooleanInput, Create, RadioButtonGroupInput, required, TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { EditPage } from '../parts/EditPage';
import { InputRow, PageForm } from '../parts/Forms';
import { CountInput, IndianDateInput, notBefore, RupeesInput } from '../parts/inputs';
import { request } from '../server/request';

/** Amounts and dates as the admin types them. */
type Typed = Record<'amount' | 'cap' | 'minimum' | 'firstDay' | 'lastDay', string> & {
  percent: number | null;
};

const dayOf = (at: string): string => toIndianDate(indianDay(new Date(at)));
const paiseOf = (typed: string): number => parseRupees(typed) ?? 0;
const startOf = (typed: string): Date => startOfIndianDay(parseIndianDate(typed) ?? '');

function toTyped(coupon: Coupon): Typed {
  return {
    amount:
      coupon.kind === 'flat' ? formatPaise(Math.min(coupon.value, coupon.maxDiscountPaise)) : '',
    percent: coupon.kind === 'percent' ? coupon.value : null,
    cap: formatPaise(coupon.maxDiscountPaise),
    minimum: formatPaise(coupon.minOrderPaise),
    firstDay: dayOf(coupon.validFrom),
    lastDay: dayOf(coupon.validTo),
  };
}

function fromTyped({
  amount,
  percent,
  cap,
  minimum,
  firstDay,
  lastDay,
  ...coupon
}: Coupon & Typed): Coupon {
  const isFlat = coupon.kind === 'flat';
  return {
    ...coupon,
    value: isFlat ? paiseOf(amount) : (percent ?? 0),
    maxDiscountPaise: paiseOf(isFlat ? amount : cap),
    minOrderPaise: paiseOf(minimum),
    validFrom: startOf(firstDay).toISOString(),
    validTo: after(startOf(lastDay), DAY - 1).toISOString(),
  };
}

const kinds = [
  { id: 'percent', name: 'A percentage' },
  { id: 'flat', name: 'A fixed amount' },
];

function DiscountInputs(): ReactElement {
  if (useWatch({ name: 'kind' }) === 'flat')
    return <RupeesInput source="amount" label="Discount in rupees" leastPaise={1} />;
  return (
    <>
      <CountInput source="percent" label="Percent off" most={100} />
      <RupeesInput source="cap" label="At most, in rupees" leastPaise={1} />
    </>
  );
}

function CouponInputs({ isNew }: { isNew?: boolean }): ReactElement {
  return (
    <>
      <TextInput source="code" readOnly={!isNew} validate={required()} />
      <RadioButtonGroupInput source="kind" label="Discount" choices={kinds} />
      <InputRow>
        <DiscountInputs />
        <RupeesInput source="minimum" label="Minimum order in rupees" />
      </InputRow>
      <InputRow>
        <IndianDateInput source="firstDay" />
        <IndianDateInput source="lastDay" alsoValidate={notBefore('firstDay')} />
      </InputRow>
      <InputRow>
        <CountInput source="perUserLimit" label="Uses for each customer" most={1_000_000} />
        <CountInput
          source="totalLimit"
          label="Uses in all"
          helperText="Leave it blank for no limit"
          most={1_000_000}
          optional
        />
      </InputRow>
      <BooleanInput source="isPublic" label="Seasonal discount: offer it to everyone at checkout" />
      <TextInput source="title" label="Name shown at checkout" />
      <BooleanInput source="active" />
    </>
  );
}

export function CouponCreate(): ReactElement {
  const fresh = {
    kind: 'percent',
    minimum: '0',
    firstDay: dayOf(new Date().toISOString()),
    perUserLimit: 1,
    active: true,
    isPublic: false,
  };
  return (
    <Create redirect="list" transform={fromTyped}>
      <PageForm defaultValues={fresh}>
        <CouponInputs isNew />
      </PageForm>
    </Create>
  );
}

export function CouponEdit(): ReactElement {
  return (
    <EditPage<Coupon & { id: string }, Typed, Coupon>
      leaveTo="/coupons"
      toTyped={toTyped}
      fromTyped={fromTyped}
      send={(edit, { code }) => request(adminApi.updateCoupon, { ...edit, code })}
    >
      <CouponInputs />
    </EditPage>
  );
}
