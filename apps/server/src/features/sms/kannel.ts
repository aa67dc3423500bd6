import http from 'node:http';
import https from 'node:https';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from '../../platform/log';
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

/** Kannel's status, or null if the request left and no answer came. Rejects if it never left. */
function ask(url: URL, timeoutMs: number): Promise<number | null> {
  const { get } = url.protocol === 'https:' ? https : http;
  return new Promise((resolve, reject) => {
    let left = false;
    // A connection of its own: on one kept alive, a close by Kannel would look like a lost answer.
    get(url, { agent: false, signal: AbortSignal.timeout(timeoutMs) }, (response) =>
      resolve(response.resume().statusCode ?? null),
    )
      .on('finish', () => (left = true))
      .on('error', (error) => (left ? resolve(null) : reject(error)));
  });
}

export function kannelGateway(settings: KannelSettings, log: Logger): SmsGateway {
  async function submit(request: URL, retries: number): Promise<void> {
    try {
      const status = await ask(request, settings.timeoutMs);
      if (status === null) log.warn('Kannel did not answer, so an SMS may not have gone');
      else if (status >= 300) throw new KannelError(status);
    } catch (error) {
      // Below 500 the request or Kannel's set-up is wrong, and asking again changes neither.
      if (retries === 0 || (error instanceof KannelError && error.status < 500)) throw error;
      await sleep(RETRY_PAUSE_MS);
      return submit(request, retries - 1);
    }
  }
  return { send: (sms) => submit(requestFor(sms, settings), settings.retries) };
}
