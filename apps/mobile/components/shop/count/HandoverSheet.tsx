import { api, type DriverDay, formatPaise } from '@water/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FailureNotice, Sheet, useAppForm } from '@/components/ui';
import { haptics } from '@/services/feedback/haptics';
import { useRecordHandoverMutation } from '@/store/api/cans-and-cash';
import { rupeesText, typedRupees } from '@/utils/typed-fields';

const schema = z.object({ amountPaise: typedRupees(api.recordHandover.body.shape.amountPaise) });

export function HandoverSheet({
  line,
  onClose,
}: {
  line: DriverDay;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [record, { error }] = useRecordHandoverMutation();
  // One id for as long as the sheet is open, so that a retry after a lost reply adds nothing.
  const [entryId] = useState(randomUUID);
  const form = useAppForm({
    defaultValues: { amountPaise: rupeesText(line.holdingPaise) },
    validators: { onSubmit: schema },
    async onSubmit({ value }): Promise<void> {
      if ((await record({ driverId: line.driverId, entryId, ...schema.parse(value) })).error)
        return;
      haptics.success();
      onClose();
    },
  });
  return (
    <Sheet open title={t('cans.sheet.from', { name: line.driverName })} onClose={onClose}>
      <form.AppForm>
        <form.AppField name="amountPaise">
          {(input) => (
            <input.Text
              label={t('cans.sheet.amount')}
              hint={t('cans.sheet.amountHint', { amount: formatPaise(line.holdingPaise) })}
              invalid={t('cans.sheet.amountInvalid')}
              prefix="₹"
              inputMode="decimal"
            />
          )}
        </form.AppField>
        <FailureNotice error={error} />
        <form.Submit label={t('common.save')} />
      </form.AppForm>
    </Sheet>
  );
}
