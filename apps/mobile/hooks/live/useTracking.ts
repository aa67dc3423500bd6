import { SECOND, type Tracking } from '@water/core';
import { useMemo, useState } from 'react';
import { useGetTrackingQuery } from '@/store/api/live';
import { useSocketEvent } from './useSocket';

type Ping = Pick<Tracking, 'route' | 'etaMinutes' | 'stopsAhead'> & {
  driver: NonNullable<Tracking['driver']>;
  heardAt: number;
};

export interface LiveTracking extends Tracking {
  /** When the driver was there, by this device's clock. */
  seenAt: number | null;
}

/** An order's whereabouts. Pings stay in the caller's own state, so that they redraw nothing else. */
export function useTracking(id: string): LiveTracking | undefined {
  const { currentData, fulfilledTimeStamp = 0 } = useGetTrackingQuery(
    { id },
    { refetchOnMountOrArgChange: true },
  );
  const [ping, setPing] = useState<Ping>();
  useSocketEvent('driver:ping', ({ orderId, route, etaMinutes, stopsAhead, ...driver }) => {
    if (orderId !== id) return;
    const heard = { driver, route, etaMinutes, stopsAhead, heardAt: Date.now() };
    setPing((last) => (last && last.driver.at >= driver.at ? last : heard));
  });

  return useMemo(() => {
    if (!currentData) return undefined;
    const isNewer = ping && ping.driver.at > (currentData.driver?.at ?? '');
    const { heardAt, ...latest } = {
      ...currentData,
      heardAt: fulfilledTimeStamp,
      ...(isNewer && ping),
    };
    return { ...latest, seenAt: latest.driver && heardAt - latest.driver.ageSeconds * SECOND };
  }, [currentData, fulfilledTimeStamp, ping]);
}
