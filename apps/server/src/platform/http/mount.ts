import { type Endpoint, limits } from '@water/core';
import fastJson, { type AnySchema } from 'fast-json-stringify';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { type Authenticator, hasAccess, type Principal } from '../principal';
import { invalidInput, Refusal } from '../refusal';
import { type Services, type Transact, transactInTurn, type Tx } from '../services';
import { parseInput } from '../validation';
import type { FileReply, Route } from './route';
import type { Transfers } from './transfers';

declare module 'fastify' {
  interface FastifyRequest {
    user: Principal | undefined;
  }
}

export interface AdminAction {
  admin: Principal;
  endpoint: Endpoint;
  params: unknown;
  body: unknown;
  result: unknown;
}

export interface Guards {
  authenticator: Authenticator;
  audit(tx: Tx, action: AdminAction): Promise<void>;
  transfers: Transfers;
}

const retryKeySchema = z
  .string('is needed')
  .regex(/^[\x21-\x7e]{1,128}$/, 'must be 1 to 128 visible ASCII characters');

/** Compiled on first use: most processes never serve most routes. */
function serializerFor(schema: z.ZodType): (value: unknown) => string {
  let serialize: ((value: unknown) => string) | undefined;
  return (value) =>
    (serialize ??= fastJson(z.toJSONSchema(schema, { target: 'openapi-3.0' }) as AnySchema))(value);
}

function sendFile(
  reply: FastifyReply,
  { contentType, content, fileName }: FileReply,
): FastifyReply {
  if (fileName) reply.header('content-disposition', `attachment; filename="${fileName}"`);
  return reply.type(contentType).send(content);
}

function readBody({ upload, body }: Endpoint, sent: unknown): unknown {
  if (!upload && Buffer.isBuffer(sent))
    throw new Refusal('unsupported_type', 'Content-Type must be application/json');
  if (!upload) return body && parseInput(body, sent ?? {}, 'body');
  if (!Buffer.isBuffer(sent))
    throw invalidInput('body', "must be a photo's bytes, sent with its content type");
  return sent;
}

export function mountRoute(
  app: FastifyInstance,
  { endpoint, handle }: Route,
  services: Services,
  guards: Guards,
): void {
  const { access, method } = endpoint;
  const isTransfer = endpoint.upload ?? endpoint.bulky;
  const serialize = endpoint.reply && serializerFor(endpoint.reply);

  // Before the body is read, so that a stranger's upload costs nothing.
  async function admit(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    if (access === 'public' && !endpoint.heedsSignIn) return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    if (access === 'public') {
      if (token)
        request.user = await guards.authenticator.byAccessToken(token).catch(() => undefined);
      return;
    }
    request.user = await guards.authenticator.byAccessToken(token);
    if (!hasAccess(request.user, access))
      throw new Refusal('forbidden', `This needs the ${access} role`);
    if (isTransfer) guards.transfers.admit(request.user.id, request, reply);
  }

  function transactAs(user: Principal | undefined, params: unknown, body: unknown): Transact {
    if (!user) return services.transact;
    const subject = (params as { id?: string } | undefined)?.id ?? user.id;
    const inTurn = transactInTurn(services, subject);
    if (user.role !== 'admin') return inTurn;
    return (work) =>
      inTurn(async (tx) => {
        const result = await work(tx);
        await guards.audit(tx, { admin: user, endpoint, params, body, result });
        return result;
      });
  }

  app.route({
    method,
    url: endpoint.path,
    bodyLimit: endpoint.upload ? limits.photoBytes : limits.jsonBodyBytes,
    config: { servesData: true },
    onRequest: [admit],
    async handler(request, reply) {
      const { user } = request;
      const params = endpoint.params && parseInput(endpoint.params, request.params, 'path');
      const query = endpoint.query && parseInput(endpoint.query, request.query, 'query');
      const retryKey =
        endpoint.retryKey &&
        parseInput(retryKeySchema, request.headers['idempotency-key'], 'Idempotency-Key');
      const body = readBody(endpoint, request.body);
      const { db, keys, clock } = services;
      const transact = transactAs(user, params, body);
      const call = {
        db,
        keys,
        now: clock.now(),
        user,
        params,
        query,
        body,
        retryKey,
        ip: request.ip,
        transact,
        services,
      };
      const answering = handle(call as never);
      if (isTransfer) guards.transfers.keepUntil(request, Promise.resolve(answering));
      const answer = await answering;
      reply.header('cache-control', 'no-store');
      if (!serialize) return sendFile(reply, answer as FileReply);
      return reply.type('application/json; charset=utf-8').send(Buffer.from(serialize(answer)));
    },
  });
}
