/** Devanagari letters by their usual Latin spelling. A consonant's own "a" is added apart. */
// prettier-ignore
const LATIN: Record<string, string> = {
  अ: 'a', आ: 'a', इ: 'i', ई: 'i', उ: 'u', ऊ: 'u', ऋ: 'ri', ए: 'e', ऐ: 'ai', ओ: 'o', औ: 'au',
  'ा': 'a', 'ि': 'i', 'ी': 'i', 'ु': 'u', 'ू': 'u', 'ृ': 'ri', 'े': 'e', 'ै': 'ai', 'ो': 'o', 'ौ': 'au',
  'ॉ': 'o', 'ं': 'n', 'ँ': 'n', '्': '',
  क: 'k', ख: 'kh', ग: 'g', घ: 'gh', ङ: 'n', च: 'ch', छ: 'chh', ज: 'j', झ: 'jh', ञ: 'n',
  ट: 't', ठ: 'th', ड: 'd', ढ: 'dh', ण: 'n', त: 't', थ: 'th', द: 'd', ध: 'dh', न: 'n',
  प: 'p', फ: 'f', ब: 'b', भ: 'bh', म: 'm', य: 'y', र: 'r', ल: 'l', व: 'v',
  श: 'sh', ष: 'sh', स: 's', ह: 'h',
};

/** Applied in order. Each joins two spellings that one person might give their own name. */
const FOLDS: [RegExp, string][] = [
  [/ee/g, 'i'],
  [/oo/g, 'u'],
  [/ph/g, 'f'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/q/g, 'k'],
  [/x/g, 'ksh'],
  [/ngh$/, 'nh'],
  [/m(?=[bp])/g, 'n'],
  [/e(?=r[^aeiou])/g, 'a'],
  [/(.)\1+/g, '$1'],
  // Devanagari does not show which inner "a" is spoken: कमला is Kamla, and कमल is Kamal.
  [/(?<=[^aeiou])a(?=[^aeiou])/g, ''],
];

/** A word in one case and one Unicode form. */
export function plainWord(word: string): string {
  return word
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u093c]/g, '')
    .toLowerCase();
}

/**
 * The same for the spellings of one name, in Latin letters or Devanagari. Search's `soundKey` would
 * not do: it blurs vowels, which makes "sent" of सुनीता.
 */
export function nameKey(word: string): string {
  const latin = plainWord(word)
    .replace(/्[यरवण]$/, '$&ा')
    .replace(/[क-ह](?=[क-हअ-औंँ])/g, '$&ा')
    .replace(/[\u0900-\u0963]/g, (letter) => LATIN[letter] ?? letter);
  return FOLDS.reduce((key, [spelling, sound]) => key.replace(spelling, sound), latin);
}
