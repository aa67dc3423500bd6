import { formatPaise, type Order, type RefundStatus } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui';
import type { Tone } from '@/constants/theme';

export type Refund = NonNullable<Order['refund']>;

const TONES: Record<RefundStatus, Tone> = {
  review: 'warning',
  declined: 'danger',
  due: 'warning',
  sent: 'info',
  received: 'success',
};

export function RefundPill({ refund: { status, amountPaise } }: { refund: Refund }): ReactElement {
  const { t } = useTranslation();
  const label = t(`checkout.refund.${status}.label`, { amount: formatPaise(amountPaise) });
  return <Pill testID="refund-status" icon="arrow-undo" tone={TONES[status]} label={label} />;
}
