import rateLimit from '@fastify/rate-limit';
import { MINUTE, SECOND } from '@water/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';
import { networkOf } from './network';

function tooMany(what: string, { max, ttl }: { max: number; ttl: number }): Refusal {
  return new Refusal('rate_limited', `At most ${max} ${what} a minute`, {
    limit: max,
    retryAfterSeconds: Math.ceil(ttl / SECOND),
  });
}

export async function limitRequests(app: FastifyInstance, max: number): Promise<void> {
  await app.register(rateLimit, {
    max,
    timeWindow: MINUTE,
    cache: 50_000,
    // Many phones share one address, so an address counts only where nobody is signed in.
    keyGenerator: (request) => request.user?.id ?? networkOf(request.ip),
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_, count) => tooMany('requests', count),
  });
}

/**
 * Counts a frame against the user who opened its socket. The limit is that of requests, but the
 * count is apart, so a backlog of pings never holds up a delivery code.
 */
export function frameLimit(app: FastifyInstance): (opening: FastifyRequest) => Promise<void> {
  const countOne = app.createRateLimit({});
  return async (opening) => {
    const count = await countOne(opening);
    if (!count.isAllowed && count.isExceeded) throw tooMany('frames', count);
  };
}
