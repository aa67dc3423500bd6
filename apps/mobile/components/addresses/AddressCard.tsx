import type { Address } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressBlock } from '@/components/orders';
import { Button, Card, Column, Divider, IconButton, Pill, Row } from '@/components/ui';
import { useAddresses } from '@/hooks/addresses/useAddresses';
import { confirm } from '@/services/feedback/dialogs';
import { toast } from '@/services/feedback/toast';
import { useDeleteAddressMutation } from '@/store/api/addresses';

export function AddressCard({ address }: { address: Address }): ReactElement {
  const { t } = useTranslation();
  const { chosen, choose } = useAddresses();
  const [deleteAddress, { isLoading }] = useDeleteAddressMutation();
  const { id, label } = address;
  const inUse = chosen?.id === id;
  const remove = async (): Promise<void> => {
    const sure = await confirm({
      title: t('browse.address.deleteTitle', { label }),
      message: t('browse.address.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (sure && (await deleteAddress({ id })).data) toast.success(t('browse.address.deleted'));
  };
  return (
    <Card testID="address-card">
      <AddressBlock address={address} />
      <Divider />
      <Row>
        <Column grow align="start">
          {inUse ? (
            <Pill tone="success" icon="checkmark-circle" label={t('browse.address.chosen')} />
          ) : (
            <Button
              compact
              variant="soft"
              label={t('browse.address.choose')}
              onPress={() => choose(id)}
            />
          )}
        </Column>
        <IconButton
          icon="pencil"
          label={t('browse.address.editSpoken', { label })}
          onPress={() => router.push(`/addresses/${id}`)}
        />
        <IconButton
          icon="trash-outline"
          label={t('browse.address.deleteSpoken', { label })}
          disabled={isLoading}
          onPress={remove}
        />
      </Row>
    </Card>
  );
}
