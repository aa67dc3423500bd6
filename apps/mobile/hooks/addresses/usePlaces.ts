import { skipToken } from '@reduxjs/toolkit/query';
import type { Place, Point } from '@water/core';
import type { PlaceFinder } from '@water/core/places';
import { useEffect, useMemo } from 'react';
import { useFindPlacesQuery } from '@/store/api/places';
import { observable } from '@/utils/observable';
import { useObservable } from '@/hooks/state/useObservable';
import { useSettled } from '@/hooks/state/useSettled';

const MATCHES = 8;
const bundled = observable<PlaceFinder | undefined>(undefined);

/** The bundled places, loaded and indexed when first searched. */
function useBundledPlaces(): PlaceFinder | undefined {
  const finder = useObservable(bundled);
  useEffect(() => {
    if (finder) return;
    import('@water/core/places').then(
      ({ placeFinder, knownPlaces }) => bundled.set(bundled.get() ?? placeFinder(knownPlaces)),
      // A browser that is offline cannot fetch them; the next use tries again.
      () => undefined,
    );
  }, [finder]);
  return finder;
}

/** Bundled matches at once; then the server's, which also knows the operator's imports. */
export function usePlaceSearch(typed: string): { places: Place[]; searching: boolean } {
  const text = typed.trim();
  const q = useSettled(text);
  const finder = useBundledPlaces();
  const server = useFindPlacesQuery(q ? { q, limit: MATCHES } : skipToken);
  const remote = q === text ? server.currentData?.items : undefined;
  const places = useMemo(
    () => remote ?? finder?.search(text, MATCHES) ?? [],
    [finder, text, remote],
  );
  return { places, searching: q !== text || server.isFetching };
}

interface Surroundings {
  /** The place that names the point. Only the server knows which side of the border to look on. */
  nearest: Place | undefined;
  nearBorder: boolean;
}

export function useSurroundings(spot: (Point & { pincode?: string }) | undefined): Surroundings {
  const { currentData } = useFindPlacesQuery(
    spot ? { lat: spot.lat, lon: spot.lon, pincode: spot.pincode } : skipToken,
  );
  const answer = spot && currentData;
  return { nearest: answer?.items[0], nearBorder: answer?.nearBorder ?? false };
}
