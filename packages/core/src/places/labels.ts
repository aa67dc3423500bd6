import type { Place } from '../api/places';
import type { Point } from '../distance';

/** The room that one label needs, in pixels. */
export const LABEL_ROOM = { width: 110, height: 40 };
/** How far a label's middle stays from the edges, so that it shows whole and clears the scale. */
const EDGE = { x: 40, top: 12, bottom: 44 };
/** How far it stays from the middle of a marker. */
const MARKER_ROOM = { width: 60, height: 32 };
/** A label sits on its place, or failing that just right or left of it. */
const SHIFTS = [0, 40, -40];

interface Pixel {
  x: number;
  y: number;
}

interface Label extends Pixel {
  name: string;
}

interface MapView {
  size: Pixel;
  pixelOf: (point: Point) => Pixel;
  markers?: Point[];
}

/** Where a map can write names with none cut off, under a marker or on another name. */
export function layOutLabels(places: Place[], { size, pixelOf, markers = [] }: MapView): Label[] {
  const covered = markers.map(pixelOf);
  const isClear = (spot: Pixel): boolean =>
    spot.x >= EDGE.x &&
    spot.x <= size.x - EDGE.x &&
    spot.y >= EDGE.top &&
    spot.y <= size.y - EDGE.bottom &&
    !isNearAny(spot, covered, MARKER_ROOM);
  // The list ranks nothing, and a locality's name tends to be shorter than a post office's.
  const ranked = places
    .filter(({ name }) => !/[.\d]|[A-Z]{2}/.test(name))
    .sort((one, other) => one.name.length - other.name.length);
  const labels: Label[] = [];
  for (const place of ranked) {
    const { x, y } = pixelOf(place);
    const spot = SHIFTS.map((shift) => ({ x: x + shift, y })).find(isClear);
    if (spot && !isNearAny(spot, labels, LABEL_ROOM)) labels.push({ name: place.name, ...spot });
  }
  return labels;
}

function isNearAny(spot: Pixel, others: Pixel[], { width, height }: typeof LABEL_ROOM): boolean {
  return others.some(({ x, y }) => Math.abs(x - spot.x) < width && Math.abs(y - spot.y) < height);
}
