import type { ServerEvent, ServerEventData } from '@water/core';
import { useEffect, useEffectEvent } from 'react';
import { onSocketEvent, socketConnected } from '@/services/socket';
import { useObservable } from './useObservable';
import { useOnline } from './useOnline';

export function useSocketEvent<E extends ServerEvent>(
  event: E,
  handler: (data: ServerEventData<E>) => void,
): void {
  const handle = useEffectEvent(handler);
  useEffect(() => onSocketEvent(event, (data) => handle(data)), [event]);
}

/** A socket takes a while to notice that the network has gone, so this asks both. */
export function useSocketConnected(): boolean {
  const connected = useObservable(socketConnected);
  return useOnline() && connected;
}
