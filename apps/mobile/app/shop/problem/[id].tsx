import { awaitsAnswer } from '@water/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AnswerForm } from '@/components/problems/AnswerForm';
import { ProblemHeadline, ProblemStory } from '@/components/problems/ProblemStory';
import { OrderActions, sheetsFor } from '@/components/shop/orders/OrderActions';
import { OrderNotices } from '@/components/shop/orders/OrderNotices';
import { IconButton, Loaded, Screen, StackHeader } from '@/components/ui';
import { useGetOrderQuery } from '@/store/api/orders';
import { useGetProblemQuery } from '@/store/api/problems';
import { orderHref } from '@/utils/routes';
import { customerOf } from '@/utils/shop-orders';

const fresh = { refetchOnMountOrArgChange: true };

export default function ShopProblem(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [orderQuery, problemQuery] = [
    useGetOrderQuery({ id }, fresh),
    useGetProblemQuery({ id }, fresh),
  ];
  const [order, problem] = [orderQuery.currentData, problemQuery.currentData];
  const orderScreen = orderHref('supplier_staff', id);
  const header = (
    <StackHeader
      title={t('problems.title')}
      subtitle={order && `${t('orders.number', { number: order.number })} · ${customerOf(order)}`}
      backTo={orderScreen}
      actions={
        <IconButton
          variant="glass"
          icon="receipt"
          label={t('checkout.order.open')}
          onPress={() => router.push(orderScreen)}
        />
      }
    />
  );

  if (order && problem && awaitsAnswer(problem))
    return <AnswerForm key={id} order={order} problem={problem} header={header} />;
  return (
    <Screen
      header={header}
      footer={order && sheetsFor(order).length > 0 && <OrderActions order={order} />}
      onRefresh={() => Promise.all([orderQuery.refetch(), problemQuery.refetch()])}
    >
      <Loaded query={problemQuery}>
        {(loaded) => (
          <>
            <ProblemHeadline problem={loaded} side="supplier" />
            <ProblemStory problem={loaded} />
            <Loaded query={orderQuery}>{(read) => <OrderNotices order={read} />}</Loaded>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
