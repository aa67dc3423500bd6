import { type Deletion, type PendingStep, pendingSteps } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, type IconName, Section, Timeline } from '@/components/ui';
import { formatDate } from '@/utils/dates';

const ICONS: Record<PendingStep, IconName> = {
  requested: 'paper-plane',
  due: 'trash',
  deadline: 'alarm',
  backups: 'shield-checkmark',
};

export function DeletionTimeline({ request }: { request: Deletion }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('account.deletion.whenTitle')}>
      <Card>
        <Timeline
          steps={pendingSteps(request).map(({ step, at, done }) => ({
            icon: ICONS[step],
            title: t(`account.deletion.steps.${step}`),
            when: formatDate(at),
            reached: done,
          }))}
        />
      </Card>
    </Section>
  );
}
