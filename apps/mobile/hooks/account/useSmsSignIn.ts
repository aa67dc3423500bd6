import { useState } from 'react';
import { deviceToken } from '@/services/account/device-token';
import { useVerifySmsCodeMutation } from '@/store/api/account';
import { signIn } from '@/store/session-flow';
import { codeSent } from '@/store/slices/session';
import { asFailure, isOutage } from '@/utils/failures';
import { useSmsCode, type SmsCode } from './useSmsCode';
import { useAppDispatch } from '@/hooks/state/useStore';

/** The answer for a long-unused account. */
export type Claim = { name: string } | { startFresh: true };

interface SmsSignIn {
  sms: SmsCode;
  /** Resolves with whether a code is on its way. */
  sendCode: (phone: string) => Promise<boolean>;
  verify: (phone: string, code: string, claim?: Claim) => Promise<void>;
  /** The code was right, and the account must be claimed or given up. */
  asksName: boolean;
  verifying: boolean;
}

export function useSmsSignIn(): SmsSignIn {
  const dispatch = useAppDispatch();
  const sms = useSmsCode();
  const [verifyCode, verification] = useVerifySmsCodeMutation();
  const [asksName, setAsksName] = useState(false);
  return {
    sms,
    asksName,
    async sendCode(phone) {
      const resendAt = await sms.request(phone);
      if (resendAt) dispatch(codeSent({ phone, resendAt }));
      return resendAt !== undefined;
    },
    async verify(phone, code, claim) {
      const { data, error } = await verifyCode({
        phone,
        code,
        ...claim,
        deviceToken: await deviceToken.read(),
      });
      const { code: refusal, field } = asFailure(error);
      const isAboutName = refusal === 'confirm_name' || field === 'name';
      setAsksName(isAboutName || (!!claim && !!error && isOutage(error)));
      sms.settle(isAboutName && !claim ? undefined : error, isAboutName);
      if (data) await dispatch(signIn(data));
    },
    verifying: verification.isLoading || verification.isSuccess,
  };
}
