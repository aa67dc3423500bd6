import { SECOND } from '@water/core';
import { useState } from 'react';
import { currentLanguage } from '@/services/language';
import { useRequestSmsCodeMutation, useVerifySmsCodeMutation } from '@/store/api/account';
import { signIn } from '@/store/session-flow';
import { codeSent } from '@/store/slices/session';
import { describeFailure } from '@/utils/failures';
import { useAppDispatch } from './useStore';

interface SmsSignIn {
  /** Both resolve with whether they worked; if not, `problem` says why. */
  sendCode: (phone: string) => Promise<boolean>;
  verify: (phone: string, code: string) => Promise<boolean>;
  sending: boolean;
  verifying: boolean;
  problem: string | undefined;
  clearProblem: () => void;
}

export function useSmsSignIn(): SmsSignIn {
  const dispatch = useAppDispatch();
  const [requestCode, request] = useRequestSmsCodeMutation();
  const [verifyCode, verification] = useVerifySmsCodeMutation();
  const [failure, setFailure] = useState<unknown>();
  return {
    async sendCode(phone) {
      const { data, error } = await requestCode({ phone, language: currentLanguage() });
      setFailure(error);
      if (!data) return false;
      dispatch(codeSent({ phone, resendAt: Date.now() + data.resendAfterSeconds * SECOND }));
      return true;
    },
    async verify(phone, code) {
      const { data, error } = await verifyCode({ phone, code });
      setFailure(error);
      if (data) await dispatch(signIn(data));
      return data !== undefined;
    },
    sending: request.isLoading,
    verifying: verification.isLoading || verification.isSuccess,
    problem: failure ? describeFailure(failure) : undefined,
    clearProblem: () => setFailure(undefined),
  };
}
