import { type OrderStage, stageOf, type Order } from '@water/core';
import { t } from 'i18next';
import type { IconName } from '@/components/ui';

const ICONS: Record<OrderStage, IconName> = {
  unpaid: 'hourglass',
  locked: 'lock-closed',
  placed: 'hourglass',
  accepted: 'storefront',
  out_for_delivery: 'bicycle',
  needs_driver: 'search',
  new_driver: 'swap-horizontal',
  setback: 'alert-circle',
  arrived: 'home',
  delivered: 'checkmark-done',
  rejected: 'close-circle',
  cancelled: 'close-circle',
  expired: 'time',
  failed: 'alert-circle',
};

/** Where an order stands, as its customer is told. */
export function headlineOf(order: Order): { icon: IconName; title: string } {
  const { problem } = order;
  if (problem?.kind === 'not_delivered' && problem.outcome !== 'dismissed')
    return { icon: 'alert-circle', title: t('problems.neverCame') };
  const stage = stageOf(order);
  return { icon: ICONS[stage], title: t(`checkout.order.headline.${stage}`) };
}
