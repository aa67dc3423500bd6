import { setTimeout as sleep } from 'node:timers/promises';
import type { Sms, SmsGateway } from '../../platform/sms-gateway';
import { composeSms, type TemplateOverrides } from './templates';

export interface KannelSettings {
  /** The whole address of smsbox's `sendsms` call. */
  url: string;
  username: string;
  password: string;
  sender: string;
  templates: TemplateOverrides;
  timeoutMs: number;
  retries: number;
}

const RETRY_PAUSE_MS = 300;
const SEVEN_BIT = '0';
const UCS2 = '2';

class KannelError extends Error {
  /** Logs keep an error's code and drop its message. */
  readonly code: string;

  constructor(readonly status: number) {
    super(`Kannel answered ${status}`);
    this.code = `KANNEL_${status}`;
  }
}

function requestFor(sms: Sms, { url, username, password, sender, templates }: KannelSettings): URL {
  const { text, metaData } = composeSms(sms, templates);
  const request = new URL(url);
  request.search = new URLSearchParams({
    username,
    password,
    from: sender,
    to: sms.phone,
    text,
    // Without it, Kannel reads UCS-2 text as UTF-16.
    charset: 'UTF-8',
    coding: /^[ -~]*$/.test(text) ? SEVEN_BIT : UCS2,
    // Kannel queues while its link is down, and would otherwise send a stale code hours later.
    validity: String(sms.validMinutes),
    ...(metaData && { 'meta-data': metaData }),
  }).toString();
  return request;
}

export function kannelGateway(settings: KannelSettings): SmsGateway {
  async function submit(request: URL, retries: number): Promise<void> {
    try {
      const response = await fetch(request, {
        signal: AbortSignal.timeout(settings.timeoutMs),
        redirect: 'error',
      });
      await response.body?.cancel();
      if (!response.ok) throw new KannelError(response.status);
    } catch (error) {
      // A 4xx means that the request or Kannel's set-up is wrong, and asking again changes neither.
      if (retries === 0 || (error instanceof KannelError && error.status < 500)) throw error;
      await sleep(RETRY_PAUSE_MS);
      return submit(request, retries - 1);
    }
  }
  return { send: (sms) => submit(requestFor(sms, settings), settings.retries) };
}
