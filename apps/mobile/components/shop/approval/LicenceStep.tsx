import { field, indianDay, toIndianDate, vettedFields, type Shop } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui';
import type { Photo } from '@/services/files/paper-photos';
import { orBlank, typedDate } from '@/utils/typed-fields';
import { PaperPhoto } from './PaperPhoto';
import { StepScreen } from './StepScreen';
import { useStepForm } from './useStepForm';

const schema = vettedFields.pick({ fssaiNumber: true }).extend({
  fssaiExpiresOn: orBlank(
    typedDate(field.calendarDay.refine((day) => day >= indianDay(new Date()))),
  ),
});

export function LicenceStep({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const [photo, setPhoto] = useState<Photo>();
  const form = useStepForm(
    shop,
    schema,
    {
      fssaiNumber: shop.fssaiNumber ?? '',
      fssaiExpiresOn: toIndianDate(shop.fssaiExpiresOn ?? ''),
    },
    photo && { kind: 'licence', upload: photo },
  );
  return (
    <StepScreen step="licence" shop={shop} form={form}>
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
      <PaperPhoto kind="licence" documents={shop.documents} taken={photo} onTake={setPhoto} />
    </StepScreen>
  );
}
