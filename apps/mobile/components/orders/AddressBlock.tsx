import type { AddressSnapshot } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconTile, Pill, Row, Text } from '@/components/ui';
import { describeFloor } from '@/utils/orders';

/** `address` is null for someone who may no longer see it. */
export function AddressBlock({ address }: { address: AddressSnapshot | null }): ReactElement {
  const { t } = useTranslation();
  if (!address) {
    return (
      <Row gap="md">
        <IconTile name="eye-off" tone="neutral" />
        <Text color="muted" grow>
          {t('orders.addressHidden')}
        </Text>
      </Row>
    );
  }
  return (
    <Row align="start" gap="md">
      <IconTile name="location" />
      <Column gap="xs" grow>
        <Column gap="none">
          <Text variant="strong">{address.label}</Text>
          <Text variant="small">{address.line}</Text>
          {address.landmark ? (
            <Text variant="small" color="muted">
              {t('orders.landmark', { landmark: address.landmark })}
            </Text>
          ) : null}
          {address.receiverName ? (
            <Text variant="small">{t('door.receiver', { name: address.receiverName })}</Text>
          ) : null}
          {address.note ? (
            <Text variant="small" color="muted">
              {address.note}
            </Text>
          ) : null}
        </Column>
        <Pill tone="info" icon="business-outline" label={describeFloor(address)} />
      </Column>
    </Row>
  );
}
