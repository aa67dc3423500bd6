import { limits } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressCard } from '@/components/addresses/AddressCard';
import { Button, EmptyState, Loaded, Notice, Screen, StackHeader } from '@/components/ui';
import { useAddresses } from '@/hooks/addresses/useAddresses';

export default function AddressBook(): ReactElement {
  const { t } = useTranslation();
  const { addresses, ...query } = useAddresses();
  const full = (addresses?.length ?? 0) >= limits.addresses;
  const footer = full ? (
    <Notice message={t('browse.address.full', { limit: limits.addresses })} />
  ) : (
    <Button
      icon="add"
      label={t('browse.address.add')}
      onPress={() => router.push('/addresses/new?forLater=1')}
    />
  );
  return (
    <Screen
      header={<StackHeader title={t('browse.address.saved')} backTo="/profile" />}
      footer={footer}
      onRefresh={query.refetch}
    >
      <Loaded query={{ ...query, currentData: addresses }}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon="location"
              title={t('browse.address.none')}
              message={t('browse.address.noneHint')}
            />
          ) : (
            items.map((address) => <AddressCard key={address.id} address={address} />)
          )
        }
      </Loaded>
    </Screen>
  );
}
