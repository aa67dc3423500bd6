import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import type { Cart } from '@/store/slices/cart';
import { productName } from '@/utils/orders';

export function ShortfallNotice({ reduced, skipped }: Cart['shortfall']): ReactElement | null {
  const { t } = useTranslation();
  const notes = [
    ...skipped.map((line) =>
      t(`checkout.reorder.skipped.${line.reason}`, { item: productName(line) }),
    ),
    ...reduced.map((line) =>
      t('checkout.reorder.reduced', {
        item: productName(line),
        from: line.previousQty,
        to: line.qty,
      }),
    ),
  ];
  if (notes.length === 0) return null;
  return (
    <Notice
      tone="warning"
      testID="shortfall"
      title={t('checkout.reorder.changed')}
      message={notes.join('\n')}
    />
  );
}
