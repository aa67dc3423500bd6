import { useStore } from '@tanstack/react-form';
import {
  formatPaise,
  limits,
  parseRupees,
  shopSettings,
  type Hours,
  type Shop,
  type Span,
} from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Card,
  Notice,
  Row,
  Screen,
  Section,
  StackHeader,
  Stepper,
  Text,
  useAppForm,
} from '@/components/ui';
import { useShopSave } from '@/hooks/shop/useShopSave';
import { orBlank, rupeesText, typed, typedRupees } from '@/utils/typed-fields';
import { HoursEditor } from './HoursEditor';
import { WindowsEditor } from './WindowsEditor';

const rules = shopSettings.shape;
const schema = z.object({
  floorRatePaise: typedRupees(rules.floorRatePaise),
  freeFloors: z.number(),
  hours: z.custom<Hours>(),
  canDepositPaise: typed((text) => (text.trim() ? parseRupees(text) : 0), rules.canDepositPaise),
  deliveryWindows: z.custom<Span[]>(),
  emptiesTerms: orBlank(rules.emptiesTerms.unwrap()),
});

const EXAMPLE_CLIMB = 2;

function FloorExample({
  rate,
  freeFloors,
}: {
  rate: string;
  freeFloors: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const paise = parseRupees(rate);
  if (paise === null) return null;
  const floor = Math.min(freeFloors + EXAMPLE_CLIMB, limits.floor);
  return (
    <Notice
      message={t('business.settings.example', {
        floor,
        amount: formatPaise((floor - freeFloors) * paise),
      })}
    />
  );
}

export function SettingsForm({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const [defaultValues] = useState({
    floorRatePaise: rupeesText(shop.floorRatePaise),
    freeFloors: shop.freeFloors,
    hours: shop.hours,
    deliveryWindows: shop.deliveryWindows,
    emptiesTerms: shop.emptiesTerms ?? '',
    canDepositPaise: shop.canDepositPaise ? rupeesText(shop.canDepositPaise) : '',
  });
  const form = useAppForm({
    defaultValues,
    validators: { onSubmit: schema },
    onSubmit: ({ value }): Promise<void> => save(schema.parse(value)),
  });
  const save = useShopSave(
    shop,
    useStore(form.store, (state) => !state.isDefaultValue),
    '/shop/business',
  );
  const rate = useStore(form.store, ({ values }) => values.floorRatePaise);
  return (
    <form.AppForm>
      <Screen
        header={<StackHeader title={t('business.settings.title')} backTo="/shop/business" />}
        footer={<form.Submit label={t('common.save')} />}
      >
        <Section title={t('orders.floorCharge')}>
          <Card>
            <form.AppField name="floorRatePaise">
              {(input) => (
                <input.Text
                  label={t('business.settings.rate')}
                  invalid={t('business.settings.rateInvalid', {
                    most: formatPaise(limits.floorRatePaise),
                  })}
                  prefix="₹"
                  inputMode="decimal"
                />
              )}
            </form.AppField>
            <form.AppField name="freeFloors">
              {({ state, handleChange }) => (
                <>
                  <Row>
                    <Text variant="strong" grow>
                      {t('business.settings.free')}
                    </Text>
                    <Stepper
                      label={t('business.settings.free')}
                      value={state.value}
                      min={0}
                      max={limits.floor}
                      onChange={handleChange}
                    />
                  </Row>
                  <FloorExample rate={rate} freeFloors={state.value} />
                </>
              )}
            </form.AppField>
          </Card>
        </Section>
        <Section title={t('business.hours.title')}>
          <form.AppField name="hours">
            {({ state, handleChange }) => (
              <HoursEditor hours={state.value} onChange={handleChange} />
            )}
          </form.AppField>
        </Section>
        <Section title={t('schedules.windows.title')}>
          <form.AppField name="deliveryWindows">
            {({ state, handleChange }) => (
              <WindowsEditor windows={state.value} onChange={handleChange} />
            )}
          </form.AppField>
        </Section>
        <Section title={t('business.settings.empties')}>
          <Card>
            <form.AppField name="canDepositPaise">
              {(input) => (
                <input.Text
                  label={t('cans.deposit')}
                  hint={t('cans.depositHint')}
                  invalid={t('business.settings.rateInvalid', {
                    most: formatPaise(limits.canDepositPaise),
                  })}
                  prefix="₹"
                  inputMode="decimal"
                />
              )}
            </form.AppField>
            <form.AppField name="emptiesTerms">
              {(input) => (
                <input.Text
                  multiline
                  label={t('business.settings.terms')}
                  hint={t('business.settings.termsHint')}
                />
              )}
            </form.AppField>
          </Card>
        </Section>
      </Screen>
    </form.AppForm>
  );
}
