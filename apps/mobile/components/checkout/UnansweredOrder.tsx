import { formatPaise } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useOnline } from '@/hooks/live/useOnline';
import type { Placing } from '@/hooks/checkout/usePlaceOrder';
import { useAppDispatch } from '@/hooks/state/useStore';
import { confirm } from '@/services/feedback/dialogs';
import { cartEmptied, type Placement } from '@/store/slices/cart';

interface Props {
  header: ReactElement;
  placement: Placement;
  placing: Placing;
}

/** Stands in for the cart, since an edited order would be a second one. */
export function UnansweredOrder({ header, placement, placing }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const giveUp = async (): Promise<void> => {
    const sure = await confirm({
      title: t('checkout.unanswered.giveUpTitle'),
      message: t('checkout.unanswered.giveUpMessage'),
      confirmLabel: t('checkout.otherSupplier.clear'),
      destructive: true,
    });
    if (sure) dispatch(cartEmptied());
  };
  const footer = (
    <Button
      label={t('checkout.unanswered.resend')}
      busy={placing.sending !== null}
      disabled={!online}
      onPress={() => placing.resend(placement)}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <EmptyState
        icon="hourglass"
        tone="warning"
        title={t('checkout.unanswered.title')}
        message={t('checkout.unanswered.message', {
          total: formatPaise(placement.expectedTotalPaise),
        })}
      >
        <Button variant="plain" label={t('checkout.otherSupplier.clear')} onPress={giveUp} />
      </EmptyState>
    </Screen>
  );
}
