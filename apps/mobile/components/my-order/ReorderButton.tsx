import type { Order } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useReorder } from '@/hooks/checkout/useReorder';
import { useOnline } from '@/hooks/live/useOnline';
import { useOpenTab } from '@/hooks/screen/useOpenTab';
import { wasTurnedDown } from '@/utils/orders';

interface Props extends Pick<Order, 'id' | 'status'> {
  /** Makes it quiet enough to repeat down a list. */
  onCard?: boolean;
}

/** For a row of buttons. An order that its supplier turned down leads to the others instead. */
export function ReorderButton({ id, status, onCard }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { reorder, busy } = useReorder(id);
  const openHome = useOpenTab('/home');
  const look = { grow: true, compact: onCard, variant: onCard ? 'soft' : 'main' } as const;
  if (wasTurnedDown(status)) {
    return <Button {...look} label={t('checkout.reorder.others')} onPress={openHome} />;
  }
  return (
    <Button
      {...look}
      icon="repeat"
      label={t('checkout.reorder.action')}
      busy={busy}
      disabled={!online}
      onPress={reorder}
    />
  );
}
