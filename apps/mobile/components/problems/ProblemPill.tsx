import { HOUR, MINUTE, type ProblemSummary } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useNow } from '@/hooks/state/useNow';
import { isTurnOf, standingOf, type Side, type Standing } from '@/utils/problems';

const URGENT = 3 * HOUR;

const TONES: Record<Standing, Tone> = {
  open: 'warning',
  answered: 'info',
  with_admin: 'info',
  accepted: 'success',
  unopposed: 'neutral',
  upheld: 'info',
  dismissed: 'neutral',
};

function TimeToAct({ side, dueAt }: { side: Side; dueAt: string }): ReactElement {
  const { t } = useTranslation();
  const left = Math.max(0, Date.parse(dueAt) - useNow(MINUTE));
  const time =
    left < HOUR
      ? t('problems.minutes', { count: Math.floor(left / MINUTE) })
      : t('problems.hours', { count: Math.floor(left / HOUR) });
  return (
    <Pill
      testID="problem-status"
      icon="timer-outline"
      tone={left < URGENT ? 'danger' : 'warning'}
      label={t(`problems.timeLeft.${side}`, { time })}
    />
  );
}

/** Where a problem stands or, for the side whose turn it is, how long they have. */
export function ProblemPill({
  problem,
  side,
}: {
  problem: ProblemSummary;
  side: Side;
}): ReactElement {
  const { t } = useTranslation();
  if (problem.dueAt && isTurnOf(side, problem))
    return <TimeToAct side={side} dueAt={problem.dueAt} />;
  const standing = standingOf(problem);
  return (
    <Pill
      testID="problem-status"
      icon="flag"
      tone={TONES[standing]}
      label={t(`problems.standing.${standing}`)}
    />
  );
}
