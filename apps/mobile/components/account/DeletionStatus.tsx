import { type Deletion, MINUTE } from '@water/core';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  IconButton,
  Row,
  Screen,
  StackHeader,
  SummaryCard,
  Text,
} from '@/components/ui';
import { useGoBack } from '@/hooks/screen/useGoBack';
import { useNow } from '@/hooks/state/useNow';
import { useOnline } from '@/hooks/live/useOnline';
import { openPublicPage } from '@/services/account/public-pages';
import { toast } from '@/services/feedback/toast';
import { useWithdrawDeletionMutation } from '@/store/api/deletion';
import { formatDate } from '@/utils/dates';
import { DeletionPreview } from './DeletionPreview';
import { DeletionTimeline } from './DeletionTimeline';

/** A pending request: its receipt, its dates, and the way back. */
export function DeletionStatus({ request }: { request: Deletion }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const goBack = useGoBack();
  const now = new Date(useNow(MINUTE));
  const [withdraw, { isLoading }] = useWithdrawDeletionMutation();
  const { receipt, dueAt, deadlineAt } = request;

  const copy = async (): Promise<void> => {
    if (await setStringAsync(receipt)) toast.success(t('account.deletion.copied'));
  };
  const keepAccount = async (): Promise<void> => {
    if ((await withdraw()).error) return;
    toast.success(t('account.deletion.withdrawn'));
    goBack();
  };
  const subtitle =
    new Date(dueAt) > now
      ? t('account.deletion.from', { date: formatDate(dueAt) })
      : t('account.deletion.waiting', { date: formatDate(deadlineAt) });

  return (
    <Screen
      header={<StackHeader title={t('account.deletion.statusTitle')} />}
      footer={
        <Button
          label={t('account.deletion.withdraw')}
          busy={isLoading}
          disabled={!online}
          onPress={keepAccount}
        />
      }
    >
      <SummaryCard icon="hourglass" title={t('account.deletion.scheduled')} subtitle={subtitle}>
        <Row>
          <Column gap="none" grow>
            <Text variant="caption" color="onBrandMuted">
              {t('account.deletion.receipt')}
            </Text>
            <Text selectable variant="price" color="onBrand" testID="receipt">
              {receipt}
            </Text>
          </Column>
          <IconButton
            icon="copy"
            variant="glass"
            label={t('account.deletion.copy')}
            onPress={copy}
          />
        </Row>
        <Text variant="small" color="onBrandMuted">
          {t('account.deletion.receiptHint')}
        </Text>
      </SummaryCard>
      <Button
        compact
        variant="soft"
        icon="open-outline"
        label={t('account.deletion.checkOnWeb')}
        onPress={() => openPublicPage('receipt', { receipt })}
      />
      <DeletionTimeline request={request} />
      <DeletionPreview />
    </Screen>
  );
}
