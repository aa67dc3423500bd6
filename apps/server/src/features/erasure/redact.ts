import { ERASED_MARK } from '@water/core';
import { isEverydayWord } from './everyday-words';
import { nameKey, plainWord } from './name-key';

export type Strike = (text: string) => string;

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
/** What may part the words of one name. A comma or a sentence's end does not. */
const WITHIN_A_NAME = /^[\s\p{Cf}'’_-]+$/u;
/** A shorter lone word, such as "Ram", identifies nobody and is in many texts. */
const SHORTEST_LONE_NAME = 4;
/** A shorter key is shared with other words: Karan's with "karna". */
const SHORTEST_LONE_KEY = 5;

// Listed, because "anything but a letter" takes a second to compile thirteen times over.
const GAP = /[\s\-().,/_*\u200b-\u2015\u202a-\u202e]{0,3}/.source;
const ZEROS = ['0', '०', '０'].map((zero) => zero.charCodeAt(0));

function spell(digits: string): string {
  return [...digits]
    .map((digit) => `[${String.fromCharCode(...ZEROS.map((zero) => zero + Number(digit)))}]`)
    .join(GAP);
}

/** An E.164 Indian number with any prefix, separators and kind of digits. */
function phonePattern(phone: string): RegExp {
  const prefix = `(?:\\+?${spell('91')}${GAP})?(?:${spell('0')}${GAP})?`;
  return new RegExp(prefix + spell(phone.slice('+91'.length)), 'g');
}

export function numberStriker(phone: string): Strike {
  const number = phonePattern(phone);
  return (text) => text.replace(number, ERASED_MARK);
}

/** With no second word to confirm it, a name must be unlike anything else that people write. */
function loneNameStriker(name: string): Strike {
  const [plain, key] = [plainWord(name), nameKey(name)];
  if (plain.length < SHORTEST_LONE_NAME || isEverydayWord(name)) return (text) => text;
  const isName = (word: string): boolean =>
    key.length < SHORTEST_LONE_KEY ? plainWord(word) === plain : nameKey(word) === key;
  return (text) => text.replace(WORD, (word) => (isName(word) ? ERASED_MARK : word));
}

/** Strikes out the whole name, in any case, in Latin letters or Devanagari. */
export function nameStriker(name: string): Strike {
  const parts = name.match(WORD) ?? [];
  if (parts.length < 2) return loneNameStriker(parts[0] ?? '');
  const wanted = parts.map(nameKey);
  const gapsInName = name.split(WORD).slice(1);
  const keys = new Map<string, string>();
  const keyOf = (word: string): string =>
    keys.get(word) ?? (keys.set(word, nameKey(word)).get(word) as string);

  return (text) => {
    const words = [...text.matchAll(WORD)];
    const gaps = text.split(WORD).slice(1);
    const fits = (at: number, place: number): boolean => {
      const [word, gap = ''] = [words[at]?.[0], gaps[at]];
      if (word === undefined || keyOf(word) !== wanted[place]) return false;
      return place === wanted.length - 1 || gap === gapsInName[place] || WITHIN_A_NAME.test(gap);
    };
    let struck = '';
    let copiedTo = 0;
    words.forEach(({ index }, first) => {
      const last = words[first + wanted.length - 1];
      if (!last || index < copiedTo || !wanted.every((_, place) => fits(first + place, place)))
        return;
      struck += text.slice(copiedTo, index) + ERASED_MARK;
      copiedTo = last.index + last[0].length;
    });
    return struck + text.slice(copiedTo);
  };
}
