import { formatPaise } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useOnline } from '@/hooks/live/useOnline';
import type { Placing } from '@/hooks/checkout/usePlaceOrder';
import { useDoubtfulOrder } from '@/hooks/checkout/useUnansweredOrder';
import { useAppDispatch } from '@/hooks/state/useStore';
import { placementWithdrawn, type Placement } from '@/store/slices/cart';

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
  const notPlaced = useDoubtfulOrder() === null;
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
        message={t(notPlaced ? 'checkout.unanswered.notPlaced' : 'checkout.unanswered.message', {
          total: formatPaise(placement.expectedTotalPaise),
        })}
      >
        {notPlaced && (
          <Button
            variant="plain"
            label={t('checkout.unanswered.change')}
            onPress={() => dispatch(placementWithdrawn())}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
