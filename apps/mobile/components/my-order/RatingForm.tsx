import { useStore } from '@tanstack/react-form';
import { limits, mayReportProblem, MINUTE, ratingInput, type Order } from '@water/core';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import {
  Button,
  Card,
  Notice,
  Screen,
  StarPicker,
  Stars,
  SummaryCard,
  Text,
  useAppForm,
} from '@/components/ui';
import { useGoBack } from '@/hooks/screen/useGoBack';
import { useLeaveGuard } from '@/hooks/screen/useLeaveGuard';
import { useNow } from '@/hooks/state/useNow';
import { useOnline } from '@/hooks/live/useOnline';
import { confirm } from '@/services/feedback/dialogs';
import { toast } from '@/services/feedback/toast';
import { useRateOrderMutation } from '@/store/api/my-orders';
import { formatDate } from '@/utils/dates';
import { describeItems } from '@/utils/orders';
import { isPoorRating, problemHref } from '@/utils/problems';
import { DidWaterCome } from './DidWaterCome';
import { ReplyToMe } from './ReplyToMe';

export function RatingForm({
  order,
  header,
}: {
  order: Order;
  header: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const { id, rating } = order;
  const online = useOnline();
  const goBack = useGoBack(`/order/${id}`);
  const [rateOrder] = useRateOrderMutation();
  const now = useNow(MINUTE);
  const closed = rating !== null && now > Date.parse(rating.editableUntil);

  const offerReport = (): Promise<boolean> =>
    confirm({
      title: t('problems.report.offerTitle'),
      message: t('problems.report.offerMessage'),
      confirmLabel: t('problems.report.title'),
      cancelLabel: t('common.notNow'),
    });

  const [savedStars, savedText] = [rating?.stars ?? 0, rating?.text ?? ''];
  const form = useAppForm({
    defaultValues: { stars: savedStars, text: savedText } as z.input<typeof ratingInput>,
    validators: { onSubmit: ratingInput },
    async onSubmit({ value }) {
      if (!(await rateOrder({ id, ...value })).data) return;
      allowLeaving();
      const turnedPoor = isPoorRating(value.stars) && !(rating && isPoorRating(rating.stars));
      if (!turnedPoor || !mayReportProblem(order, now)) toast.success(t('checkout.rate.thanks'));
      else if (await offerReport()) return router.replace(problemHref('customer', id));
      goBack();
    },
  });
  const allowLeaving = useLeaveGuard(
    useStore(form.store, ({ values }) => values.text !== savedText || values.stars !== savedStars),
  );
  // Another device may rate meanwhile: its answers fill the fields that were not touched on this one.
  const touched = useRef({ stars: false, text: false });
  useEffect(() => {
    if (!touched.current.stars) form.setFieldValue('stars', savedStars);
    if (!touched.current.text) form.setFieldValue('text', savedText);
  }, [form, savedStars, savedText]);
  const stars = useStore(form.store, ({ values }) => values.stars);

  const footer = !closed && (
    <form.AppForm>
      <form.Submit
        label={t(rating ? 'common.save' : 'checkout.rate.send')}
        disabled={!online || stars === 0}
      />
      {!rating && <Button compact variant="plain" label={t('common.notNow')} onPress={goBack} />}
    </form.AppForm>
  );

  return (
    <Screen header={header} footer={footer}>
      <DidWaterCome order={order} />
      <SummaryCard
        icon="checkmark-done"
        title={t('checkout.order.headline.delivered')}
        subtitle={describeItems(order.items)}
      />
      {rating && rating.moderation !== 'visible' && (
        <Notice tone="warning" message={t(`checkout.rate.moderated.${rating.moderation}`)} />
      )}
      {closed ? (
        <Card>
          <Stars value={rating.stars} size="lg" />
          {savedText ? <Text>{savedText}</Text> : null}
          <Notice message={t('refusals.causes.rating_closed')} />
        </Card>
      ) : (
        <Card>
          <Text variant="heading" align="center">
            {t('checkout.rate.question', { supplier: order.supplierName })}
          </Text>
          <StarPicker
            label={t('checkout.rate.yours')}
            value={stars}
            onChange={(chosen) => {
              touched.current.stars = true;
              form.setFieldValue('stars', chosen);
            }}
          />
          <form.AppField name="text">
            {(field) => (
              <field.Text
                multiline
                onChange={() => (touched.current.text = true)}
                label={t('checkout.rate.review')}
                hint={t('checkout.rate.reviewHint', { limit: limits.review })}
              />
            )}
          </form.AppField>
          <Text variant="small" color="muted">
            {rating
              ? t('checkout.rate.editableUntil', { date: formatDate(rating.editableUntil) })
              : t('checkout.rate.editable')}
          </Text>
        </Card>
      )}
      {rating && <ReplyToMe orderId={id} />}
    </Screen>
  );
}
