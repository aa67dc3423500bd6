import type { Address } from '@water/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressChoice } from '@/components/addresses/AddressChoice';
import { AddressBlock } from '@/components/orders';
import { Button, Card, ErrorState, Section, Sheet, Skeleton, Text } from '@/components/ui';
import { useAddresses } from '@/hooks/addresses/useAddresses';

export function DeliveryAddress({ address }: { address: Address | undefined }): ReactElement {
  const { t } = useTranslation();
  const { addresses, choose, error, refetch } = useAddresses();
  const [choosing, setChoosing] = useState(false);
  if (!addresses) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton cards={1} />;
  }

  const addButton = (
    <Button
      variant={address ? 'soft' : 'solid'}
      icon="add"
      label={t('checkout.address.add')}
      onPress={() => {
        setChoosing(false);
        router.push('/addresses/new');
      }}
    />
  );
  const changeButton = (
    <Button
      compact
      variant="plain"
      label={t('checkout.address.change')}
      spokenLabel={t('checkout.address.changeSpoken')}
      onPress={() => setChoosing(true)}
    />
  );

  return (
    <Section title={t('checkout.address.title')} action={address && changeButton}>
      {address ? (
        <Card>
          <AddressBlock address={address} />
        </Card>
      ) : (
        <Card>
          <Text color="muted">{t('checkout.address.none')}</Text>
          {addButton}
        </Card>
      )}
      <Sheet open={choosing} title={t('checkout.address.title')} onClose={() => setChoosing(false)}>
        <AddressChoice
          label={t('checkout.address.title')}
          value={address?.id}
          addresses={addresses}
          onChange={(id) => {
            choose(id);
            setChoosing(false);
          }}
        />
        {addButton}
      </Sheet>
    </Section>
  );
}
