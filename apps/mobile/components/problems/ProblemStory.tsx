import { api, buildRequest, formatPaise, type Problem } from '@water/core';
import { t } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoFrame } from '@/components/photos/PhotoFrame';
import { PrivateImage } from '@/components/photos/PrivateImage';
import { Card, SummaryCard, Timeline } from '@/components/ui';
import { formatWhen } from '@/utils/dates';
import { isTurnOf, standingOf, type Side } from '@/utils/problems';
import { describeReason } from '@/utils/reasons';
import { ProblemPill } from './ProblemPill';

type Step = ComponentProps<typeof Timeline>['steps'][number];
type Happening = [at: string | null, icon: Step['icon'], title: string, note: string | null];

function stepsOf(problem: Problem): Step[] {
  const { answerRefundPaise, escalation, outcome, refundPaise } = problem;
  const happenings: Happening[] = [
    [problem.reportedAt, 'flag', t('problems.steps.reported'), problem.text],
    [
      problem.answeredAt,
      'storefront',
      answerRefundPaise > 0
        ? t('problems.steps.answeredWithRefund', { amount: formatPaise(answerRefundPaise) })
        : t('problems.steps.answered'),
      problem.answer,
    ],
  ];
  if (escalation) {
    const title = t(`problems.steps.escalated.${escalation}`);
    happenings.push([problem.escalatedAt, 'shield', title, problem.objection]);
  }
  if (outcome) {
    const title =
      outcome === 'upheld' && refundPaise > 0
        ? t('problems.steps.upheldWithRefund', { amount: formatPaise(refundPaise) })
        : t(`problems.steps.closed.${outcome}`);
    happenings.push([problem.closedAt, 'checkmark', title, problem.reason]);
  }
  return happenings
    .flatMap(([at, icon, title, note]) => (at ? [{ at, icon, title, note }] : []))
    .sort((one, other) => one.at.localeCompare(other.at))
    .map(({ at, note, ...step }) => ({
      ...step,
      when: formatWhen(at),
      note: note && describeReason(note),
      reached: true,
    }));
}

interface Props {
  problem: Problem;
  side: Side;
}

/** What the problem is, where it stands, and what that means for this side. */
export function ProblemHeadline({ problem, side }: Props): ReactElement {
  const { t } = useTranslation();
  const standing = standingOf(problem);
  const when = problem.dueAt && formatWhen(problem.dueAt);
  return (
    <SummaryCard
      icon="flag"
      title={t(`problems.kinds.${problem.kind}`)}
      subtitle={
        standing === 'with_admin' && isTurnOf(side, problem)
          ? t('problems.stillYourSay', { when })
          : t(`problems.next.${side}.${standing}`, { when })
      }
    >
      <ProblemPill problem={problem} side={side} />
    </SummaryCard>
  );
}

/** All that was said, in order, and the photo. Both sides read the same. */
export function ProblemStory({ problem }: Pick<Props, 'problem'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Timeline testID="problem-story" steps={stepsOf(problem)} />
      {problem.hasPhoto && (
        <PhotoFrame>
          <PrivateImage
            url={buildRequest(api.getProblemPhoto, { id: problem.orderId }).url}
            label={t('problems.photo.label')}
          />
        </PhotoFrame>
      )}
    </Card>
  );
}
