import { paymentMethods, type Order } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup, Column, Text } from '@/components/ui';
import { useAppDispatch } from '@/hooks/state/useStore';
import { paymentChosen } from '@/store/slices/cart';

interface Props {
  acceptsUpi: boolean;
  method: Order['paymentMethod'];
}

const ICONS = { cash: 'cash', upi: 'phone-portrait' } as const;

export function PaymentChoice({ acceptsUpi, method }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (!acceptsUpi) {
    return (
      <Text variant="label" align="center">
        {t('checkout.methods.cashOnly')}
      </Text>
    );
  }
  return (
    <Column gap="none" align="center">
      <ChoiceGroup
        variant="chips"
        label={t('checkout.cart.payment')}
        value={method}
        onChange={(chosen) => dispatch(paymentChosen(chosen))}
        options={paymentMethods.map((value) => ({
          value,
          icon: ICONS[value],
          label: t(`checkout.methods.${value}.name`),
        }))}
      />
      {method === 'upi' && (
        <Text variant="small" align="center">
          {t('checkout.methods.upi.how')}
        </Text>
      )}
    </Column>
  );
}
