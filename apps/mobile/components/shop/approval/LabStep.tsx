import { useStore } from '@tanstack/react-form';
import { indianDay, labReportSchema, toIndianDate, type Shop } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ToggleRow, useAppForm } from '@/components/ui';
import { useShopSave } from '@/hooks/useShopSave';
import { typedDate, typedNumber } from '@/utils/typed-fields';
import { PaperPhoto } from './PaperPhoto';
import { APPROVAL, StepScreen } from './StepScreen';

const rules = labReportSchema.shape;
const schema = labReportSchema.extend({
  testedOn: typedDate(rules.testedOn.refine((day) => day <= indianDay(new Date()))),
  tds: typedNumber(rules.tds),
  ph: typedNumber(rules.ph),
});

export function LabStep({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const report = shop.labReport;
  const [hasReport, setHasReport] = useState(report !== null);
  const [defaultValues] = useState({
    lab: report?.lab ?? '',
    testedOn: toIndianDate(report?.testedOn ?? ''),
    tds: String(report?.tds ?? ''),
    ph: String(report?.ph ?? ''),
  });
  const form = useAppForm({
    defaultValues,
    validators: { onSubmit: schema },
    onSubmit: ({ value }): Promise<void> => save({ labReport: schema.parse(value) }),
  });
  const save = useShopSave(
    useStore(form.store, (state) => !state.isDefaultValue),
    APPROVAL,
  );
  const footer = hasReport ? (
    <form.Submit label={t('common.save')} />
  ) : (
    <Button label={t('common.save')} onPress={() => save({ labReport: null })} />
  );
  return (
    <form.AppForm>
      <StepScreen step="lab" shop={shop} footer={footer}>
        <Card>
          <ToggleRow
            title={t('approval.lab.has')}
            subtitle={t('approval.lab.why')}
            value={hasReport}
            onChange={setHasReport}
          />
        </Card>
        {hasReport && (
          <>
            <Card>
              <form.AppField name="lab">
                {(input) => <input.Text label={t('approval.lab.name')} autoCapitalize="words" />}
              </form.AppField>
              <form.AppField name="testedOn">
                {(input) => (
                  <input.Text
                    label={t('approval.lab.date')}
                    hint={t('approval.lab.dateHint')}
                    invalid={t('approval.lab.dateHint')}
                    keyboardType="numbers-and-punctuation"
                  />
                )}
              </form.AppField>
              <form.AppField name="tds">
                {(input) => (
                  <input.Text
                    label={t('approval.lab.tds')}
                    invalid={t('approval.lab.tdsInvalid')}
                    inputMode="numeric"
                  />
                )}
              </form.AppField>
              <form.AppField name="ph">
                {(input) => (
                  <input.Text
                    label={t('approval.lab.ph')}
                    invalid={t('approval.lab.phInvalid')}
                    inputMode="decimal"
                  />
                )}
              </form.AppField>
            </Card>
            <PaperPhoto kind="lab_report" documents={shop.documents} />
          </>
        )}
      </StepScreen>
    </form.AppForm>
  );
}
