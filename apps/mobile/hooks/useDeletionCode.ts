import { SECOND } from '@water/core';
import { useState } from 'react';
import { haptics } from '@/services/haptics';
import { currentLanguage } from '@/services/language';
import { useRequestSmsCodeMutation } from '@/store/api/account';
import { useRequestDeletionMutation } from '@/store/api/deletion';
import { describeFailure } from '@/utils/failures';
import { useUser } from './useUser';

export interface DeletionCode {
  /** Set once a code has been sent: when another may be asked for. */
  resendAt: number | undefined;
  send: () => Promise<void>;
  /** Resolves with whether the request was made; if not, `problem` says why. */
  confirm: (code: string) => Promise<boolean>;
  sending: boolean;
  confirming: boolean;
  problem: string | undefined;
  clearProblem: () => void;
}

export function useDeletionCode(): DeletionCode {
  const { phone } = useUser();
  const [requestCode, sent] = useRequestSmsCodeMutation();
  const [requestDeletion, requested] = useRequestDeletionMutation();
  const [resendAt, setResendAt] = useState<number>();
  const [failure, setFailure] = useState<unknown>();
  return {
    resendAt,
    async send() {
      const language = currentLanguage();
      const { data, error } = await requestCode({ phone, purpose: 'deletion', language });
      setFailure(error);
      if (data) setResendAt(Date.now() + data.resendAfterSeconds * SECOND);
    },
    async confirm(code) {
      const { error } = await requestDeletion({ code });
      setFailure(error);
      if (error) haptics.error();
      return !error;
    },
    sending: sent.isLoading,
    confirming: requested.isLoading || requested.isSuccess,
    problem: failure ? describeFailure(failure) : undefined,
    clearProblem: () => setFailure(undefined),
  };
}
