import type { ProductKind } from '@water/core';
import { Lru } from 'toad-cache';
import { type Reading, termsOfPhrase, wordsFound } from '../suppliers/search-terms';
import type { Offer } from '../suppliers/tables';
import type { Match } from './search-row';

/** The same few brands are on most shelves, and working out their terms costs more than the query. */
const knownTerms = new Lru<string[]>(5000);

function termsOf(phrase: string): string[] {
  let terms = knownTerms.get(phrase);
  if (!terms) knownTerms.set(phrase, (terms = termsOfPhrase(phrase)));
  return terms;
}

export const cheapestOf = (offers: Offer[], kind: ProductKind): Offer | undefined =>
  offers.find((offer) => offer[1] === kind);

/** A supplier's offers that a search is after, or null if it has what was typed only in the other kind. */
type Chooser = (supplier: Pick<Match, 'name' | 'offers'>) => Offer[] | null;

/** Chooses the brands that have most of the words; or, if the text is the supplier's name, every brand. */
export function offerChooser(reading: Reading | null, kind: ProductKind | undefined): Chooser {
  if (!reading) return ({ offers }) => offers;
  const scores = new Map<string, number>();
  const scoreOf = (phrase: string): number => {
    let score = scores.get(phrase);
    if (score === undefined) scores.set(phrase, (score = wordsFound(reading, termsOf(phrase))));
    return score;
  };
  return ({ name, offers }) => {
    let best = 0;
    let matched: Offer[] = [];
    for (const offer of offers) {
      const score = scoreOf(offer[0]);
      if (score > best) [best, matched] = [score, [offer]];
      else if (score > 0 && score === best) matched.push(offer);
    }
    if (best === 0) return offers;
    const isNamed = (): boolean => scoreOf(name) >= reading.needed;
    if (best < reading.words.length && isNamed() && scoreOf(name) > best) return offers;
    if (!kind || cheapestOf(matched, kind)) return matched;
    return isNamed() ? offers : null;
  };
}
