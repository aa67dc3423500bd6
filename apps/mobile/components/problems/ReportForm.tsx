import { useStore } from '@tanstack/react-form';
import { limits, problemInput, problemKinds, type Order, type ProblemKind } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceGroup, Notice, Screen, Text, useAppForm } from '@/components/ui';
import { useOnline } from '@/hooks/live/useOnline';
import { useLeaveGuard } from '@/hooks/screen/useLeaveGuard';
import { useReportProblemMutation } from '@/store/api/problems';
import { isPoorRating } from '@/utils/problems';
import { PhotoCard, type PhotoDraft } from './PhotoCard';

interface Props {
  order: Order;
  /** Chosen already, where the customer came from a question about it. */
  kind?: ProblemKind;
  draft: PhotoDraft;
  header: ReactElement;
}

export function ReportForm({ order, kind, draft, header }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [report] = useReportProblemMutation();
  const { id, rating } = order;
  // Whoever has just written a poor review need not say it all again.
  const [reviewed] = useState((rating && isPoorRating(rating.stars) && rating.text) || '');
  const form = useAppForm({
    defaultValues: { kind: kind as ProblemKind, text: reviewed },
    validators: { onSubmit: problemInput },
    async onSubmit({ value }) {
      if ((await report({ id, ...value })).data) await draft.send();
    },
  });
  const values = useStore(form.store, (state) => state.values);
  useLeaveGuard(values.text !== reviewed || draft.photo !== undefined);

  const footer = (
    <form.AppForm>
      <form.Submit
        label={t('problems.report.send')}
        disabled={!online || !values.kind || !values.text}
      />
    </form.AppForm>
  );
  return (
    <Screen header={header} footer={footer}>
      <Card>
        <Text variant="heading">{t('problems.report.what')}</Text>
        <ChoiceGroup<ProblemKind>
          variant="chips"
          label={t('problems.report.what')}
          options={problemKinds.map((value) => ({ value, label: t(`problems.kinds.${value}`) }))}
          value={values.kind}
          onChange={(chosen) => form.setFieldValue('kind', chosen)}
        />
        {(values.kind === 'seal' || values.kind === 'taste') && (
          <Notice tone="warning" message={t('problems.report.doNotDrink')} />
        )}
        <form.AppField name="text">
          {(field) => (
            <field.Text
              multiline
              label={t('problems.report.words')}
              hint={t('problems.wordsHint', { limit: limits.review })}
            />
          )}
        </form.AppField>
      </Card>
      <PhotoCard draft={draft} />
      <Text variant="small" color="muted">
        {t('problems.report.whatFollows')}
      </Text>
    </Screen>
  );
}
