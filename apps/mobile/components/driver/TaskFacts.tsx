import type { AddressSnapshot, OrderItem } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Icon, Row, Text, type IconName } from '@/components/ui';
import { describeFloor, describeItems } from '@/utils/orders';

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row align="start" gap="md">
      <Icon name={icon} size="lg" />
      <Text variant="strong" grow>
        {text}
      </Text>
    </Row>
  );
}

/** The address in type that can be read on the move, without the customer's own label for it. */
export function Door({ address }: { address: AddressSnapshot }): ReactElement {
  const { t } = useTranslation();
  const { line, landmark, receiverName: name, note } = address;
  return (
    <Column>
      <Fact icon="location" text={line} />
      {landmark ? <Fact icon="flag" text={t('orders.landmark', { landmark })} /> : null}
      <Fact icon="business" text={describeFloor(address)} />
      {name ? <Fact icon="person" text={t('door.receiver', { name })} /> : null}
      {note ? <Fact icon="document-text" text={note} /> : null}
    </Column>
  );
}

/** A line for each product, to count off while loading. */
export function Load({ items }: { items: OrderItem[] }): ReactElement {
  return <Fact icon="water" text={items.map((item) => describeItems([item])).join('\n')} />;
}
