import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Notice } from '@/components/ui';
import { space } from '@/constants/theme';
import { askReason } from '@/services/feedback/dialogs';
import { toast } from '@/services/feedback/toast';
import { useReportChatMutation } from '@/store/api/problems';

const COMMON_REASONS = ['abusive', 'code', 'money'] as const;

export function ReportChatButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const [send, { isLoading }] = useReportChatMutation();
  const report = async (): Promise<void> => {
    const reason = await askReason({
      title: t('problems.chat.title'),
      message: t('problems.chat.message'),
      confirmLabel: t('problems.chat.send'),
      suggestions: COMMON_REASONS.map((name) => t(`problems.chat.reasons.${name}`)),
    });
    if (reason !== null && (await send({ id, reason })).data)
      toast.success(t('problems.chat.thanks'));
  };
  return (
    <IconButton
      variant="glass"
      icon="flag-outline"
      label={t('problems.chat.action')}
      disabled={isLoading}
      onPress={report}
    />
  );
}

/** It does not say who opened the chat, since the others may be the reason. */
export function OpenToAdminsNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.above}>
      <Notice icon="eye" message={t('problems.chat.openToAdmins')} />
    </View>
  );
}

const styles = StyleSheet.create({ above: { paddingHorizontal: space.lg, paddingTop: space.sm } });
