import { EARTH_RADIUS_KM } from '@water/core';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { isOneOf } from '../../platform/database/columns';
import { settings } from '../settings/tables';
import { suppliers } from './tables';

// Who delivers where, for search, quote, placement and reorder alike. Each fragment speaks of a row
// of `suppliers`, and takes columns, placeholders or plain values.

/** Five centimetres, so that rounding cannot push a point on the very edge outside. */
const EDGE_SLACK_KM = 0.00005;

export const isApproved = isOneOf(suppliers.status, ['approved']);

/** Approved, with a licence that holds on `today`, which is `indianDay(now)`. */
export function isListed(today: SQLWrapper | string): SQL<boolean> {
  return sql`(${isApproved} and coalesce(${suppliers.fssaiExpiresOn} >= ${today}::date, true))`;
}

/** False for null, which is what `cityAt` gives outside every city. */
export function isServed(cityCode: SQLWrapper | string | null): SQL<boolean> {
  const served = sql`(select ${settings.servedCities} from ${settings})`;
  return sql`coalesce(${cityCode}::text = any(${served}::text[]), false)`;
}

/** Where this fails, the refusal is `supplier_unavailable`. */
export function isAvailable(today: SQLWrapper | string): SQL<boolean> {
  return sql`(${isListed(today)} and ${isServed(suppliers.cityCode)})`;
}

/** Where this fails, or the point's own city is not served, the refusal is `out_of_range`. */
export function isInRadius(lat: SQLWrapper | number, lon: SQLWrapper | number): SQL<boolean> {
  const haversine = sql`(1 - cosd(${suppliers.lat} - ${lat}::float8)
    + cosd(${suppliers.lat}) * cosd(${lat}::float8) * (1 - cosd(${suppliers.lon} - ${lon}::float8))) / 2`;
  return sql`(${sql.raw(String(2 * EARTH_RADIUS_KM))} * asin(least(1, sqrt(${haversine})))
    <= ${suppliers.serviceRadiusKm} + ${sql.raw(String(EDGE_SLACK_KM))})`;
}
