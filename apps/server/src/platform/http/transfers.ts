import { limits, SECOND } from '@water/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { invalidInput, Refusal } from '../refusal';

/** A transfer that has moved no byte for this long has lost its phone, and gives up its place. */
const STALLED_AFTER = 30 * SECOND;

/** Bounds the uploads and downloads that each user has in hand, and so the memory that they fill. */
export class Transfers {
  private readonly inHand = new Map<string, number>();
  private readonly work = new WeakMap<FastifyRequest, Promise<unknown>>();

  /** Call before the body is read. */
  admit(userId: string, request: FastifyRequest, reply: FastifyReply): void {
    // Its `close` has passed, and would never free the place.
    if (reply.raw.destroyed) throw invalidInput('request', 'was given up by its sender');
    const count = this.inHand.get(userId) ?? 0;
    if (count >= limits.transfers)
      throw new Refusal(
        'rate_limited',
        `At most ${limits.transfers} uploads or downloads at once`,
        {
          cause: 'transfers',
          limit: limits.transfers,
          retryAfterSeconds: 5,
        },
      );
    this.inHand.set(userId, count + 1);
    request.raw.socket.setTimeout(STALLED_AFTER);
    reply.raw.once('close', async () => {
      await Promise.allSettled([this.work.get(request)]);
      const left = (this.inHand.get(userId) ?? 1) - 1;
      if (left === 0) this.inHand.delete(userId);
      else this.inHand.set(userId, left);
    });
  }

  /** Hanging up does not stop the handler, so its place is kept until this ends. */
  keepUntil(request: FastifyRequest, work: Promise<unknown>): void {
    this.work.set(request, work);
  }
}
