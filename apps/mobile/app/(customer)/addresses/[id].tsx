import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressEditor } from '@/components/addresses/AddressEditor';
import { ErrorState, Loaded, Screen, StackHeader } from '@/components/ui';
import { useAddresses } from '@/hooks/addresses/useAddresses';

export default function AddressScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { addresses, ...query } = useAddresses();
  const address = addresses?.find((saved) => saved.id === id);
  if (address || id === 'new') return <AddressEditor key={id} address={address} />;
  return (
    <Screen header={<StackHeader title={t('browse.address.edit')} backTo="/addresses" />}>
      <Loaded query={{ ...query, currentData: addresses }}>
        {() => <ErrorState error={{ code: 'not_found' }} onRetry={query.refetch} />}
      </Loaded>
    </Screen>
  );
}
