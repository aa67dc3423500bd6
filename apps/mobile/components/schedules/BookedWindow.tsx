import type { Order } from '@water/core';
import type { ReactElement } from 'react';
import { Pill } from '@/components/ui';
import { describeBookedWindow } from '@/utils/schedules';

export function BookedWindow({ order }: { order: Order }): ReactElement | null {
  const label = order.closedAt ? undefined : describeBookedWindow(order);
  return label ? <Pill tone="info" icon="calendar" label={label} /> : null;
}
