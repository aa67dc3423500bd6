import { SECOND, type SmsCodePurpose } from '@water/core';
import { useState } from 'react';
import { haptics } from '@/services/feedback/haptics';
import { toast } from '@/services/feedback/toast';
import { deviceToken } from '@/services/account/device-token';
import { currentLanguage } from '@/services/account/language';
import { useRequestSmsCodeMutation } from '@/store/api/account';
import { asFailure, describeFailure, isRetryable } from '@/utils/failures';

export interface SmsCode {
  /** Resolves with when another may be asked for; without one, `problem` says why none came. */
  request: (phone: string) => Promise<number | undefined>;
  sending: boolean;
  digits: string;
  type: (digits: string) => void;
  /** Takes the error, if any, of the call that used the digits. */
  settle: (error: unknown, digitsStillGood?: boolean) => void;
  problem: string | undefined;
}

/** Asking again too soon, as after a lost reply, sends nothing. The last code may still be entered. */
function secondsUntilResend(error: unknown): number | undefined {
  const { cause, retryAfterSeconds } = asFailure(error);
  return cause === 'last_code_good' ? retryAfterSeconds : undefined;
}

/** Asks for an SMS code and holds what is typed of it. */
export function useSmsCode(purpose?: SmsCodePurpose): SmsCode {
  const [requestCode, { isLoading }] = useRequestSmsCodeMutation();
  const [digits, setDigits] = useState('');
  const [failure, setFailure] = useState<unknown>();
  return {
    async request(phone) {
      const { data, error } = await requestCode({
        phone,
        purpose,
        language: currentLanguage(),
        deviceToken: await deviceToken.read(),
      });
      const wait = data?.resendAfterSeconds ?? secondsUntilResend(error);
      setFailure(wait === undefined ? error : undefined);
      if (wait === undefined) return undefined;
      if (error) toast.info(describeFailure(error));
      setDigits('');
      return Date.now() + wait * SECOND;
    },
    sending: isLoading,
    digits,
    type(typed) {
      setDigits(typed);
      setFailure(undefined);
    },
    settle(error, digitsStillGood) {
      setFailure(error);
      if (!error) return;
      haptics.error();
      // Digits that the server never judged are kept for another try.
      if (!digitsStillGood && !isRetryable(error)) setDigits('');
    },
    problem: failure ? describeFailure(failure) : undefined,
  };
}
