import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';
import { limits, type Endpoint, type Input, type Page, type Reply } from '@water/core';
import type { Failure } from '@/utils/failures';
import { call } from './server';

type ItemOf<E extends Endpoint> = Reply<E> extends Page<infer Item> ? Item : never;
type Outcome<E extends Endpoint> = Promise<{ data: ItemOf<E>[] } | { error: Failure }>;

/** Like `call`, for a short list that is of use only whole: it follows the cursor to the end. */
export function everyPage<E extends Endpoint>(
  endpoint: E,
): { queryFn: (input: Input<E> | void, context: BaseQueryApi) => Outcome<E> } {
  const { queryFn } = call(endpoint, { background: true });
  return {
    async queryFn(input, context) {
      const items: ItemOf<E>[] = [];
      let cursor: string | null = null;
      do {
        const query = Object.assign({}, input as Input<E>, { cursor, limit: limits.pageSize });
        const outcome = await queryFn(query, context);
        if ('error' in outcome) return outcome;
        const page = outcome.data as Page<ItemOf<E>>;
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return { data: items };
    },
  };
}
