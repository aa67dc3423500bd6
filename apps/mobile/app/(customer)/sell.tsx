import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JoinRequestForm } from '@/components/account/JoinRequestForm';
import { Loaded, Screen, StackHeader } from '@/components/ui';
import { useGetJoinRequestQuery } from '@/store/api/join-request';

export default function SellWithUs(): ReactElement {
  const { t } = useTranslation();
  const query = useGetJoinRequestQuery(undefined, { refetchOnMountOrArgChange: true });
  const header = <StackHeader title={t('trust.sell.title')} backTo="/profile" />;
  const request = query.data?.request;
  if (request !== undefined)
    return <JoinRequestForm key={request?.id} header={header} request={request} />;
  return (
    <Screen header={header}>
      <Loaded query={query}>{() => <></>}</Loaded>
    </Screen>
  );
}
