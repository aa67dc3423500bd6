import { cleanTyped } from './text';

/** Titles, and the prefixes that stand before the name that a person is called by. */
const TITLES = new Set(
  `mr mrs ms miss mx dr doctor prof er adv ca capt col lt maj gen sh shri shree sri smt shrimati
  km kum sushri pt pandit sardar haji mohd md mohammad mohammed muhammad mohamed
  डॉ डा डॉक्टर प्रो श्री श्रीमती सुश्री कु पं पंडित सरदार हाजी मो मोहम्मद मुहम्मद`.split(/\s+/),
);
/** A Latin letter, capitals run together, or a letter's name in Devanagari. */
const INITIALS =
  /^(?:[A-Za-z]|[B-DF-HJ-NP-TV-XZ]{2,3}|ए|बी|सी|डी|ई|जी|एच|जे|के|एल|एम|एन|ओ|पी|आर|एस|टी|यू|वी)$/;

/** "Anita" of "Dr. Anita Rao", "Lakshmi" of "K. Lakshmi". A name with nothing else gives its last word. */
export function givenName(name: string): string {
  const words = name.split(/[\s.,॰]+/).filter(cleanTyped);
  const isCalledBy = (word: string): boolean =>
    !TITLES.has(cleanTyped(word).toLowerCase()) && !INITIALS.test(cleanTyped(word));
  return words.find(isCalledBy) ?? words.at(-1) ?? '';
}
