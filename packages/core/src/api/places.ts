import { z } from 'zod';
import { limits } from '../limits';
import { defineEndpoints } from './endpoint';
import * as field from './fields';

export const DELHI = 'DEL';

export const placeSchema = field.point.extend({ name: z.string(), pincode: z.string().nullable() });
export type Place = z.output<typeof placeSchema>;

export const placeEndpoints = defineEndpoints({
  findPlaces: {
    method: 'GET',
    path: '/places',
    summary: 'The best matches for `q`, or the place nearest to `lat` and `lon`',
    access: 'signed_in',
    query: field.pageQuery
      .extend({
        q: field.textUpTo(limits.name).optional(),
        lat: field.queryNumber(field.lat).optional(),
        lon: field.queryNumber(field.lon).optional(),
      })
      .refine(({ q, lat, lon }) => q !== undefined || (lat !== undefined && lon !== undefined), {
        path: ['q'],
        error: 'is needed, or else both lat and lon',
      }),
    reply: field.pageOf(placeSchema),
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
