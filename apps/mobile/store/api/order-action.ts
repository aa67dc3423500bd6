import {
  api,
  type Endpoint,
  type Input,
  type Order,
  type orderAction,
  type Reply,
} from '@water/core';
import { online } from '@/services/network/connection';
import { request } from '@/services/network/http';
import { asFailure, isOutage, type Failure } from '@/utils/failures';
import { changesOrder } from './orders';
import { call, type CallOptions } from './server';

type OrderEndpoint = Endpoint & Pick<typeof orderAction, 'params' | 'reply'>;
/** Whether the order is as the action would have left it. */
type IsDone<E extends Endpoint> = (order: Order, input: Input<E>) => boolean;

async function send<E extends OrderEndpoint>(
  endpoint: E,
  input: Input<E>,
  isDone: IsDone<E>,
): Promise<Order> {
  const wentOut = online.get();
  try {
    return (await request<E>(endpoint, input)) as Order;
  } catch (error) {
    const failure = asFailure(error);
    if (!isOutage(failure) && failure.code !== 'invalid_state') throw failure;
    const { id } = input as { id: string };
    const order = await request(api.getOrder, { id }, { background: true }).catch(() => undefined);
    if (order && isDone(order, input)) return order;
    throw { ...failure, unconfirmed: wentOut && !order && isOutage(failure) } satisfies Failure;
  }
}

/**
 * A mutation that acts on an order. A lost reply, a second tap and a colleague who got there first
 * all look like failures, so the order is read again, and one that is as it was asked to be succeeds.
 */
export function actsOnOrder<E extends OrderEndpoint>(
  endpoint: E,
  isDone: IsDone<E>,
  options?: CallOptions,
): ReturnType<typeof call<E>> & typeof changesOrder {
  const sender = (input: unknown): Promise<Reply<E>> =>
    send(endpoint, input as Input<E>, isDone) as Promise<Reply<E>>;
  return { ...call(endpoint, options, sender), ...changesOrder };
}
