import { formatPaise, type Order } from '@water/core';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { askReason, confirm } from '@/services/feedback/dialogs';
import {
  useAcceptOrderMutation,
  useAssignDriverMutation,
  useRejectOrderMutation,
} from '@/store/api/shop-orders';
import { asFailure } from '@/utils/failures';
import { productName } from '@/utils/orders';
import { useOrderSheet } from './sheet-props';
import { useLazyListTeamQuery } from '@/store/api/team';

const COMMON_REASONS = ['stock', 'driver', 'closing'] as const;

export interface OrderButtonProps {
  order: Order;
  /** On a list's card, where yellow would repeat. */
  inList?: boolean;
}

/** `deleted` names a product that the order holds and the catalogue no longer does. */
function askToReject(order: Order, deleted?: string): Promise<string | null> {
  const consequence =
    order.paymentStatus === 'paid'
      ? t('shop.reject.paidMessage', { amount: formatPaise(order.totalPaise) })
      : t('shop.reject.message');
  return askReason({
    title: t('shop.reject.title', { number: order.number }),
    message: deleted
      ? `${t('shop.short.deleted', { product: deleted })} ${consequence}`
      : consequence,
    suggestions: COMMON_REASONS.map((name) => t(`shop.reject.reasons.${name}`)),
    confirmLabel: t('shop.reject.confirm'),
    destructive: true,
  });
}

export function RejectButton({ order, inList }: OrderButtonProps): ReactElement {
  const [reject, { isLoading }] = useRejectOrderMutation();
  const ask = async (): Promise<void> => {
    const reason = await askToReject(order);
    if (reason) await reject({ id: order.id, reason });
  };
  return (
    <Button
      variant="dangerOutline"
      compact={inList}
      label={t('shop.reject.button')}
      busy={isLoading}
      onPress={ask}
    />
  );
}

/** Accepting leads straight on to the driver, with no question if there is one, or to the product that is short. */
export function useAccept(order: Order): { accept: () => Promise<void>; busy: boolean } {
  const [accept, { isLoading }] = useAcceptOrderMutation();
  const [assign] = useAssignDriverMutation();
  const [reject] = useRejectOrderMutation();
  const [listTeam] = useLazyListTeamQuery();
  const open = useOrderSheet();
  const findDriver = async (accepted: Order): Promise<void> => {
    if (accepted.driverId) return;
    const [driver, another] = (await listTeam({ role: 'driver' })).data ?? [];
    const isGiven =
      driver && !another && (await assign({ id: order.id, driverId: driver.id })).data;
    if (!isGiven) open({ sheet: 'driver', order: accepted });
  };
  const send = async (): Promise<void> => {
    const { data: accepted, error } = await accept({ id: order.id });
    if (accepted) return findDriver(accepted);
    const { productId, inStock, cause } = asFailure(error);
    const short = order.items.find((item) => item.productId === productId);
    if (!short) return;
    if (cause === 'product_deleted') {
      const reason = await askToReject(order, productName(short));
      return void (reason && (await reject({ id: order.id, reason })));
    }
    const restock = await confirm({
      title: t('shop.short.title', { product: productName(short) }),
      message: t('shop.short.message', { needed: short.qty, inStock }),
      confirmLabel: t('shop.short.restock'),
    });
    if (restock) router.push(`/shop/product/${productId}`);
  };
  return { accept: send, busy: isLoading };
}

export function AcceptButton({ order, inList }: OrderButtonProps): ReactElement {
  const { accept, busy } = useAccept(order);
  return (
    <Button
      grow
      variant={inList ? 'solid' : 'main'}
      compact={inList}
      icon="checkmark"
      label={t('shop.accept')}
      busy={busy}
      onPress={accept}
    />
  );
}
