import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionOffer } from '@/components/account/DeletionOffer';
import { DeletionStatus } from '@/components/account/DeletionStatus';
import { Loaded, Screen, StackHeader } from '@/components/ui';
import { useGetDeletionQuery } from '@/store/api/deletion';

export default function Deletion(): ReactElement {
  const { t } = useTranslation();
  const query = useGetDeletionQuery();
  if (query.data) return <DeletionStatus request={query.data} />;
  if (query.data === null) return <DeletionOffer />;
  return (
    <Screen header={<StackHeader title={t('account.deletion.title')} />}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
