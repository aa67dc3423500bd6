import { formatPaise, isOpenStatus, mayAct, stageOf, type Order } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatButton } from '@/components/chat/ChatButton';
import { Button, Row } from '@/components/ui';
import { useOnline } from '@/hooks/live/useOnline';
import { usePayable } from '@/hooks/my-orders/usePayable';
import { confirm } from '@/services/feedback/dialogs';
import { useCancelOrderMutation } from '@/store/api/my-orders';
import { ReorderButton } from './ReorderButton';

export function OrderButtons({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const payable = usePayable(order);
  const [cancelOrder, { isLoading }] = useCancelOrderMutation();
  const { id, status } = order;

  const cancel = async (): Promise<void> => {
    const sure = await confirm({
      title: t('checkout.cancel.title'),
      message: order.paymentMethod === 'upi' ? t('checkout.cancel.refundNote') : undefined,
      confirmLabel: t('checkout.cancel.confirm'),
      cancelLabel: t('checkout.cancel.keep'),
      destructive: true,
    });
    if (sure) await cancelOrder({ id });
  };

  return (
    <>
      {payable && stageOf(order) === 'unpaid' && (
        <Button
          label={t('checkout.pay.title', { total: formatPaise(order.totalPaise) })}
          onPress={() => router.push(`/order/${id}/pay`)}
        />
      )}
      <Row>
        <ChatButton grow order={order} variant="outline" />
        {mayAct('customer', 'cancel', order) && (
          <Button
            grow
            variant="dangerOutline"
            label={t('checkout.cancel.action')}
            busy={isLoading}
            disabled={!online}
            onPress={cancel}
          />
        )}
        {!isOpenStatus(status) && <ReorderButton id={id} status={status} />}
      </Row>
    </>
  );
}
