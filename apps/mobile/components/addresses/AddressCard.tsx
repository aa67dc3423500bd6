import type { Address } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressBlock } from '@/components/orders';
import { Button, Card, Column, Divider, IconButton, Pill, Row } from '@/components/ui';
import { useAddresses } from '@/hooks/addresses/useAddresses';
import { useOnline } from '@/hooks/live/useOnline';
import { confirm } from '@/services/feedback/dialogs';
import { toast } from '@/services/feedback/toast';
import { useDeleteAddressMutation, useUpdateAddressMutation } from '@/store/api/addresses';
import { isGone } from '@/utils/failures';

export function AddressCard({ address }: { address: Address }): ReactElement {
  const { t } = useTranslation();
  const { chosen, choose } = useAddresses();
  const online = useOnline();
  const [update, updating] = useUpdateAddressMutation();
  const [deleteAddress, { isLoading }] = useDeleteAddressMutation();
  const { id, label } = address;
  const makeDefault = async (): Promise<void> => {
    if ((await update({ id, isDefault: true })).data) choose(null);
  };
  const remove = async (): Promise<void> => {
    const sure = await confirm({
      title: t('browse.address.deleteTitle', { label }),
      message: t('browse.address.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!sure) return;
    const { error } = await deleteAddress({ id });
    if (error && !isGone(error)) return;
    if (chosen?.id === id) choose(null);
    toast.success(t('browse.address.deleted'));
  };
  return (
    <Card testID="address-card">
      <AddressBlock address={address} />
      <Divider />
      <Row>
        <Column grow align="start">
          {address.isDefault ? (
            <Pill tone="success" icon="checkmark-circle" label={t('browse.address.isDefault')} />
          ) : (
            <Button
              compact
              variant="soft"
              label={t('browse.address.makeDefault')}
              busy={updating.isLoading}
              disabled={!online}
              onPress={makeDefault}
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
          disabled={isLoading || !online}
          onPress={remove}
        />
      </Row>
    </Card>
  );
}
