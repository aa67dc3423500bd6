import type { Point } from './distance';

/** A grid of 1 km squares over Delhi and about 20 km around it, numbered in rows from the south-west. */
export const SQUARES_A_SIDE = 100;

const SOUTH_WEST: Point = { lat: 28.2, lon: 76.6 };
const LAT_STEP = 1 / 111.195;
const MIDDLE_LAT = SOUTH_WEST.lat + (SQUARES_A_SIDE / 2) * LAT_STEP;
const LON_STEP = LAT_STEP / Math.cos((MIDDLE_LAT * Math.PI) / 180);

/** Kilometres from the grid's south-west corner. */
export interface GridPosition {
  north: number;
  east: number;
}

export function toGrid({ lat, lon }: Point): GridPosition {
  return { north: (lat - SOUTH_WEST.lat) / LAT_STEP, east: (lon - SOUTH_WEST.lon) / LON_STEP };
}

/** Null outside the grid. */
export function squareAt(point: Point): number | null {
  const { north, east } = toGrid(point);
  if (Math.min(north, east) < 0 || Math.max(north, east) >= SQUARES_A_SIDE) return null;
  return Math.floor(north) * SQUARES_A_SIDE + Math.floor(east);
}

/** A point on a square's diagonal: 0 is its south-west corner and 1 its north-east. */
export function pointIn(square: number, along: number): Point {
  return {
    lat: SOUTH_WEST.lat + (Math.floor(square / SQUARES_A_SIDE) + along) * LAT_STEP,
    lon: SOUTH_WEST.lon + ((square % SQUARES_A_SIDE) + along) * LON_STEP,
  };
}
