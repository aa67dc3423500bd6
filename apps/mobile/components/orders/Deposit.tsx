import { formatPaise, limits, type Order, type Quote } from '@water/core';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Row, Stepper, Text } from '@/components/ui';

export function describeDeposit(paise: number, booked = false): string {
  if (paise === 0) return t('cans.noDeposit');
  const way = paise > 0 ? 'in' : 'back';
  return t(`cans.${booked ? 'booked' : 'due'}.${way}`, { amount: formatPaise(Math.abs(paise)) });
}

/** What changes hands at a door where there is a deposit. */
export function describeDoorSum(
  { totalPaise, depositPaise }: Quote | Order,
  inCash: boolean,
): string {
  const paise = (inCash ? totalPaise : 0) + depositPaise;
  return t(paise < 0 ? 'cans.getAtDoor' : 'cans.payAtDoor', {
    amount: formatPaise(Math.abs(paise)),
  });
}

interface Props {
  label: string;
  value: number;
  onChange: (value: number) => unknown;
  min?: number;
  max?: number;
  disabled?: boolean;
}

export function EmptiesStepper(props: Props): ReactElement {
  return (
    <Row>
      <Text variant="strong" grow>
        {props.label}
      </Text>
      <Stepper min={0} max={limits.empties} {...props} />
    </Row>
  );
}
