import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressChoice } from '@/components/addresses/AddressChoice';
import { DeliverTo } from '@/components/addresses/DeliverTo';
import { Button, Column, ErrorState, Notice, Sheet, Skeleton, Text } from '@/components/ui';
import { useAddresses } from '@/hooks/addresses/useAddresses';
import type { Doorstep } from '@/hooks/addresses/useDoorstep';

export function DeliveryAddress({ doorstep }: { doorstep: Doorstep | undefined }): ReactElement {
  const { t } = useTranslation();
  const { addresses, chosenIsGone, choose, error, refetch } = useAddresses();
  const [choosing, setChoosing] = useState(false);
  if (!addresses) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton cards={1} />;
  }
  const address = doorstep?.address;
  const change = (): void => (addresses.length > 0 ? setChoosing(true) : router.push('/place'));
  return (
    <Column gap="sm">
      {address && chosenIsGone && (
        <Notice tone="warning" message={t('checkout.address.gone')}>
          <Button
            compact
            variant="outline"
            label={t('checkout.reorder.deliverThere', { label: address.label })}
            onPress={() => choose(null)}
          />
        </Notice>
      )}
      <DeliverTo doorstep={doorstep} onChange={change} />
      {!address && (
        <Text variant="small" color="muted">
          {t('checkout.address.none')}
        </Text>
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
        <Button
          variant="soft"
          icon="add"
          label={t('checkout.address.another')}
          onPress={() => {
            setChoosing(false);
            router.push('/addresses/new');
          }}
        />
      </Sheet>
    </Column>
  );
}
