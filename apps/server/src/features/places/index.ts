import { api } from '@water/core';
import { signalsMissed } from '../../platform/bus';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { geography, geographyImported, loadGeography } from './geography';

export const places: Feature = {
  routes: [
    route(api.findPlaces, ({ query: { q, lat, lon, limit } }) => {
      const finder = geography().places;
      if (q || lat === undefined || lon === undefined)
        return { items: finder.search(q ?? '', limit), nextCursor: null };
      const nearest = finder.nearest({ lat, lon });
      return { items: nearest ? [nearest] : [], nextCursor: null };
    }),

    route(api.getServedArea, () => geography().boundary),
  ],
  async start({ bus, db }) {
    for (const change of [geographyImported, signalsMissed])
      bus.subscribe(change, () => loadGeography(db));
    await loadGeography(db);
  },
};
