import { useStore } from '@tanstack/react-form';
import { field, indianDay, toIndianDate, vettedFields, type Shop } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, useAppForm } from '@/components/ui';
import { useShopSave } from '@/hooks/useShopSave';
import { orBlank, typedDate } from '@/utils/typed-fields';
import { PaperPhoto } from './PaperPhoto';
import { APPROVAL, StepScreen } from './StepScreen';

const schema = vettedFields.pick({ fssaiNumber: true }).extend({
  fssaiExpiresOn: orBlank(
    typedDate(field.calendarDay.refine((day) => day >= indianDay(new Date()))),
  ),
});

export function LicenceStep({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const [defaultValues] = useState({
    fssaiNumber: shop.fssaiNumber ?? '',
    fssaiExpiresOn: toIndianDate(shop.fssaiExpiresOn ?? ''),
  });
  const form = useAppForm({
    defaultValues,
    validators: { onSubmit: schema },
    onSubmit: ({ value }): Promise<void> => save(schema.parse(value)),
  });
  const save = useShopSave(
    useStore(form.store, (state) => !state.isDefaultValue),
    APPROVAL,
  );
  return (
    <form.AppForm>
      <StepScreen step="licence" shop={shop} footer={<form.Submit label={t('common.save')} />}>
        <Card>
          <form.AppField name="fssaiNumber">
            {(input) => (
              <input.Text
                label={t('approval.facts.fssaiNumber')}
                hint={t('approval.licence.numberHint')}
                invalid={t('approval.licence.numberInvalid')}
                inputMode="numeric"
              />
            )}
          </form.AppField>
          <form.AppField name="fssaiExpiresOn">
            {(input) => (
              <input.Text
                label={t('approval.facts.fssaiExpiresOn')}
                hint={t('approval.licence.expiryHint')}
                invalid={t('approval.licence.expiryInvalid')}
                keyboardType="numbers-and-punctuation"
              />
            )}
          </form.AppField>
        </Card>
        <PaperPhoto kind="licence" documents={shop.documents} />
      </StepScreen>
    </form.AppForm>
  );
}
