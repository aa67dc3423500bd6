import Fuse from 'fuse.js';
import type { Place } from '../api/places';
import { distanceKm, type Point } from '../distance';
import { isDelhiPincode, pincodeIn } from '../pincode';
import { type Mention, mentionReader } from './mentions';
import { groupBy, type NamedPlace, nameOf, soundOf } from './names';
import { pastedPoint } from './pasted-point';
import { isDetail, wordsOf } from './words';

export interface PlaceFinder {
  /**
   * Best first. Takes a name or its start in Latin or Devanagari letters, a PIN code, a whole address,
   * coordinates or a maps link. All but what the text plainly means is marked as a guess.
   */
  search(query: string, limit?: number): Place[];
  /** The closest place that `fits`, or nothing when none is close enough to describe the point. */
  nearest(point: Point, fits?: (place: Place) => boolean): Place | undefined;
}

const NEAR_KM = 5;
/** Places this close are the same neighbourhood, whichever of them was meant. */
const AGREE_KM = 3;
/** Fuzzy matching costs more for every 32 characters, and no place name needs more. */
const FUZZY_LENGTH = 32;
const MOST_PARTS = 12;
const MOST_WORDS_A_PART = 24;

const isOutside = ({ served }: Place): boolean => served === false;
const agree = (places: Place[]): boolean =>
  places.every((one) => places.every((other) => distanceKm(one, other) <= AGREE_KM));

function mostCentralFirst(places: Place[]): Place[] {
  const spread = (place: Place): number =>
    places.reduce((sum, other) => sum + distanceKm(place, other), 0);
  const spreads = new Map(places.map((place) => [place, spread(place)]));
  return [...places].sort((a, b) => (spreads.get(a) ?? 0) - (spreads.get(b) ?? 0));
}

/** A PIN code's places, led by the code itself, at the most central of them. */
function areaOf(pincode: string, members: Place[]): Place[] {
  const places = mostCentralFirst(members);
  const [centre] = places;
  if (!centre || isOutside(centre)) return places;
  const { lat, lon, name } = centre;
  const isWide = places.some((place) => !agree([place, centre]));
  const isRough = isWide || places.filter((place) => place.guess).length * 2 >= places.length;
  return [
    { name: pincode, lat, lon, pincode, near: name, ...(isRough && { guess: true }) },
    ...places,
  ];
}

interface Part {
  words: string[];
  mentions: Mention[];
}

/** The place that an address plainly means, if there is one. `area` holds its PIN code's places. */
function meantBy(parts: Part[], pincode: string | undefined, area: Place[]): Place | undefined {
  const mentions = parts.flatMap((part) => part.mentions);
  const named = mentions.flatMap(({ places }) => places);
  const clear = mentions.filter((mention) => mention.clear).flatMap(({ places }) => places);
  const [centre] = area;
  const town = clear.find(isOutside);
  if (pincode ? !isDelhiPincode(pincode) : town) return centre ?? town;
  if (centre) {
    const fits = (place: Place): boolean =>
      !isOutside(place) && (place.pincode === pincode || distanceKm(place, centre) <= AGREE_KM);
    // A name that is far from the PIN code leaves it open which of the two is wrong.
    return clear.find(fits) ?? named.find(fits) ?? (clear.length === 0 ? centre : undefined);
  }
  // An address ends with its town: "Model Town, Ludhiana" is not Delhi's.
  const last = parts.findLast(
    ({ words }) => !words.includes('near') && !words.every((_, at) => isDetail(words, at)),
  );
  const inDelhi = parts.at(-1)?.words.includes('delhi');
  return (inDelhi || !last || last.mentions.length > 0) && agree(clear) ? clear[0] : undefined;
}

/** Builds the index once; the app and the server's address endpoint search it the same way. */
export function placeFinder(known: NamedPlace[]): PlaceFinder {
  const rows = known.map(({ aliases = [], pincodeOnly, ...place }) => ({
    place,
    texts: pincodeOnly ? [] : [place.name, ...aliases],
  }));
  const places = rows.map(({ place }) => place);
  const names = rows
    .flatMap(({ place, texts }) => texts.map((text) => nameOf(text, place)))
    .sort((a, b) => a.sound.length - b.sound.length);
  const byPincode = groupBy(places, ({ pincode }) => pincode ?? '');
  const mentionsIn = mentionReader(names);
  const fuzzy = new Fuse(names, { keys: ['sound'], threshold: 0.34, ignoreLocation: true });

  function beginningLike(words: string[]): Place[] {
    const spelling = words.join('');
    const [sound, sounds] = [soundOf(spelling), words.map(soundOf)];
    if (!sound) return [];
    const soundTells = sound.length > 2 || /[^a-z\d]/.test(spelling);
    return [
      ...names.filter((name) => name.spelling.startsWith(spelling)),
      ...names.filter(
        (name) =>
          soundTells &&
          (name.sound.startsWith(sound) ||
            sounds.every((start) => name.sounds.some((own) => own.startsWith(start)))),
      ),
    ].map(({ place }) => place);
  }

  function resembling(parts: Part[]): Place[] {
    const telling = parts.map(({ words }) => words.filter((_, at) => !isDetail(words, at)));
    const sound = soundOf(telling.findLast((words) => words.length > 0)?.join('') ?? '');
    if (sound.length < 4) return [];
    return fuzzy.search(sound.slice(0, FUZZY_LENGTH)).map(({ item }) => item.place);
  }

  function search(query: string, limit = 8): Place[] {
    const point = pastedPoint(query);
    if (point)
      return [
        { ...point, name: `${point.lat.toFixed(5)}, ${point.lon.toFixed(5)}`, pincode: null },
      ];
    const text = query.replace(/https?:\/\/\S*/g, ' ');
    const pincode = pincodeIn(text);
    const area = pincode ? areaOf(pincode, byPincode.get(pincode) ?? []) : [];
    const worded = text
      .split(/[,;\n()]/)
      .map((part) => wordsOf(part).slice(-MOST_WORDS_A_PART))
      .filter((words) => words.length > 0)
      .slice(-MOST_PARTS);
    const parts = worded.map((words) => ({ words, mentions: mentionsIn(words, worded.flat()) }));
    const meant = meantBy(parts, pincode, area);
    if (pincode && !isDelhiPincode(pincode)) return meant ? [meant] : [];

    const mentions = parts.flatMap((part) => part.mentions).sort((a, b) => +b.clear - +a.clear);
    const direct = [
      ...(meant ? [meant] : []),
      ...mentions.filter(({ clear }) => clear).flatMap((mention) => mention.places),
      ...(pincode ? [] : beginningLike(worded.flat())),
      ...mentions.flatMap((mention) => [...mention.places, ...mention.siblings]),
      ...area,
    ];
    const found = direct.length > 0 ? direct : resembling(parts);
    return [...new Set(meant && isOutside(meant) ? found.filter(isOutside) : found)]
      .slice(0, limit)
      .map((place) => (place === meant ? place : { ...place, guess: true }));
  }

  function nearest(point: Point, fits: (place: Place) => boolean = () => true): Place | undefined {
    // A PIN code's centre may be listed as a place, but it does not name one.
    const named = places.filter(
      (place) => !place.near && /\D/.test(place.name) && distanceKm(point, place) < NEAR_KM,
    );
    return named
      .sort((a, b) => distanceKm(point, a) - distanceKm(point, b) || +!!a.guess - +!!b.guess)
      .find(fits);
  }

  return { search, nearest };
}
