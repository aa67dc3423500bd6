import { useStore } from '@tanstack/react-form';
import { field, indianDay, labLimits, labReportSchema, toIndianDate, type Shop } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '@/components/ui';
import type { Photo } from '@/services/files/paper-photos';
import { typedDate, typedNumber } from '@/utils/typed-fields';
import { PaperPhoto } from './PaperPhoto';
import { StepScreen } from './StepScreen';
import { useStepForm } from './useStepForm';

const rules = labReportSchema.shape;
const typedReport = labReportSchema.extend({
  brand: field.name,
  testedOn: typedDate(rules.testedOn.refine((day) => day <= indianDay(new Date()))),
  tds: typedNumber(rules.tds),
  ph: typedNumber(rules.ph),
});
const typed = z.object({
  hasReport: z.boolean(),
  lab: z.string(),
  brand: z.string(),
  testedOn: z.string(),
  tds: z.string(),
  ph: z.string(),
});
/** With the switch off, whatever is in the hidden fields is dropped unchecked. */
const schema = typed
  .transform(({ hasReport, ...report }): z.input<typeof typedReport> | null =>
    hasReport ? report : null,
  )
  .pipe(typedReport.nullable())
  .transform((labReport) => ({ labReport }));

export function LabStep({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const report = shop.labReport;
  const [photo, setPhoto] = useState<Photo>();
  const form = useStepForm(
    shop,
    schema,
    {
      hasReport: report !== null,
      lab: report?.lab ?? '',
      brand: report?.brand ?? '',
      testedOn: toIndianDate(report?.testedOn ?? ''),
      tds: String(report?.tds ?? ''),
      ph: String(report?.ph ?? ''),
    },
    photo && { kind: 'lab_report', upload: photo },
  );
  const hasReport = useStore(form.store, ({ values }) => values.hasReport);
  return (
    <StepScreen step="lab" shop={shop} form={form}>
      <Card>
        <form.AppField name="hasReport" listeners={{ onChange: () => setPhoto(undefined) }}>
          {(input) => (
            <input.Toggle title={t('approval.lab.has')} subtitle={t('approval.lab.why')} />
          )}
        </form.AppField>
      </Card>
      {hasReport && (
        <>
          <Card>
            <form.AppField name="lab">
              {(input) => <input.Text label={t('approval.lab.name')} autoCapitalize="words" />}
            </form.AppField>
            <form.AppField name="brand">
              {(input) => <input.Text label={t('trust.lab.brand')} autoCapitalize="words" />}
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
                  hint={t('trust.lab.tdsHint', labLimits)}
                  invalid={t('approval.lab.tdsInvalid')}
                  inputMode="numeric"
                />
              )}
            </form.AppField>
            <form.AppField name="ph">
              {(input) => (
                <input.Text
                  label={t('approval.lab.ph')}
                  hint={t('trust.lab.phHint', labLimits)}
                  invalid={t('approval.lab.phInvalid')}
                  inputMode="decimal"
                />
              )}
            </form.AppField>
          </Card>
          <PaperPhoto
            kind="lab_report"
            documents={shop.documents}
            taken={photo}
            onTake={setPhoto}
          />
        </>
      )}
    </StepScreen>
  );
}
