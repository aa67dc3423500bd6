import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { askReason } from '@/services/feedback/dialogs';
import { toast } from '@/services/feedback/toast';
import { useReportReviewMutation } from '@/store/api/reviews';

const COMMON_REASONS = ['abusive', 'fake', 'personal'] as const;

interface Props {
  reviewId: string;
  author: string;
}

export function ReportButton({ reviewId, author }: Props): ReactElement {
  const { t } = useTranslation();
  const [send, { isLoading, isSuccess }] = useReportReviewMutation();
  const report = async (): Promise<void> => {
    const reason = await askReason({
      title: t('browse.report.title'),
      message: t('browse.report.message'),
      confirmLabel: t('browse.report.send'),
      suggestions: COMMON_REASONS.map((name) => t(`browse.report.reasons.${name}`)),
    });
    if (reason === null) return;
    const { data } = await send({ id: reviewId, reason });
    if (data) toast.success(t('browse.report.thanks'));
  };
  return (
    <Tappable
      aria-label={isSuccess ? undefined : t('browse.report.spoken', { author })}
      disabled={isLoading || isSuccess}
      onPress={() => void report()}
      style={styles.button}
    >
      <Icon name={isSuccess ? 'flag' : 'flag-outline'} size="sm" color="muted" />
      <Text variant="caption" color="muted">
        {t(isSuccess ? 'browse.report.done' : 'browse.report.action')}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
