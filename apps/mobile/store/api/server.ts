import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';
import type { Endpoint, Input, Reply } from '@water/core';
import { online } from '@/services/network/connection';
import { request } from '@/services/network/http';
import { toast } from '@/services/feedback/toast';
import { asFailure, describeFailure, type Failure } from '@/utils/failures';

export const tagTypes = [
  'Me',
  'Invitations',
  'Addresses',
  'Suppliers',
  'Reviews',
  'Coupons',
  'Quote',
  'Orders',
  'Order',
  'Schedules',
  'Tracking',
  'Messages',
  'Notifications',
  'Shop',
  'Products',
  'Team',
  'Books',
  'Blocks',
  'Deletion',
] as const;

/** The root of all server state. Each resource injects its endpoints from a file of its own. */
export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: 30,
  endpoints: () => ({}),
});

export function orderTag(id: string): { type: 'Order'; id: string } {
  return { type: 'Order', id };
}

export interface CallOptions {
  /** The caller shows these failures (or all) itself, so they raise no toast. */
  inline?: true | Failure['code'][];
  /** The user did not ask for this call: no toast, and no question after a timeout. */
  background?: boolean;
}

type Argument<E extends Endpoint> = object extends Input<E> ? Input<E> | void : Input<E>;
type Outcome<E extends Endpoint> = Promise<{ data: Reply<E> } | { error: Failure }>;

const changesAccount = ({ method, access }: Endpoint): boolean =>
  method !== 'GET' && access !== 'public';
const isSilence = ({ code }: Failure): boolean => code === 'offline' || code === 'timeout';

/** The `queryFn` of a shared endpoint. A failed mutation toasts; a query's screen shows its own. */
export function call<E extends Endpoint>(
  endpoint: E,
  { inline = [], background }: CallOptions = {},
  send = (input: Argument<E>): Promise<Reply<E>> => request<E>(endpoint, input, { background }),
): { queryFn: (input: Argument<E>, context: BaseQueryApi) => Outcome<E> } {
  return {
    async queryFn(input, { type }) {
      const mayBeDone = type === 'mutation' && changesAccount(endpoint) && online.get();
      try {
        return { data: await send(input) };
      } catch (thrown) {
        const failure = asFailure(thrown);
        const error = mayBeDone && isSilence(failure) ? { unconfirmed: true, ...failure } : failure;
        const shownElsewhere = type === 'query' || inline === true || inline.includes(error.code);
        if (!background && !shownElsewhere) toast.error(describeFailure(error));
        return { error };
      }
    },
  };
}

/** Like `call`, for a DELETE. What is gone already, by an earlier try or another's hand, counts as removed. */
export function removal<E extends Endpoint>(
  endpoint: E,
  { inline = [] }: Pick<CallOptions, 'inline'> = {},
): {
  queryFn: (
    input: Argument<E>,
    context: BaseQueryApi,
  ) => Promise<{ data: true } | { error: Failure }>;
} {
  const { queryFn } = call(endpoint, { inline: inline === true || [...inline, 'not_found'] });
  return {
    async queryFn(input, context) {
      const outcome = await queryFn(input, context);
      return 'error' in outcome && outcome.error.code !== 'not_found' ? outcome : { data: true };
    },
  };
}

interface PagedCall<E extends Endpoint> {
  infiniteQueryOptions: {
    initialPageParam: string;
    getNextPageParam: (page: Reply<E>) => string | null;
  };
  queryFn: (
    page: { queryArg: Argument<E>; pageParam: string },
    context: BaseQueryApi,
  ) => Outcome<E>;
}

/** Like `call`, for an infinite query over a list's cursor. */
export function paged<E extends Endpoint>(endpoint: E, options?: CallOptions): PagedCall<E> {
  const { queryFn } = call(endpoint, options);
  return {
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: (page) => (page as { nextCursor: string | null }).nextCursor,
    },
    queryFn: ({ queryArg, pageParam }, context) =>
      queryFn(Object.assign({}, queryArg, { cursor: pageParam || undefined }), context),
  };
}
