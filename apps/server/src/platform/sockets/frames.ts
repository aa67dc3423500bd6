import { type ClientEvent, clientEvents } from '@water/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { toRefusal } from '../http/errors';
import type { Authenticator, Principal } from '../principal';
import { invalidInput } from '../refusal';
import { type Services, transactInTurn } from '../services';
import { parseInput } from '../validation';
import type { Frame } from './hub';

export interface FrameHandler {
  event: ClientEvent;
  handle(data: never, user: Principal, services: Services): Promise<void>;
}

/** Handles one kind of frame. A thrown `Refusal` goes back to the sender as an `error` frame. */
export function onFrame<E extends ClientEvent>(
  event: E,
  handle: (
    data: z.output<(typeof clientEvents)[E]>,
    user: Principal,
    services: Services,
  ) => Promise<void>,
): FrameHandler {
  return { event, handle };
}

const eventName = z.enum(Object.keys(clientEvents) as ClientEvent[]);
const envelope = z.object({
  event: z.unknown().optional(),
  data: z.unknown().optional(),
  ref: z.string().max(80).optional(),
});

function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw invalidInput('frame', 'must be JSON');
  }
}

export type FrameAnswerer = (text: string, opening: FastifyRequest) => Promise<Frame[]>;

export function frameAnswerer(
  handlers: readonly FrameHandler[],
  services: Services,
  authenticator: Authenticator,
  countFrame?: (opening: FastifyRequest) => Promise<void>,
): FrameAnswerer {
  return async (text, opening): Promise<Frame[]> => {
    let ref: string | undefined;
    try {
      const frame = parseInput(envelope, readJson(text), 'frame');
      ref = frame.ref;
      const name = parseInput(eventName, frame.event, 'event');
      const acks: Frame[] = ref === undefined ? [] : [{ event: 'ack', data: { ref } }];
      if (name === 'heartbeat') return [{ event: name, data: {} }, ...acks];
      await countFrame?.(opening);
      const data = parseInput(clientEvents[name], frame.data, 'data');
      const handler = handlers.find(({ event }) => event === name);
      if (!handler) throw invalidInput('event', 'is not one that this server takes');
      const { sessionId } = opening.user as Principal;
      const user = await authenticator.bySession(sessionId);
      const transact = transactInTurn(services, user.id);
      await handler.handle(data as never, user, { ...services, transact });
      return acks;
    } catch (error) {
      return [{ event: 'error', data: { ...toRefusal(error, services.log).body, ref } }];
    }
  };
}
