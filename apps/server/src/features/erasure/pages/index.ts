import formBody from '@fastify/formbody';
import {
  field,
  type Language,
  parsePhone,
  publicPages,
  receiptCode,
  receiptSchema,
  smsCode,
} from '@water/core';
import { eq } from 'drizzle-orm';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { toRefusal } from '../../../platform/http/errors';
import { Refusal } from '../../../platform/refusal';
import type { Services, Tx } from '../../../platform/services';
import { parseInput } from '../../../platform/validation';
import { users } from '../../accounts/tables';
import { sendSmsCode, spendSmsCode } from '../../auth/sms-codes';
import { readSettings } from '../../settings/settings';
import { openRequest, readByReceipt, withdrawRequest } from '../requests';
import * as views from './deletion';
import { link, type Page, renderPage, texts } from './layout';
import { privacyPage } from './privacy';
import { termsPage } from './terms';

const typed = z.string().catch('');
const formSchema = z.object({
  phone: typed,
  code: typed,
  withdraw: typed,
  receipt: typed,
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

/** Shows a form again with the refusal in words. `missing` words a 404. */
function refuse(
  reply: FastifyReply,
  error: unknown,
  missing: views.Problem,
  page: (lang: Language, problem: views.Problem) => Page,
): FastifyReply {
  const { status, body } = toRefusal(error, reply.log);
  const named = { not_found: missing, invalid_input: body.field }[body.code as string] ?? body.code;
  const problem = named in texts.en.problems ? (named as views.Problem) : 'other';
  return send(reply.status(status), (lang) => page(lang, problem));
}

async function userIdOf(tx: Tx, phone: string): Promise<string> {
  const [user] = await tx.db.select({ id: users.id }).from(users).where(eq(users.phone, phone));
  if (!user) throw new Refusal('not_found', 'No such account');
  return user.id;
}

/** Plain forms with no script, so that they work in any browser and on any connection. */
export async function mountPages(site: FastifyInstance, services: Services): Promise<void> {
  const { db, clock, transact } = services;
  await site.register(formBody);

  site.get(publicPages.privacy, async (_, reply) => {
    const operator = await readSettings(db);
    return send(reply, (lang) => privacyPage(lang, operator));
  });

  site.get(publicPages.terms, async (_, reply) => {
    const operator = await readSettings(db);
    return send(reply, (lang) => termsPage(lang, operator));
  });

  site.get(publicPages.deletion, (_, reply) => send(reply, views.introPage));
  for (const path of Object.values(views.formPaths))
    site.get(path, (request, reply) =>
      reply.redirect(link(publicPages.deletion, languageOf(request))),
    );

  site.post(views.formPaths.code, async (request, reply) => {
    const form = readForm(request.body);
    try {
      const phone = parseInput(field.phone, form.phone, 'phone');
      const language = languageOf(request);
      await sendSmsCode(services, { phone, purpose: 'deletion', language }, request.ip);
      return send(reply, (lang) => views.codePage(lang, phone));
    } catch (error) {
      // A number that must wait for another code may still enter the one it has.
      const waiting = error instanceof Refusal && error.status === 429 && parsePhone(form.phone);
      return refuse(reply, error, 'other', (lang, problem) =>
        waiting
          ? views.codePage(lang, waiting, problem)
          : views.phonePage(lang, { typed: form.phone, problem }),
      );
    }
  });

  site.post(views.formPaths.confirm, async (request, reply) => {
    const form = readForm(request.body);
    const phone = parsePhone(form.phone);
    if (!phone)
      return send(reply.status(400), (lang) => views.phonePage(lang, { problem: 'phone' }));
    const act = form.withdraw ? withdrawRequest : openRequest;
    try {
      const code = parseInput(smsCode, form.code, 'code');
      // Only someone who has the code learns whether the number has an account.
      const { receipt } = await spendSmsCode(
        transact,
        { phone, code, purpose: 'deletion' },
        async (tx) => act(tx, await userIdOf(tx, phone)),
      );
      return reply.redirect(link(publicPages.receipt, languageOf(request), { receipt }), 303);
    } catch (error) {
      return refuse(reply, error, form.withdraw ? 'no_request' : 'no_account', (lang, problem) =>
        views.codePage(lang, phone, problem),
      );
    }
  });

  site.get(publicPages.receipt, async (request, reply) => {
    const form = readForm(request.query);
    try {
      const found = await readByReceipt(db, parseInput(receiptCode, form.receipt, 'receipt'));
      return send(reply, (lang) =>
        views.receiptPage(lang, receiptSchema.parse(found), clock.now()),
      );
    } catch (error) {
      return refuse(reply, error, 'receipt', (lang, problem) =>
        views.unknownReceiptPage(lang, { typed: form.receipt, problem }),
      );
    }
  });
}
