import type { Place } from '../api/places';

/** The room that one label needs, in pixels. */
export const LABEL_ROOM = { width: 110, height: 40 };

interface Pixel {
  x: number;
  y: number;
}

/** Those of the places in view that a map can name without overlap. */
export function placesToLabel(inView: Place[], pixelOf: (place: Place) => Pixel): Place[] {
  const taken: Pixel[] = [];
  // The list ranks nothing, and a locality's name tends to be shorter than a post office's.
  return inView
    .filter(({ name }) => !/[.\d]|[A-Z]{2}/.test(name))
    .sort((one, other) => one.name.length - other.name.length)
    .filter((place) => {
      const spot = pixelOf(place);
      const overlaps = ({ x, y }: Pixel): boolean =>
        Math.abs(x - spot.x) < LABEL_ROOM.width && Math.abs(y - spot.y) < LABEL_ROOM.height;
      return !taken.some(overlaps) && taken.push(spot) > 0;
    });
}
