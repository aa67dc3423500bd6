import { distanceKm, type Address, type Door, type Point } from '@water/core';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { hasLocationPermission, type PositionTrouble } from '@/services/location/position';
import { locate } from '@/store/slices/browsing';
import { useAddresses } from './useAddresses';
import { useAppDispatch, useAppSelector } from '@/hooks/state/useStore';

/** The one place that Home searches from, a supplier's page prices for and the cart orders to. */
export interface Doorstep extends Point, Door {
  pincode?: string;
  /** Set for a saved address. */
  address?: Address;
  /** Set for a searched place. With neither, this is the phone's position. */
  placeName?: string;
  /** The searched place is a town or PIN code outside Delhi. */
  knownOutside?: boolean;
}

/** Two fixes of a phone that has not moved can be this far apart. */
export const SAME_AREA_KM = 0.3;

interface Whereabouts {
  doorstep: Doorstep | undefined;
  /** Why there is no doorstep, when it is not merely still being found. */
  trouble: PositionTrouble | undefined;
  usesPosition: boolean;
}

export function useDoorstep(): Whereabouts {
  const { place, position, door, border, picked, locating } = useAppSelector(
    (state) => state.browsing,
  );
  const { addresses, chosen, error } = useAddresses();
  const address = picked ? undefined : chosen;
  const waiting = !picked && !addresses && !error;
  const doorstep = useMemo((): Doorstep | undefined => {
    if (address) {
      const { lat, lon, floor, hasLift } = address;
      return { lat, lon, floor, hasLift, address, pincode: address.pincode ?? undefined };
    }
    const point = place ?? position;
    if (waiting || !point) return undefined;
    const given = border && distanceKm(border, point) < SAME_AREA_KM ? border.pincode : undefined;
    const pincode = given ?? place?.pincode ?? undefined;
    return {
      lat: point.lat,
      lon: point.lon,
      pincode,
      ...door,
      placeName: place?.name,
      knownOutside: place?.served === false,
    };
  }, [address, waiting, place, position, door, border]);
  const usesPosition = !address && !waiting && !place;
  const failed = usesPosition && (locating === 'denied' || locating === 'unavailable');
  return { doorstep, usesPosition, trouble: failed ? locating : undefined };
}

/** Finds the phone when its position is wanted, and again on return from allowing it in Settings. */
export function useLocating({ usesPosition, trouble }: Whereabouts): void {
  const dispatch = useAppDispatch();
  const idle = useAppSelector((state) => state.browsing.locating === 'idle');
  useEffect(() => {
    if (usesPosition && idle) void dispatch(locate());
  }, [dispatch, usesPosition, idle]);
  useEffect(() => {
    if (trouble !== 'denied') return;
    const subscription = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await hasLocationPermission())) await dispatch(locate());
    });
    return () => subscription.remove();
  }, [dispatch, trouble]);
}
