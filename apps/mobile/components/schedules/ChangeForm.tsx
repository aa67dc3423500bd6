import { skipToken } from '@reduxjs/toolkit/query';
import { limits, type Schedule } from '@water/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ChoiceGroup, Loaded, Row, Stepper, Text } from '@/components/ui';
import { useAddresses } from '@/hooks/addresses/useAddresses';
import { useGoBack } from '@/hooks/screen/useGoBack';
import { useChangeScheduleMutation, useQuoteScheduleQuery } from '@/store/api/schedules';
import { useGetSupplierQuery } from '@/store/api/suppliers';
import { productName } from '@/utils/orders';
import { scheduleHref } from '@/utils/schedules';
import { Question, WindowChoice } from './Choices';
import { PricedBasket } from './PricedBasket';

export function ChangeForm({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation();
  const { id, supplierId } = schedule;
  const page = useGetSupplierQuery({ id: supplierId });
  const { addresses = [] } = useAddresses();
  const [change, { isLoading }] = useChangeScheduleMutation();
  const goBack = useGoBack(scheduleHref('customer', id));
  const [window, setWindow] = useState(schedule.window);
  const [addressId, setAddressId] = useState(schedule.addressId);
  const [counts, setCounts] = useState(() =>
    Object.fromEntries(schedule.items.map(({ productId, qty }) => [productId, qty])),
  );
  const items = (page.currentData?.products ?? [])
    .map((product) => ({ productId: product.id, qty: counts[product.id] ?? 0 }))
    .filter(({ qty }) => qty > 0);
  const pricing = useQuoteScheduleQuery(
    items.length > 0 ? { supplierId, addressId, items } : skipToken,
  );
  const total = pricing.error ? undefined : pricing.currentData?.totalPaise;

  const send = async (expectedTotalPaise: number): Promise<void> => {
    if ((await change({ id, addressId, items, window, expectedTotalPaise })).data) goBack();
  };
  return (
    <Loaded query={page}>
      {({ products, deliveryWindows }) => (
        <>
          <Text color="muted">{t('schedules.change.hint')}</Text>
          <Card>
            {products.map((product) => (
              <Row key={product.id}>
                <Text grow>{productName(product)}</Text>
                <Stepper
                  label={productName(product)}
                  value={counts[product.id] ?? 0}
                  min={0}
                  max={limits.quantity}
                  onChange={(qty) => setCounts({ ...counts, [product.id]: qty })}
                />
              </Row>
            ))}
          </Card>
          <WindowChoice offered={deliveryWindows} value={window} onChange={setWindow} />
          <Question title={t('schedules.change.address')}>
            <ChoiceGroup
              label={t('schedules.change.address')}
              options={addresses.map((each) => ({
                value: each.id,
                label: each.label,
                description: each.line,
              }))}
              value={addressId}
              onChange={setAddressId}
            />
          </Question>
          {items.length > 0 && <PricedBasket query={pricing} />}
          <Button
            label={t('schedules.book.send')}
            busy={isLoading}
            disabled={total === undefined}
            onPress={() => total !== undefined && send(total)}
          />
        </>
      )}
    </Loaded>
  );
}
