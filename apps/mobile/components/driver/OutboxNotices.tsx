import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { useObservable } from '@/hooks/state/useObservable';
import { describeNotice, dismissNotice, outboxNotices } from '@/services/outbox/notices';

/** What became of a Start or of cash that did not go as planned. Each stays until it is dismissed. */
export function OutboxNotices(): ReactElement[] {
  const { t } = useTranslation();
  return useObservable(outboxNotices).map((notice) => (
    <Notice
      key={notice.id}
      tone={notice.outcome === 'cashWithYou' ? 'warning' : 'danger'}
      title={describeNotice(notice)}
      testID="outbox-notice"
    >
      <Button
        compact
        variant="outline"
        label={t('live.code.dismiss')}
        onPress={() => dismissNotice(notice.id)}
      />
    </Notice>
  ));
}
