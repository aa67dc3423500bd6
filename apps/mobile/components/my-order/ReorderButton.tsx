import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useOnline } from '@/hooks/live/useOnline';
import { useReorder } from '@/hooks/checkout/useReorder';

/** For a row of buttons. `onCard` makes it quiet enough to repeat down a list. */
export function ReorderButton({ id, onCard }: { id: string; onCard?: boolean }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { reorder, busy } = useReorder(id);
  return (
    <Button
      grow
      compact={onCard}
      variant={onCard ? 'soft' : 'main'}
      icon="repeat"
      label={t('checkout.reorder.action')}
      busy={busy}
      disabled={!online}
      onPress={reorder}
    />
  );
}
