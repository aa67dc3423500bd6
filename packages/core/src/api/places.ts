import { z } from 'zod';
import { limits } from '../limits';
import { defineEndpoints } from './endpoint';
import * as field from './fields';

export const DELHI = 'DEL';
/** The city code of a supplier that stands in none. */
export const OUTSIDE = 'OUTSIDE';

export const placeSchema = field.point.extend({
  name: z.string(),
  pincode: z.string().nullable(),
  /** For a place with no position of its own: the one next to it, whose position it is given. */
  near: z.string().optional(),
  /** False outside Delhi. */
  served: z.boolean().optional(),
  /** The text may mean this place, or its position is rough. Only a person should choose it. */
  guess: z.boolean().optional(),
});
export type Place = z.output<typeof placeSchema>;

export const placeEndpoints = defineEndpoints({
  findPlaces: {
    method: 'GET',
    path: '/places',
    summary: 'The best matches for `q`, or the place nearest to `lat` and `lon`',
    access: 'signed_in',
    query: field.pageQuery
      .extend({
        q: field.textUpTo(limits.placeQuery).optional(),
        lat: field.queryNumber(field.lat).optional(),
        lon: field.queryNumber(field.lon).optional(),
        pincode: field.pincode.optional(),
      })
      .refine(({ q, lat, lon }) => q !== undefined || (lat !== undefined && lon !== undefined), {
        path: ['q'],
        error: 'is needed, or else both lat and lon',
      }),
    reply: field.pageOf(placeSchema).extend({
      /** For a point: it is so near the border that its PIN code decides which side it is on. */
      nearBorder: z.boolean().optional(),
    }),
  },
  getServedArea: {
    method: 'GET',
    path: '/places/boundary',
    summary: 'The served area as GeoJSON MultiPolygon coordinates, for drawing',
    access: 'signed_in',
    reply: z.object({
      coordinates: z.array(z.array(z.array(z.array(z.number())))),
      credit: z.string(),
    }),
  },
});
