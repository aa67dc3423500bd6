import { mayReportProblem, problemInput } from '@water/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MyProblem } from '@/components/problems/MyProblem';
import type { PhotoDraft } from '@/components/problems/PhotoCard';
import { ReportForm } from '@/components/problems/ReportForm';
import { EmptyState, Loaded, Screen, StackHeader } from '@/components/ui';
import { useMyOrder } from '@/hooks/my-orders/useMyOrder';
import type { Photo } from '@/services/files/paper-photos';
import { useAddProblemPhotoMutation } from '@/store/api/problems';
import { serverLead } from '@/utils/server-clock';

function OrderProblem({ query }: { query: ReturnType<typeof useMyOrder> }): ReactElement {
  const { t } = useTranslation();
  const { id, currentData: order } = query;
  const kind = problemInput.shape.kind.safeParse(useLocalSearchParams().kind).data;
  // Fixed, so that the form is not taken from someone who is typing as the days run out.
  const [openedAt] = useState(() => Date.now() + serverLead.get());
  const [photo, setPhoto] = useState<Photo>();
  const [addPhoto, { isLoading: sending }] = useAddProblemPhotoMutation();
  const draft: PhotoDraft = {
    photo,
    setPhoto,
    sending,
    async send() {
      if (photo && (await addPhoto({ id, upload: photo })).data) setPhoto(undefined);
    },
  };
  const header = (
    <StackHeader
      title={t(order?.problem ? 'problems.title' : 'problems.report.title')}
      subtitle={order && `${t('orders.number', { number: order.number })} · ${order.supplierName}`}
      backTo={`/order/${id}`}
    />
  );

  if (order?.problem)
    return <MyProblem order={order} draft={draft} header={header} onRefresh={query.refetch} />;
  if (order && mayReportProblem(order, openedAt))
    return <ReportForm order={order} kind={kind} draft={draft} header={header} />;
  return (
    <Screen header={header}>
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon="flag"
            title={t('problems.report.closed')}
            message={t('refusals.causes.problem_too_late')}
            action={{ label: t('account.help.title'), onPress: () => router.push('/account/help') }}
          />
        )}
      </Loaded>
    </Screen>
  );
}

export default function ProblemScreen(): ReactElement {
  const query = useMyOrder();
  // A toast can point this same screen at another order.
  return <OrderProblem key={query.id} query={query} />;
}
