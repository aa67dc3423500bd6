import { SECOND, type Message } from '@water/core';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { fitsOneFrame, sendOverSocket } from '@/services/network/socket';
import { toast } from '@/services/feedback/toast';
import {
  useListMessagesInfiniteQuery,
  useMarkMessagesReadMutation,
  useMarkNotificationsReadMutation,
} from '@/store/api/live';
import { asFailure, describeFailure, isOutage } from '@/utils/failures';
import { useInFront } from '@/hooks/screen/useInFront';
import { useNextPage } from '@/hooks/screen/useNextPage';
import { useThread } from './useThread';

/** The same words within this time are one message, tapped twice. */
const DOUBLE_TAP = SECOND;

/** A message of mine that the server has not yet shown back. */
export interface Unsent {
  clientId: string;
  text: string;
  /** `unconfirmed`: no answer came, so it may have arrived. */
  failed: false | 'refused' | 'unconfirmed';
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

export function useChat(orderId: string, unread = 0): Chat {
  const history = useListMessagesInfiniteQuery(
    { id: orderId },
    { refetchOnMountOrArgChange: true },
  );
  const loadOlder = useNextPage(history);
  const messages = useThread(orderId, history);
  const pages = history.currentData?.pages;
  const [outbox, setOutbox] = useState<Unsent[]>([]);
  const lastSent = useRef({ text: '', at: 0 });

  const [markRead] = useMarkNotificationsReadMutation();
  const inFront = useInFront();
  const newestId = messages[0]?.id;
  useEffect(() => {
    if (newestId && inFront) void markRead({ chatOf: orderId });
  }, [inFront, markRead, newestId, orderId]);

  const [markMessagesRead] = useMarkMessagesReadMutation();
  const isShown = pages !== undefined;
  useEffect(() => {
    if (unread > 0 && isShown && inFront) void markMessagesRead({ id: orderId, upTo: newestId });
  }, [inFront, isShown, markMessagesRead, newestId, orderId, unread]);

  const send = async (text: string, clientId: string = randomUUID()): Promise<void> => {
    if (lastSent.current.text === text && Math.abs(Date.now() - lastSent.current.at) < DOUBLE_TAP)
      return;
    lastSent.current = { text, at: Date.now() };
    const keep = (failed: Unsent['failed']): void =>
      setOutbox((all) => [
        { clientId, text, failed },
        ...all.filter((it) => it.clientId !== clientId),
      ]);
    keep(false);
    try {
      await sendOverSocket('chat:send', { orderId, text, clientId });
    } catch (error) {
      lastSent.current = { text: '', at: 0 };
      keep(isOutage(error) ? 'unconfirmed' : 'refused');
      if (!isOutage(error)) toast.error(describeFailure(error));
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
