import { soundKey } from '@water/core';

const STRUCK_OUT = '[erased]';

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
// Listed, because "anything but a letter" takes a second to compile thirteen times over.
const GAP = /[\s\-().,/_*\u200b-\u2015\u202a-\u202e]{0,3}/.source;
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
  return new RegExp(prefix + spell(phone.slice('+91'.length)), 'g');
}

interface Sound {
  key: string;
  consonants: string;
  devanagari: boolean;
}

function hear(word: string): Sound {
  const key = soundKey(word);
  return { key, consonants: key.replace(/[iu]/g, ''), devanagari: /[\u0900-\u097f]/.test(word) };
}

/** Between scripts only the consonants are dependable: वर्मा is written both Varma and Verma. */
function soundAlike(a: Sound, b: Sound): boolean {
  return a.devanagari === b.devanagari ? a.key === b.key : a.consonants === b.consonants;
}

/** Strikes out runs of whole words that sound like the name, in Latin letters or Devanagari. */
function nameStriker(name: string): (text: string) => string {
  const heard = new Map<string, Sound>();
  const soundOf = (word: string): Sound =>
    heard.get(word) ?? (heard.set(word, hear(word)).get(word) as Sound);
  const wanted = (name.match(WORD) ?? []).map(soundOf);
  if (wanted.length < 2 && (wanted[0]?.key.length ?? 0) < SHORTEST_LONE_NAME) return (text) => text;

  return (text) => {
    const words = [...text.matchAll(WORD)];
    let struck = '';
    let copiedTo = 0;
    words.forEach(({ index }, first) => {
      const run = words.slice(first, first + wanted.length);
      const last = run[wanted.length - 1];
      if (!last || index < copiedTo) return;
      if (!run.every(([word], place) => soundAlike(soundOf(word), wanted[place] as Sound))) return;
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
