import type { Order } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefundCard } from '@/components/payment/RefundCard';
import { Button, Loaded, Notice, Screen } from '@/components/ui';
import { useOnline } from '@/hooks/live/useOnline';
import { useLeaveGuard } from '@/hooks/screen/useLeaveGuard';
import { askReason, confirm } from '@/services/feedback/dialogs';
import {
  useAcceptAnswerMutation,
  useEscalateProblemMutation,
  useGetProblemQuery,
} from '@/store/api/problems';
import { PhotoCard, type PhotoDraft } from './PhotoCard';
import { ProblemHeadline, ProblemStory } from './ProblemStory';

const OBJECTIONS = ['tooLittle', 'untrue', 'again'] as const;

function ReplyButtons({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [accept, accepting] = useAcceptAnswerMutation();
  const [escalate, escalating] = useEscalateProblemMutation();
  const disabled = !online || accepting.isLoading || escalating.isLoading;

  const agree = async (): Promise<void> => {
    const sure = await confirm({
      title: t('problems.accept.title'),
      message: t('problems.accept.message'),
      confirmLabel: t('problems.accept.confirm'),
    });
    if (sure) await accept({ id });
  };
  const object = async (): Promise<void> => {
    const text = await askReason({
      title: t('problems.escalate.title'),
      message: t('problems.escalate.message'),
      confirmLabel: t('problems.escalate.confirm'),
      suggestions: OBJECTIONS.map((name) => t(`problems.escalate.reasons.${name}`)),
    });
    if (text !== null) await escalate({ id, text });
  };
  return (
    <>
      <Button
        label={t('problems.accept.action')}
        busy={accepting.isLoading}
        disabled={disabled}
        onPress={agree}
      />
      <Button
        compact
        variant="outline"
        label={t('problems.escalate.action')}
        busy={escalating.isLoading}
        disabled={disabled}
        onPress={object}
      />
    </>
  );
}

function LatePhoto({ draft }: { draft: PhotoDraft }): ReactElement {
  const { t } = useTranslation();
  useLeaveGuard(draft.photo !== undefined && !draft.sending);
  return (
    <PhotoCard draft={draft}>
      {!draft.sending && <Notice tone="warning" message={t('problems.photo.unsent')} />}
      <Button
        variant="solid"
        label={t('problems.photo.send')}
        busy={draft.sending}
        onPress={draft.send}
      />
    </PhotoCard>
  );
}

interface Props {
  order: Order;
  draft: PhotoDraft;
  header: ReactElement;
  onRefresh: () => unknown;
}

/** The customer's view of a problem that they have reported, to its end and its refund's. */
export function MyProblem({ order, draft, header, onRefresh }: Props): ReactElement {
  const { id, refund } = order;
  const query = useGetProblemQuery({ id }, { refetchOnMountOrArgChange: true });
  return (
    <Screen
      header={header}
      footer={query.currentData?.status === 'answered' && <ReplyButtons id={id} />}
      onRefresh={() => Promise.all([onRefresh(), query.refetch()])}
    >
      <Loaded query={query}>
        {(problem) => (
          <>
            <ProblemHeadline problem={problem} side="customer" />
            <ProblemStory problem={problem} />
            {refund && <RefundCard id={id} refund={refund} />}
            {!problem.hasPhoto && problem.status !== 'closed' && <LatePhoto draft={draft} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
