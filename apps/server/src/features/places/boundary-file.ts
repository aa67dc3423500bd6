import { field, limits } from '@water/core';
import { z } from 'zod';
import { ImportError, parseJson, positionProblem } from './import-file';

export interface Boundary {
  /** GeoJSON MultiPolygon coordinates. */
  coordinates: number[][][][];
  credit: string;
}

const position = z.tuple([z.number(), z.number()], z.number()).transform(([lon, lat], context) => {
  const problem = positionProblem({ lat, lon });
  if (problem) context.addIssue(`${problem} (GeoJSON puts longitude first, in degrees)`);
  return [lon, lat];
});

const ring = z
  .array(position)
  .refine((points) => new Set(points.map(String)).size >= 3, 'a ring needs three corners or more')
  .refine((points) => String(points[0]) === String(points.at(-1)), 'a ring must end at its start');
const polygon = z.array(ring).min(1, 'a polygon needs a ring');

const shapes = [
  z.object({ type: z.literal('Polygon'), coordinates: polygon }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygon).min(1) }),
] as const;
const feature = z.object({
  type: z.literal('Feature'),
  geometry: z.discriminatedUnion('type', shapes, 'must be a Polygon or MultiPolygon'),
});
const collection = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(feature).min(1, 'holds no polygon'),
});
const geoJson = z.discriminatedUnion(
  'type',
  [...shapes, feature, collection],
  'must be a GeoJSON Polygon, MultiPolygon, Feature or FeatureCollection',
);
const credited = z.object({ attribution: field.textUpTo(limits.line).default('') });

function polygonsOf(part: z.output<typeof geoJson>): Boundary['coordinates'] {
  if (part.type === 'FeatureCollection') return part.features.flatMap(polygonsOf);
  if (part.type === 'Feature') return polygonsOf(part.geometry);
  return part.type === 'Polygon' ? [part.coordinates] : part.coordinates;
}

function checked<T>(schema: z.ZodType<T>, json: unknown): T {
  const { data, error } = schema.safeParse(json);
  if (!error) return data;
  const [{ path, message }] = error.issues as [z.core.$ZodIssue];
  throw new ImportError(`At ${z.core.toDotPath(path) || 'the top'}: ${message}.`);
}

/** The union of every polygon in a GeoJSON text, credited to its `attribution`. */
export function parseBoundary(text: string): Boundary {
  const json = parseJson(text);
  return {
    coordinates: polygonsOf(checked(geoJson, json)),
    credit: checked(credited, json).attribution,
  };
}
