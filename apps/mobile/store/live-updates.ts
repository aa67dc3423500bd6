import { SECOND } from '@water/core';
import { onSocketEvent, openSocket, socketConnected } from '@/services/network/socket';
import type { AppThunk } from '.';
import { orderTag, serverApi, tagTypes } from './api/server';

type Tags = Parameters<typeof serverApi.util.invalidateTags>[0];

/** A first connection later than this has come through a stall, which the screens’ calls met too. */
const PROMPT_START = 10 * SECOND;

/** Opens the socket and turns its events into refetches. Returns the way to stop. */
export function followServer(): AppThunk<() => void> {
  return (dispatch) => {
    const refetch = (tags: Tags): void => void dispatch(serverApi.util.invalidateTags(tags));
    const startedAt = Date.now();
    let connectedBefore = false;
    const stops = [
      onSocketEvent('order:status', ({ orderId }) =>
        refetch(['Orders', orderTag(orderId), 'Tracking', 'Products', 'Team']),
      ),
      onSocketEvent('order:changed', ({ orderId }) =>
        refetch(['Orders', orderTag(orderId), 'Team']),
      ),
      onSocketEvent('schedule:changed', () => refetch(['Schedules'])),
      onSocketEvent('account:changed', () =>
        refetch([
          'Me',
          'Addresses',
          'Quote',
          'Invitations',
          'Shop',
          'Team',
          'Products',
          'Deletion',
        ]),
      ),
      onSocketEvent('notification', ({ kind }) =>
        refetch(kind.startsWith('review_') ? ['Notifications', 'Reviews'] : ['Notifications']),
      ),
      // Events are not replayed. Even the first connection opens after the screen's first fetch.
      socketConnected.subscribe(() => {
        if (!socketConnected.get()) return;
        const afterGap = connectedBefore || Date.now() - startedAt > PROMPT_START;
        refetch(afterGap ? [...tagTypes] : ['Orders', 'Order', 'Messages']);
        connectedBefore = true;
      }),
      openSocket(),
    ];
    return () => stops.forEach((stop) => stop());
  };
}
