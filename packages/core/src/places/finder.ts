import Fuse from 'fuse.js';
import type { Place } from '../api/places';
import { distanceKm, type Point } from '../distance';
import { soundKey } from '../sound-key';

export interface PlaceFinder {
  /** Best first. Takes a name or its start in Latin or Devanagari letters, a PIN code, or both. */
  search(query: string, limit?: number): Place[];
  /** The closest place, or nothing when none is close enough to describe the point. */
  nearest(point: Point): Place | undefined;
}

/** A place that may also be found under other names. */
export type NamedPlace = Place & { aliases?: string[] };

interface Entry {
  place: Place;
  spelling: string;
  sound: string;
  words: string[];
}

const NEAR_KM = 5;
/** Fuzzy matching costs more for every 32 characters, and no place name needs more. */
const FUZZY_LENGTH = 32;
const CITY_SUFFIX = /[\s,]+(new\s+|नई\s+)?(delhi|दिल्ली)(?=[\s,\d-]*$)/i;

const joined = (key: string): string => key.replaceAll(' ', '');

function entriesOf({ aliases = [], ...place }: NamedPlace): Entry[] {
  return [place.name, ...aliases].map((name) => {
    const key = soundKey(name);
    const words = [...key.split(' '), place.pincode ?? ''];
    return { place, spelling: name.toLowerCase(), sound: joined(key), words };
  });
}

/** Builds the index once; the app and the server's address endpoint search it the same way. */
export function placeFinder(places: NamedPlace[]): PlaceFinder {
  const entries = places.flatMap(entriesOf).sort((a, b) => a.sound.length - b.sound.length);
  const fuzzy = new Fuse(entries, { keys: ['sound'], threshold: 0.34, ignoreLocation: true });

  function matches(query: string): Entry[] {
    const spelling = query.trim().toLowerCase();
    const key = soundKey(spelling.replace(CITY_SUFFIX, ''));
    if (!key) return [];
    const sound = joined(key);
    const words = key.split(' ');
    const bestFirst: ((entry: Entry) => boolean)[] = [
      (entry): boolean => entry.spelling.startsWith(spelling),
      (entry): boolean => entry.sound.startsWith(sound) || entry.place.pincode === sound,
      (entry): boolean => words.every((word) => entry.words.some((own) => own.startsWith(word))),
    ];
    const direct = bestFirst.flatMap((test) => entries.filter(test));
    if (direct.length > 0 || /^\d+$/.test(sound)) return direct;
    return fuzzy.search(sound.replace(/\d{6}/, '').slice(0, FUZZY_LENGTH)).map(({ item }) => item);
  }

  return {
    search: (query, limit = 8) =>
      [...new Set(matches(query).map(({ place }) => place))].slice(0, limit),
    nearest(point): Place | undefined {
      let best: Place | undefined;
      let bestKm = NEAR_KM;
      for (const { place } of entries) {
        const km = distanceKm(point, place);
        // A PIN code's centre may be listed as a place, but it does not name one.
        if (km < bestKm && /\D/.test(place.name)) [best, bestKm] = [place, km];
      }
      return best;
    },
  };
}
