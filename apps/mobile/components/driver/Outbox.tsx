import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { useUser } from '@/hooks/account/useUser';
import { useOutbox } from '@/hooks/driving/useOutbox';
import { useObservable } from '@/hooks/state/useObservable';
import { confirm } from '@/services/feedback/dialogs';
import {
  codeAnswers,
  describeNotice,
  dismissNotice,
  markAnswerSeen,
  outboxNotices,
} from '@/services/outbox/notices';
import { outbox } from '@/services/outbox/outbox';
import { describeAnswer } from '@/utils/code-entry';

/** A former driver has no task list to hold their notices. They return at each start until dismissed. */
function LastNotices(): ReactElement | null {
  const { t } = useTranslation();
  const notices = useObservable(outboxNotices);
  const answers = useObservable(codeAnswers).filter(({ seen }) => !seen);
  const allSent = useObservable(outbox).length === 0;
  const lines = [...notices.map(describeNotice), ...answers.map(describeAnswer)];
  const message = allSent ? lines.join('\n\n') : '';

  const tell = useLatestCallback(async () => {
    const title = t('live.outbox.lastTitle');
    if (!(await confirm({ title, message, confirmLabel: t('live.code.dismiss') }))) return;
    await Promise.all([
      ...notices.map(({ id }) => dismissNotice(id)),
      ...answers.map(({ orderId }) => markAnswerSeen(orderId)),
    ]);
  });
  const hasNews = message !== '';
  useEffect(() => void (hasNews && tell()), [hasNews, tell]);
  return null;
}

export function Outbox(): ReactElement | null {
  useOutbox();
  return useUser().role === 'driver' ? null : <LastNotices />;
}
