import type { Message } from '@water/core';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useState } from 'react';
import { fitsOneFrame, sendOverSocket } from '@/services/network/socket';
import { toast } from '@/services/feedback/toast';
import { useListMessagesInfiniteQuery, useMarkNotificationsReadMutation } from '@/store/api/live';
import { asFailure, describeFailure } from '@/utils/failures';
import { useInFront } from '@/hooks/screen/useInFront';
import { useNextPage } from '@/hooks/screen/useNextPage';
import { useSocketEvent } from './useSocket';

/** A message of mine that the server has not yet shown back. */
export interface Unsent {
  clientId: string;
  text: string;
  failed: boolean;
}

export interface Chat {
  history: { currentData?: object; error?: unknown; isFetching: boolean; refetch: () => unknown };
  loadOlder: () => void;
  /** Newest first, as is `unsent`. */
  messages: Message[];
  unsent: Unsent[];
  closed: boolean;
  openToAdmins: boolean;
  /** Emoji and conjuncts take many bytes each, so fewer of them can be sent at once. */
  fits: (text: string) => boolean;
  /** Given an earlier try's `clientId`, it makes no second message. */
  send: (text: string, clientId?: string) => Promise<void>;
}

export function useChat(orderId: string): Chat {
  const history = useListMessagesInfiniteQuery(
    { id: orderId },
    { refetchOnMountOrArgChange: true },
  );
  const loadOlder = useNextPage(history);
  const [heard, setHeard] = useState<Message[]>([]);
  const [outbox, setOutbox] = useState<Unsent[]>([]);
  useSocketEvent('chat:message', (message) => {
    if (message.orderId === orderId) setHeard((earlier) => [message, ...earlier]);
  });

  const pages = history.currentData?.pages;
  const messages = useMemo(() => {
    const all = [...heard, ...(pages ?? []).flatMap((page) => page.items)];
    const unique = [...new Map(all.map((message) => [message.id, message])).values()];
    return unique.sort((one, other) => other.at.localeCompare(one.at));
  }, [heard, pages]);

  const [markRead] = useMarkNotificationsReadMutation();
  const inFront = useInFront();
  const newestId = messages[0]?.id;
  useEffect(() => {
    if (newestId && inFront) void markRead({ chatOf: orderId });
  }, [inFront, markRead, newestId, orderId]);

  const send = async (text: string, clientId: string = randomUUID()): Promise<void> => {
    const keep = (failed: boolean): void =>
      setOutbox((all) => [
        { clientId, text, failed },
        ...all.filter((it) => it.clientId !== clientId),
      ]);
    keep(false);
    try {
      await sendOverSocket('chat:send', { orderId, text, clientId });
    } catch (error) {
      keep(true);
      toast.error(describeFailure(error));
      if (asFailure(error).cause === 'chat_closed') void history.refetch();
    }
  };

  return {
    history,
    loadOlder,
    messages,
    unsent: outbox.filter(({ clientId }) => !messages.some((it) => it.clientId === clientId)),
    closed: pages?.[0]?.readOnly ?? false,
    openToAdmins: pages?.[0]?.openToAdmins ?? false,
    fits: (text) => fitsOneFrame('chat:send', { orderId, text, clientId: randomUUID() }),
    send,
  };
}
