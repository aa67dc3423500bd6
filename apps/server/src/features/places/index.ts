import { api, type Place } from '@water/core';
import { signalsMissed } from '../../platform/bus';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import {
  cityAt,
  geography,
  geographyImported,
  isNearBorder,
  loadGeography,
  type Spot,
} from './geography';

/** The boundary in use has the last word, except where it cannot tell and the list can. */
function withSide({ served, ...place }: Place): Place {
  const unsure = !place.pincode && isNearBorder(place);
  const outside = unsure ? served === false : cityAt(place) === null;
  return outside ? { ...place, served: false } : place;
}

/** A door is named only after a place on its own side of the border, so not while that is unknown. */
function namesOf(spot: Spot): Place[] {
  if (!spot.pincode && isNearBorder(spot)) return [];
  const inside = cityAt(spot) !== null;
  const nearest = geography().places.nearest(spot, (place) => (cityAt(place) !== null) === inside);
  return nearest ? [withSide(nearest)] : [];
}

export const places: Feature = {
  routes: [
    route(api.findPlaces, ({ query: { q, lat, lon, pincode, limit } }) => {
      if (q || lat === undefined || lon === undefined) {
        const items = geography().places.search(q ?? '', limit);
        return { items: items.map(withSide), nextCursor: null };
      }
      const spot = { lat, lon, pincode };
      return { items: namesOf(spot), nextCursor: null, nearBorder: isNearBorder(spot) };
    }),

    route(api.getServedArea, () => geography().boundary),
  ],
  async start({ bus, db }) {
    for (const change of [geographyImported, signalsMissed])
      bus.subscribe(change, () => loadGeography(db));
    await loadGeography(db);
  },
};
