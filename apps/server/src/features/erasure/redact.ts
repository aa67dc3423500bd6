import { soundKey } from '@water/core';

export const STRUCK_OUT = '[erased]';

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const GAP = '[^\\p{L}\\p{N}]{0,3}';
const ZEROS = ['0', '०', '０'].map((zero) => zero.charCodeAt(0));
/** A lone word that sounds shorter than this, such as "Ram", identifies nobody and is in many texts. */
const SHORTEST_LONE_NAME = 5;

function spell(digits: string): string {
  return [...digits]
    .map((digit) => `[${String.fromCharCode(...ZEROS.map((zero) => zero + Number(digit)))}]`)
    .join(GAP);
}

/** An E.164 Indian number with any prefix, separators and kind of digits. */
function phonePattern(phone: string): RegExp {
  const prefix = `(?:\\+?${spell('91')}${GAP})?(?:${spell('0')}${GAP})?`;
  return new RegExp(prefix + spell(phone.slice('+91'.length)), 'gu');
}

/** Strikes out runs of whole words that sound like the name, in Latin letters or Devanagari. */
function nameStriker(name: string): (text: string) => string {
  const sounds = new Map<string, string>();
  const soundOf = (word: string): string =>
    sounds.get(word) ?? (sounds.set(word, soundKey(word)).get(word) as string);
  const wanted = (name.match(WORD) ?? []).map(soundOf);
  if (wanted.length < 2 && wanted.join('').length < SHORTEST_LONE_NAME) return (text) => text;

  return (text) => {
    const words = [...text.matchAll(WORD)];
    let struck = '';
    let copiedTo = 0;
    words.forEach(({ index }, first) => {
      const run = words.slice(first, first + wanted.length);
      const last = run[wanted.length - 1];
      if (!last || index < copiedTo) return;
      if (!run.every(([word], place) => soundOf(word) === wanted[place])) return;
      struck += text.slice(copiedTo, index) + STRUCK_OUT;
      copiedTo = last.index + last[0].length;
    });
    return struck + text.slice(copiedTo);
  };
}

/** Makes a function that strikes one person's full name and phone number out of a text. */
export function redactor({
  name,
  phone,
}: {
  name: string;
  phone: string;
}): (text: string) => string {
  const number = phonePattern(phone);
  const strikeName = nameStriker(name);
  return (text) => strikeName(text.replace(number, STRUCK_OUT));
}
