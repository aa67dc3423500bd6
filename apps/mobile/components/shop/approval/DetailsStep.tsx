import { field, formatPhone, shopSettings, type Shop } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui';
import { orBlank } from '@/utils/typed-fields';
import { StepScreen } from './StepScreen';
import { useStepForm } from './useStepForm';

const schema = shopSettings
  .pick({ addressLine: true, carePhone: true })
  .extend({ name: field.name, upiId: orBlank(field.upiId) });

export function DetailsStep({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const form = useStepForm(shop, schema, {
    name: shop.name,
    addressLine: shop.addressLine ?? '',
    carePhone: formatPhone(shop.carePhone ?? ''),
    upiId: shop.upiId ?? '',
  });
  return (
    <StepScreen step="details" shop={shop} form={form}>
      <Card>
        <form.AppField name="name">
          {(input) => <input.Text label={t('approval.facts.name')} autoCapitalize="words" />}
        </form.AppField>
        <form.AppField name="addressLine">
          {(input) => (
            <input.Text
              multiline
              label={t('approval.details.address')}
              hint={t('approval.details.addressHint')}
              autoComplete="street-address"
            />
          )}
        </form.AppField>
        <form.AppField name="carePhone">
          {(input) => (
            <input.Text
              label={t('approval.details.phone')}
              hint={t('approval.details.phoneHint')}
              invalid={t('approval.details.phoneHint')}
              inputMode="tel"
            />
          )}
        </form.AppField>
        <form.AppField name="upiId">
          {(input) => (
            <input.Text
              label={t('approval.facts.upiId')}
              hint={t('approval.details.upiHint')}
              invalid={t('approval.details.upiInvalid')}
              inputMode="email"
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
        </form.AppField>
      </Card>
    </StepScreen>
  );
}
