import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Loaded, Section, Timeline } from '@/components/ui';
import { useListShopHistoryQuery } from '@/store/api/shop';
import { formatWhen } from '@/utils/dates';
import { describeReason } from '@/utils/reasons';

const LOOKS = {
  created: { icon: 'add' },
  submitted: { icon: 'paper-plane' },
  approved: { icon: 'checkmark' },
  rejected: { icon: 'close', stopped: true },
  suspended: { icon: 'ban', stopped: true },
  owner_erased: { icon: 'person-remove', stopped: true },
  handed_over: { icon: 'swap-horizontal' },
  licence_checked: { icon: 'shield-checkmark' },
  reinstated: { icon: 'refresh' },
  changes_requested: { icon: 'create' },
  changes_approved: { icon: 'checkmark' },
  changes_withdrawn: { icon: 'arrow-undo' },
  changes_rejected: { icon: 'close', stopped: true },
} as const;

export function History(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('approval.history')}>
      <Loaded query={useListShopHistoryQuery()}>
        {(events) => (
          <Card>
            <Timeline
              testID="approval-history"
              steps={events.map(({ kind, at, actorName, reason }) => ({
                ...LOOKS[kind],
                reached: true,
                title: t(`approval.events.${kind}`),
                when: [formatWhen(at), actorName].filter(Boolean).join(' · '),
                note: reason && describeReason(reason),
              }))}
            />
          </Card>
        )}
      </Loaded>
    </Section>
  );
}
