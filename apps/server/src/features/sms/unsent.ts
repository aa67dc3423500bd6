import type { Logger } from '../../platform/log';
import type { SmsGateway } from '../../platform/sms-gateway';

/** The gateway of the demo and the stand-in, which reach no phone. */
export function unsentSms(log: Logger): SmsGateway {
  return { send: async ({ template }) => log.info({ template }, 'an SMS would be sent') };
}
