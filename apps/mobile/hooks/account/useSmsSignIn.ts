import { deviceToken } from '@/services/account/device-token';
import { useVerifySmsCodeMutation } from '@/store/api/account';
import { signIn } from '@/store/session-flow';
import { codeSent } from '@/store/slices/session';
import { useSmsCode, type SmsCode } from './useSmsCode';
import { useAppDispatch } from '@/hooks/state/useStore';

interface SmsSignIn {
  sms: SmsCode;
  /** Resolves with whether a code is on its way. */
  sendCode: (phone: string) => Promise<boolean>;
  verify: (phone: string, code: string) => Promise<void>;
  verifying: boolean;
}

export function useSmsSignIn(): SmsSignIn {
  const dispatch = useAppDispatch();
  const sms = useSmsCode();
  const [verifyCode, verification] = useVerifySmsCodeMutation();
  return {
    sms,
    async sendCode(phone) {
      const resendAt = await sms.request(phone);
      if (resendAt) dispatch(codeSent({ phone, resendAt }));
      return resendAt !== undefined;
    },
    async verify(phone, code) {
      const { data, error } = await verifyCode({
        phone,
        code,
        deviceToken: await deviceToken.read(),
      });
      sms.settle(error);
      if (data) await dispatch(signIn(data));
    },
    verifying: verification.isLoading || verification.isSuccess,
  };
}
