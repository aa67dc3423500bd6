import type { Order } from '@water/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { markAnswerSeen } from '@/services/outbox/notices';
import { post } from '@/services/outbox/outbox';
import { online } from '@/services/network/connection';
import { toast } from '@/services/feedback/toast';
import { triesLeft, type CodeAnswer } from '@/utils/code-entry';
import { useCodeState } from './useCodeState';

export interface CodeEntry {
  stage: 'typing' | 'checking' | 'saved' | 'locked' | 'unavailable';
  tries: number;
  /** Of the last entry, if it was for the code now being typed. */
  outcome: CodeAnswer['outcome'] | undefined;
  submit: (code: string) => Promise<void>;
  /** Back to the keypad, to correct a saved code or to enter one that replaces a locked code. */
  retype: () => void;
}

/** The steps of entering an order's code. "Delivered" is not one: only the order's status says so. */
export function useCodeEntry(known: Order): CodeEntry {
  const { t } = useTranslation();
  const { waiting, answer } = useCodeState(known.id);
  const [step, setStep] = useState<'idle' | 'checking' | 'retyping'>('idle');
  const locked = triesLeft(known, answer) === 0;
  // With no signal the phone cannot learn of a new code. If there is none, no try is spent.
  const order = locked
    ? { ...known, codeVersion: known.codeVersion + 1, codeAttempts: 0, codeLocked: false }
    : known;

  const unseen = answer?.seen === false;
  useEffect(() => (unseen ? () => void markAnswerSeen(known.id) : undefined), [unseen, known.id]);

  const submit = async (code: string): Promise<void> => {
    setStep(online.get() ? 'checking' : 'idle');
    await post(order, { kind: 'code', code, codeVersion: order.codeVersion }).catch(() =>
      toast.error(t('live.code.notSaved')),
    );
    setStep((now) => (now === 'checking' ? 'idle' : now));
  };

  const stageOf = (): CodeEntry['stage'] => {
    if (step !== 'idle') return step === 'checking' ? 'checking' : 'typing';
    if (waiting) return 'saved';
    if (answer?.outcome === 'unavailable') return 'unavailable';
    return locked ? 'locked' : 'typing';
  };
  const isCurrent = answer?.codeVersion === order.codeVersion;
  const isNewCode = order.codeVersion > 1 && !isCurrent;
  return {
    stage: stageOf(),
    tries: triesLeft(order, answer),
    outcome: isNewCode ? 'replaced' : isCurrent ? answer?.outcome : undefined,
    submit,
    retype: () => setStep('retyping'),
  };
}
