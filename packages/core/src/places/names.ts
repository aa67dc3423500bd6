import type { Place } from '../api/places';
import { soundKey } from '../sound-key';
import { isNumber, wordsOf } from './words';

/** A place as the finder is given it. */
export type NamedPlace = Place & {
  aliases?: string[];
  /** It stands for a whole PIN code, and is not found by its name. */
  pincodeOnly?: boolean;
};

/** One of a place's names, in the forms that text is compared with. */
export interface Name {
  place: Place;
  /** "rohinisector15", and how it sounds. */
  spelling: string;
  sound: string;
  /** How each word sounds. */
  sounds: string[];
  /** "rohini": the name without its sector, phase or block. */
  stem: string;
  stemSound: string;
  number: string | undefined;
}

const SECTION = /^(sector|phase|block|pocket|village|main)$/;

export const soundOf = (spelling: string): string => soundKey(spelling).replaceAll(' ', '');

export function nameOf(text: string, place: Place): Name {
  const words = wordsOf(text);
  const isInitials = words.every((word) => word.length === 1);
  const isSection = (word: string): boolean =>
    SECTION.test(word) || isNumber(word) || (word.length === 1 && !isInitials);
  const end = words.findLastIndex((word) => !isSection(word)) + 1 || words.length;
  const [spelling, stem] = [words.join(''), words.slice(0, end).join('')];
  const sound = soundOf(spelling);
  return {
    place,
    spelling,
    sound,
    sounds: words.map(soundOf),
    stem,
    stemSound: stem === spelling ? sound : soundOf(stem),
    number: words.slice(end).find(isNumber),
  };
}

export function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}
