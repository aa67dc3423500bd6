import { distanceKm, EARTH_RADIUS_KM, type Point } from '@water/core';
import type { IconName } from '@/components/ui';
import type { color } from '@/constants/theme';

export interface MapMarker {
  id: string;
  point: Point;
  kind: keyof typeof MARKER_LOOKS;
  label: string;
  /** A few characters, drawn in place of the icon. */
  text?: string;
  selected?: boolean;
  onPress?: () => void;
}

/** What a map shows, on a phone and on the web alike. */
export interface MapScene {
  markers?: MapMarker[];
  circle?: { centre: Point; radiusKm: number };
  route?: Point[];
  /** The points to frame; by default the markers and the circle. */
  fit?: Point[];
  /** The map frames again when this changes; by default, when markers come or go. */
  fitKey?: string | number;
  /** Told how much ground a point of the screen covers, whenever that changes. */
  onScale?: (kmPerPoint: number) => void;
  /** No panning or zooming, so that the page scrolls over it. */
  still?: boolean;
  /** Picking mode: the map moves under a fixed pin. */
  pin?: { point: Point; onMove: (point: Point) => void };
}

type MarkerLook = { icon: IconName } & Record<'fill' | 'ink', keyof typeof color>;

const MARKER_LOOKS = {
  shop: { icon: 'storefront', fill: 'brand', ink: 'onBrand' },
  home: { icon: 'home', fill: 'brandDark', ink: 'onBrand' },
  you: { icon: 'person', fill: 'brandLight', ink: 'onBrand' },
  driver: { icon: 'bicycle', fill: 'action', ink: 'brand' },
} satisfies Record<string, MarkerLook>;

export function lookOf({ kind, selected }: MapMarker): MarkerLook {
  return { ...MARKER_LOOKS[kind], ...(selected && { fill: 'action', ink: 'brand' }) };
}

/** Changes when a marker must be drawn again. */
export function lookKeyOf(marker: MapMarker): string {
  return [lookOf(marker).fill, marker.text].join();
}

/** How long a marker takes to glide to a new position. */
export const GLIDE_MS = 900;

export const CONNAUGHT_PLACE = { lat: 28.6315, lon: 77.2167 };
const RADIANS = Math.PI / 180;
const CLOSEST_VIEW_KM = 0.4;
const CITY_VIEW_KM = 15;
const SAME_SPOT_KM = 0.002;

export function isSameSpot(one: Point, other: Point): boolean {
  return distanceKm(one, other) < SAME_SPOT_KM;
}

function squareAround({ lat, lon }: Point, km: number): Point[] {
  const north = km / EARTH_RADIUS_KM / RADIANS;
  const east = north / Math.cos(lat * RADIANS);
  return [
    { lat: lat - north, lon: lon - east },
    { lat: lat + north, lon: lon + east },
  ];
}

/** The south-west and north-east corners of what should be in view. */
export function frameOf({ pin, fit, markers = [], circle }: MapScene): [Point, Point] {
  const shown = [
    ...markers.map((marker) => marker.point),
    ...(circle ? squareAround(circle.centre, circle.radiusKm) : []),
  ];
  const wanted = pin ? [pin.point] : fit?.length ? fit : shown;
  const points = wanted.length
    ? wanted.flatMap((point) => squareAround(point, CLOSEST_VIEW_KM))
    : squareAround(CONNAUGHT_PLACE, CITY_VIEW_KM);
  const corner = (pick: typeof Math.min): Point => ({
    lat: pick(...points.map(({ lat }) => lat)),
    lon: pick(...points.map(({ lon }) => lon)),
  });
  return [corner(Math.min), corner(Math.max)];
}

export function frameKeyOf({ fitKey, markers = [], circle }: MapScene): string | number {
  return fitKey ?? [...markers.map(({ id }) => id), circle?.radiusKm].join();
}
