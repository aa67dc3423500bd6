import { DAY, HOUR, MINUTE, type ProblemSummary } from '@water/core';
import { t } from 'i18next';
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

/** Rounded down, so that nobody is promised time that they lack. */
function describeSpan(span: number): string {
  if (span < HOUR) return t('problems.minutes', { count: Math.floor(span / MINUTE) });
  if (span < 2 * DAY) return t('problems.hours', { count: Math.floor(span / HOUR) });
  return t('problems.days', { days: Math.floor(span / DAY) });
}

function TimeToAct({ side, dueAt }: { side: Side; dueAt: string }): ReactElement {
  const { t } = useTranslation();
  const left = Math.max(0, Date.parse(dueAt) - useNow(MINUTE));
  return (
    <Pill
      testID="problem-status"
      icon="timer-outline"
      tone={left < URGENT ? 'danger' : 'warning'}
      label={t(`problems.timeLeft.${side}`, { time: describeSpan(left) })}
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
