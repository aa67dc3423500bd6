import { type CanHolder, formatPaise, limits, redeemed, worthOf } from '@water/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptiesStepper } from '@/components/orders';
import { Button, FailureNotice, Sheet } from '@/components/ui';
import { toast } from '@/services/feedback/toast';
import { useReturnCansMutation } from '@/store/api/cans-and-cash';

/** For cans brought to the shop with no order. */
export function ReturnCansSheet({
  holder,
  onClose,
}: {
  holder: CanHolder;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [send, { error, isLoading }] = useReturnCansMutation();
  const [entryId] = useState(randomUUID);
  const [cans, setCans] = useState(1);
  const save = async (): Promise<void> => {
    const { data } = await send({ customerId: holder.id, cans, entryId });
    if (!data) return;
    onClose();
    toast.success(t('cans.booked.back', { amount: formatPaise(data.returnedPaise) }));
  };
  return (
    <Sheet open title={holder.name || t('common.roles.customer')} onClose={onClose}>
      <EmptiesStepper
        label={t('cans.holders.broughtBack')}
        value={cans}
        min={1}
        max={Math.min(holder.cansHeld, limits.empties)}
        onChange={setCans}
      />
      <FailureNotice error={error} />
      <Button
        label={t('cans.holders.record', {
          amount: formatPaise(worthOf(redeemed(holder.lots, cans))),
        })}
        busy={isLoading}
        onPress={save}
      />
    </Sheet>
  );
}
