import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isContention, isLostReference, isOutage, isReadOnly } from '../database/errors';
import type { Logger } from '../log';
import { invalidInput, Refusal } from '../refusal';

/** What to tell a caller about anything thrown. Whatever is not the caller's fault is logged. */
export function toRefusal(error: unknown, log: Pick<Logger, 'error'>): Refusal {
  if (error instanceof Refusal) return error;
  if (isLostReference(error))
    return new Refusal('not_found', 'Something that this request needs has just been removed');
  log.error({ err: error }, 'a request failed');
  if (isReadOnly(error)) return new Refusal('unavailable', 'The database is read-only');
  return isOutage(error) || isContention(error)
    ? new Refusal('unavailable', 'The service is briefly unavailable. Try again')
    : new Refusal('internal', 'Something went wrong on our side');
}

function describeBadRequest(error: FastifyError, request: FastifyRequest): Refusal {
  switch (error.statusCode) {
    case 413: {
      const limit = request.routeOptions.bodyLimit;
      return new Refusal('too_large', `body must be at most ${limit / 1024} KB`, {
        field: 'body',
        limit,
      });
    }
    case 415:
      return new Refusal(
        'unsupported_type',
        'Content-Type must be application/json, or an image type for a photo',
      );
    default:
      return invalidInput(
        error.code?.startsWith('FST_ERR_CTP') ? 'body' : 'request',
        `is not valid (${error.message})`,
      );
  }
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const callersFault = error.statusCode !== undefined && error.statusCode < 500;
  const { status, body } = callersFault
    ? describeBadRequest(error, request)
    : toRefusal(error, request.log);
  if (body.retryAfterSeconds) reply.header('retry-after', body.retryAfterSeconds);
  // A download that fails before its first byte has already been labelled as a file.
  return reply
    .removeHeader('content-disposition')
    .type('application/json')
    .status(status)
    .send(body);
}
