import type { Message } from '@water/core';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useSocketEvent } from './useSocket';

interface History {
  currentData?: { pages: { items: Message[] }[] };
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
  fetchNextPage: () => unknown;
}

/** The fetched pages and what the socket has brought since, newest first and with no gap. */
export function useThread(orderId: string, history: History): Message[] {
  const { currentData, hasNextPage, isFetching, isError, fetchNextPage } = history;
  const [heard, setHeard] = useState<Message[]>([]);
  useSocketEvent('chat:message', (message) => {
    if (message.orderId === orderId) setHeard((earlier) => [message, ...earlier]);
  });

  const fetched = useMemo(() => currentData?.pages.flatMap((page) => page.items), [currentData]);
  // The time that the pages reach back to; empty once they hold the first message.
  const reach = fetched && ((hasNextPage && fetched.at(-1)?.at) || '');
  const furthest = useRef<string>(undefined);
  // After a drop, the same number of pages starts from the newest message and may fall short.
  useEffect(() => {
    if (reach === undefined || isFetching || isError) return;
    if (furthest.current !== undefined && reach > furthest.current) fetchNextPage();
    else furthest.current = reach;
  }, [reach, isFetching, isError, fetchNextPage]);

  return useMemo(() => {
    const all = [...heard.filter(({ at }) => at >= (reach ?? '')), ...(fetched ?? [])];
    const unique = [...new Map(all.map((message) => [message.id, message])).values()];
    return unique.sort((one, other) => other.at.localeCompare(one.at));
  }, [heard, fetched, reach]);
}
