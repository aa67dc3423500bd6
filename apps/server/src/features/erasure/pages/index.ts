import formBody from '@fastify/formbody';
import {
  field,
  type Language,
  parsePhone,
  publicPages,
  receiptCode,
  receiptSchema,
  type RefusalBody,
  smsCode,
} from '@water/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { toRefusal } from '../../../platform/http/errors';
import { found, Refusal } from '../../../platform/refusal';
import { scopeOf, type Services } from '../../../platform/services';
import { parseInput } from '../../../platform/validation';
import { sendSmsCode } from '../../auth/sms-codes';
import { readSettings } from '../../settings/settings';
import { openRequest, readByReceipt, withdrawRequest } from '../requests';
import { spendCodeAsHolder } from '../unused-accounts';
import * as views from './deletion';
import { link, type Page, renderPage, texts } from './layout';
import { privacyPage } from './privacy';
import { termsPage } from './terms';
import { openStep, type Problem, sealStep, type Step } from './steps';

/** Of a mistyped number, no more than this is shown again. */
const LONGEST_ECHO = 40;

const typed = z.string().catch('');
const formSchema = z.object({
  phone: typed,
  code: typed,
  withdraw: typed,
  receipt: typed,
  name: typed,
  startFresh: typed,
  step: typed,
  lang: typed,
});

function readForm(sent: unknown): z.output<typeof formSchema> {
  return formSchema.safeParse(sent).data ?? formSchema.parse({});
}

function languageOf({ query, headers }: FastifyRequest): Language {
  return /^hi\b/i.test(readForm(query).lang || (headers['accept-language'] ?? '')) ? 'hi' : 'en';
}

function send(reply: FastifyReply, page: (lang: Language) => Page): FastifyReply {
  const lang = languageOf(reply.request);
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(renderPage(lang, page(lang)));
}

/** A refusal as the pages word it. `missing` words a 404. */
function explain(
  reply: FastifyReply,
  error: unknown,
  missing: Problem,
): { status: number; problem: Problem } {
  const { status, body } = toRefusal(error, reply.log);
  const named =
    { not_found: missing, invalid_input: body.field, confirm_name: 'name' }[body.code as string] ??
    body.code;
  return { status, problem: named in texts.en.problems ? (named as Problem) : 'other' };
}

/** Plain forms with no script, so that they work in any browser and on any connection. */
export async function mountPages(site: FastifyInstance, services: Services): Promise<void> {
  const { db, clock } = services;
  await site.register(formBody);

  site.get(publicPages.privacy, async (_, reply) => {
    const operator = await readSettings(db);
    return send(reply, (lang) => privacyPage(lang, operator));
  });

  site.get(publicPages.terms, async (_, reply) => {
    const operator = await readSettings(db);
    return send(reply, (lang) => termsPage(lang, operator));
  });

  site.get(publicPages.deletion, (request, reply) => {
    const step = openStep(scopeOf(services), readForm(request.query).step);
    if (!step) return send(reply, (lang) => views.introPage(lang, clock.now()));
    return send(reply.status(step.status ?? 200), (lang) => views.stepPage(lang, step));
  });

  function goTo(reply: FastifyReply, step: Step): FastifyReply {
    const query = { step: sealStep(scopeOf(services), step) };
    return reply.redirect(link(publicPages.deletion, languageOf(reply.request), query), 303);
  }

  site.post(views.formPaths.code, async (request, reply) => {
    const form = readForm(request.body);
    const withdraw = form.withdraw !== '';
    try {
      const phone = parseInput(field.phone, form.phone, 'phone');
      const language = languageOf(request);
      await sendSmsCode(services, { phone, purpose: 'deletion', language }, request.ip);
      return goTo(reply, { asks: 'code', phone, withdraw });
    } catch (error) {
      const refused = explain(reply, error, 'other');
      // A number that must wait for another code may still enter the one it has.
      const waiting = refused.status === 429 && parsePhone(form.phone);
      const phone = waiting || form.phone.slice(0, LONGEST_ECHO);
      return goTo(reply, { asks: waiting ? 'code' : 'phone', phone, withdraw, ...refused });
    }
  });

  site.post(views.formPaths.confirm, async (request, reply) => {
    const form = readForm(request.body);
    const [phone, withdraw] = [parsePhone(form.phone), form.withdraw !== ''];
    if (!phone) return goTo(reply, { asks: 'phone', phone: '', problem: 'phone', status: 400 });
    const act = withdraw ? withdrawRequest : openRequest;
    try {
      const code = parseInput(smsCode, form.code, 'code');
      const name = form.name ? parseInput(field.name, form.name, 'name') : undefined;
      const startFresh = form.startFresh !== '';
      // Only someone who has the code learns whether the number has an account.
      const done = await spendCodeAsHolder(
        services,
        { phone, code, name, startFresh, purpose: 'deletion' },
        async (tx, account) =>
          startFresh && !account ? undefined : act(tx, found(account, 'user').id),
      );
      if (!done) return goTo(reply, { asks: 'nothing', phone: '' });
      return reply.redirect(
        link(publicPages.receipt, languageOf(request), { receipt: done.receipt }),
        303,
      );
    } catch (error) {
      const refused = explain(reply, error, withdraw ? 'no_request' : 'no_account');
      const { code, field: at } =
        error instanceof Refusal ? error.body : ({} as Partial<RefusalBody>);
      const naming = {
        asks: 'name',
        phone,
        withdraw,
        code: form.code.slice(0, LONGEST_ECHO),
      } as const;
      if (at === 'name') return goTo(reply, { ...naming, ...refused });
      return goTo(
        reply,
        code === 'confirm_name' ? naming : { asks: 'code', phone, withdraw, ...refused },
      );
    }
  });

  site.get(publicPages.receipt, async (request, reply) => {
    const form = readForm(request.query);
    try {
      const kept = await readByReceipt(db, parseInput(receiptCode, form.receipt, 'receipt'));
      return send(reply, (lang) => views.receiptPage(lang, receiptSchema.parse(kept), clock.now()));
    } catch (error) {
      const { status, problem } = explain(reply, error, 'receipt');
      return send(reply.status(status), (lang) =>
        views.unknownReceiptPage(lang, { typed: form.receipt, problem }),
      );
    }
  });
}
