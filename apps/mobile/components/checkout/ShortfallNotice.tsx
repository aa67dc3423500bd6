import { formatPaise } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { useAddresses } from '@/hooks/addresses/useAddresses';
import type { Doorstep } from '@/hooks/addresses/useDoorstep';
import type { Cart } from '@/store/slices/cart';
import { productName } from '@/utils/orders';

type Props = Cart['shortfall'] & { doorstep: Doorstep | undefined };

/** Every way in which a reorder is not the order that it repeats. */
export function ShortfallNotice(props: Props): ReactElement | null {
  const { skipped, reduced, repriced, kept, previousAddressId, doorstep } = props;
  const { t } = useTranslation();
  const { addresses, choose } = useAddresses();
  const before = addresses?.find(
    ({ id }) => id === previousAddressId && id !== doorstep?.address?.id,
  );
  const notes = [
    ...repriced.map((line) =>
      t('checkout.reorder.repriced', {
        item: productName(line),
        from: formatPaise(line.previousUnitPricePaise),
        to: formatPaise(line.unitPricePaise),
      }),
    ),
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
    ...kept.map((line) => t('checkout.reorder.kept', { item: productName(line), qty: line.qty })),
    ...(before ? [t('checkout.reorder.wentTo', { label: before.label })] : []),
  ];
  if (notes.length === 0) return null;
  return (
    <Notice
      tone="warning"
      testID="shortfall"
      title={t('checkout.reorder.changed')}
      message={notes.join('\n')}
    >
      {before && (
        <Button
          compact
          variant="outline"
          label={t('checkout.reorder.deliverThere', { label: before.label })}
          onPress={() => choose(before.id)}
        />
      )}
    </Notice>
  );
}
