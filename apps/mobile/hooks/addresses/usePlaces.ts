import { skipToken } from '@reduxjs/toolkit/query';
import type { Place, Point } from '@water/core';
import type { PlaceFinder } from '@water/core/places';
import { useEffect, useMemo } from 'react';
import { useFindPlacesQuery } from '@/store/api/places';
import { observable } from '@/utils/observable';
import { useObservable } from '@/hooks/state/useObservable';
import { useSettled } from '@/hooks/state/useSettled';

const FROM_EACH_SOURCE = 6;
const bundled = observable<PlaceFinder | undefined>(undefined);

/** The bundled places, loaded and indexed when first `needed`. */
function useBundledPlaces(needed: boolean): PlaceFinder | undefined {
  const finder = useObservable(bundled);
  useEffect(() => {
    if (!needed || finder) return;
    import('@water/core/places').then(
      ({ placeFinder, bundledPlaces }) => bundled.set(bundled.get() ?? placeFinder(bundledPlaces)),
      // A browser that is offline cannot fetch them; the next use tries again.
      () => undefined,
    );
  }, [needed, finder]);
  return finder;
}

/** Bundled matches at once, joined by those that only the server knows. */
export function usePlaceSearch(typed: string): { places: Place[]; searching: boolean } {
  const text = typed.trim();
  const q = useSettled(text);
  const finder = useBundledPlaces(true);
  const server = useFindPlacesQuery(q ? { q, limit: FROM_EACH_SOURCE } : skipToken);
  const remote = q === text ? server.currentData?.items : undefined;
  const places = useMemo(() => {
    const found = [...(finder?.search(text, FROM_EACH_SOURCE) ?? []), ...(remote ?? [])];
    return [...new Map(found.map((place) => [placeKey(place), place])).values()];
  }, [finder, text, remote]);
  return { places, searching: q !== text || server.isFetching };
}

export function placeKey({ name, pincode }: Place): string {
  return `${name} ${pincode}`;
}

/** The place that names a point: the server's, or a bundled one when it cannot be reached. */
export function useNearestPlace(point: Point | undefined): Place | undefined {
  const server = useFindPlacesQuery(point ? { lat: point.lat, lon: point.lon } : skipToken);
  const finder = useBundledPlaces(server.isError);
  if (!point) return undefined;
  return server.isError ? finder?.nearest(point) : server.currentData?.items[0];
}
