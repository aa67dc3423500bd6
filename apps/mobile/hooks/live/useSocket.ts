import type { ServerEvent, ServerEventData } from '@water/core';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { onSocketEvent, socketConnected } from '@/services/network/socket';
import { useObservable } from '@/hooks/state/useObservable';
import { useOnline } from './useOnline';

export function useSocketEvent<E extends ServerEvent>(
  event: E,
  handler: (data: ServerEventData<E>) => void,
): void {
  const handle = useLatestCallback(handler);
  useEffect(() => onSocketEvent(event, handle), [event, handle]);
}

/** A socket takes a while to notice that the network has gone, so this asks both. */
export function useSocketConnected(): boolean {
  const connected = useObservable(socketConnected);
  return useOnline() && connected;
}
