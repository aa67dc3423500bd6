import { formatPaise } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { useObservable } from '@/hooks/state/useObservable';
import { useToday } from '@/hooks/state/useToday';
import { holds, outbox } from '@/services/outbox/outbox';
import { useGetMyDayQuery } from '@/store/api/cans-and-cash';

/** The driver's line of the supplier's day sheet, for a blue header. */
export function TodaysFigures(): ReactElement | null {
  const { t } = useTranslation();
  const line = useGetMyDayQuery({ day: useToday() }).currentData;
  const waiting = useObservable(outbox);
  if (!line || (line.delivered === 0 && line.holdingPaise === 0)) return null;
  const { delivered, emptiesBack, holdingPaise } = line;
  return (
    <Text variant="label" color="onBrand" testID="todays-figures">
      {t('cans.today', { delivered, emptiesBack, amount: formatPaise(holdingPaise) })}
      {(holds(waiting, 'cash') || holds(waiting, 'code')) && ` · ${t('cans.notYetCounted')}`}
    </Text>
  );
}
