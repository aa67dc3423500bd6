import type { Order } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { confirm } from '@/services/feedback/dialogs';
import { useBlockCustomerMutation } from '@/store/api/blocks';
import { customerOf } from '@/utils/shop-orders';

export function BlockCustomerButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const [send, { isLoading, isSuccess, reset }] = useBlockCustomerMutation();
  const block = async (): Promise<void> => {
    const sure = await confirm({
      title: t('trust.blocked.ask', { name: customerOf(order) }),
      message: t('trust.blocked.effects'),
      confirmLabel: t('trust.blocked.confirm'),
      destructive: true,
    });
    if (sure) await send({ id: order.id });
  };
  const seeList = (): void => {
    // The block may be lifted there.
    reset();
    router.push('/shop/blocked');
  };
  return (
    <Button
      compact
      variant="plain"
      icon="ban"
      busy={isLoading}
      label={t(isSuccess ? 'trust.blocked.done' : 'trust.blocked.block')}
      onPress={isSuccess ? seeList : block}
    />
  );
}
