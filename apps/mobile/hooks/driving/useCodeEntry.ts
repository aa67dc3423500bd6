import type { Order } from '@water/core';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lastVerdict, post } from '@/services/outbox/outbox';
import { markAnswerSeen } from '@/services/outbox/notices';
import { online } from '@/services/network/connection';
import { toast } from '@/services/feedback/toast';
import { keypadOf, type Keypad } from '@/utils/code-entry';
import { useCodeState } from './useCodeState';
import { useTypingPlace } from './useTypingPlace';

type Step = 'idle' | 'checking' | 'retyping';

export interface CodeEntry extends Omit<Keypad, 'stage'> {
  stage: Keypad['stage'] | 'checking';
  /** Call it as digits are typed, so that the phone has found its position by Confirm. */
  prepare: () => void;
  submit: (code: string) => Promise<void>;
  /** Back to the keypad, to correct a saved code or to enter one that replaces a locked code. */
  retype: () => void;
}

/** The steps of entering an order's code. "Delivered" is not one: only the order's status says so. */
export function useCodeEntry(order: Order): CodeEntry {
  const { t } = useTranslation();
  const { id } = order;
  const { waiting, answer } = useCodeState(order);
  const isSubmitting = useRef(false);
  const place = useTypingPlace();
  const [step, setStep] = useState<Step>('idle');
  const keypad = keypadOf(order, { answer, waiting, retyping: step === 'retyping' });
  const leave = useCallback(
    (ended: Step): void => setStep((now) => (now === ended ? 'idle' : now)),
    [],
  );

  const unseen = answer?.seen === false;
  useEffect(() => (unseen ? () => void markAnswerSeen(id) : undefined), [unseen, id]);
  // An answer to the code that was being corrected is news, and takes the screen.
  useEffect(
    () =>
      lastVerdict.subscribe(() => {
        const action = lastVerdict.get()?.action;
        if (action?.kind === 'code' && action.orderId === id) leave('retyping');
      }),
    [id, leave],
  );

  const submit = async (code: string): Promise<void> => {
    // A second tap can land before the first has been drawn, and would spend a second try.
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    setStep('checking');
    const entry = { code, codeVersion: keypad.codeVersion, position: await place.take() };
    isSubmitting.current = false;
    if (!online.get()) leave('checking');
    await post(order, { kind: 'code', ...entry }).catch(() => toast.error(t('live.code.notSaved')));
    leave('checking');
  };

  return {
    ...keypad,
    stage: step === 'checking' ? step : keypad.stage,
    prepare: place.look,
    submit,
    retype: () => setStep('retyping'),
  };
}
