import type { Place } from '../api/places';
import { groupBy, type Name, soundOf } from './names';
import { endsPremises, isDetail, isNumber } from './words';

/** A run of words that is, in full, the name of one or more places. */
export interface Mention {
  /** Those with the sector or phase that was asked for, or failing that the locality itself. */
  places: Place[];
  /** Its other sectors and phases. */
  siblings: Place[];
  /** Nothing beside the words makes them part of some other name, as in "New Ashok Nagar". */
  clear: boolean;
}

const MOST_WORDS = 6;
/** Shorter sounds are shared by unrelated names: "Bawana" and "Bhawan". */
const TELLING_SOUND = 5;
/** "Okhla Extension" and "Rohini North" can lie kilometres from the place itself. */
const OUTSKIRT = /^(extension|north|south|east|west)$/;
const DEVANAGARI = /[\u0900-\u097f]/;

/** The number after "sector" or "phase" anywhere in the text, or else the one right after the name. */
function sectionOf(text: string[], after: string | undefined): string | undefined {
  const at = text.findIndex(
    (word, at) => /^(sector|phase)$/.test(word) && isNumber(text[at + 1] ?? ''),
  );
  if (at >= 0) return text[at + 1];
  return after && /^\d\d?$/.test(after) ? after : undefined;
}

/** Makes a reader of the places that one part of an address names. `text` is the whole address. */
export function mentionReader(names: Name[]): (part: string[], text: string[]) => Mention[] {
  const byStem = groupBy(names, ({ stem }) => stem);
  const bySound = groupBy(names, ({ stemSound }) => stemSound);

  function mentionAt(
    part: string[],
    text: string[],
    from: number,
    to: number,
  ): Mention | undefined {
    const isCity = /^(new ?)?delhi$/.test(part.slice(from, to).join(' '));
    if (isCity || (to - from === 1 && isDetail(part, from))) return;
    const stem = part.slice(from, to).join('');
    const sound = soundOf(stem);
    const inHindi = DEVANAGARI.test(stem);
    const soundTells = sound.length >= (inHindi ? TELLING_SOUND - 2 : TELLING_SOUND);
    const named = byStem.get(stem) ?? (soundTells ? bySound.get(sound) : undefined);
    if (!named) return;

    const number = sectionOf(text, part[to]);
    const numbered = named.filter((name) => number && name.number === number);
    const asTyped = named.filter((name) => name.spelling === part.slice(from).join(''));
    const whole = named.filter((name) => name.spelling === name.stem);
    const best = [numbered, asTyped, whole].find((list) => list.length > 0) ?? named;
    // Sectors lie kilometres apart, so one that is not known is not placed by the others.
    const lostSector = numbered.length === 0 && (text.includes('sector') || Number(number) > 9);
    const starts = from === 0 || isDetail(part, from - 1) || endsPremises(part[from - 1] ?? '');
    const nearAt = part.indexOf('near', to);
    const rest = part.slice(to, nearAt < 0 ? undefined : nearAt);
    const ends = rest.every((_, at) => isDetail(part, to + at));
    const isOutskirt = rest.some((word, at) => OUTSKIRT.test(word) && rest[at + 1] !== 'delhi');
    const isOutside = best.every(({ place }) => place.served === false);
    return {
      places: best.map(({ place }) => place),
      siblings: named.map(({ place }) => place),
      clear: isOutside ? ends : starts && ends && !lostSector && !isOutskirt,
    };
  }

  return (part, text) => {
    const mentions: Mention[] = [];
    for (let from = 0; from < part.length; from++) {
      for (let to = Math.min(part.length, from + MOST_WORDS); to > from; to--) {
        const mention = mentionAt(part, text, from, to);
        if (!mention) continue;
        mentions.push(mention);
        from = to - 1;
        break;
      }
    }
    return mentions;
  };
}
