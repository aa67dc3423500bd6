// English spelling and Devanagari disagree on too much for one key: "Nature" is नेचर and "Sunrise" is
// सनराइज. So a word is reduced to its consonants, the colour of its first vowel, and whether it ends in
// one. Devanagari says these plainly; a Latin spelling gives each way that it might be said.

const MOST_READINGS = 12;

// prettier-ignore
const SAID: Record<string, string> = {
  a: 'अआा', i: 'इईएऐऍिीेैॅ', u: 'उऊओऔऑुूोौॉ', ri: 'ऋृ',
  k: 'कख', g: 'गघ', c: 'चछ', j: 'जझ', t: 'टठतथ', d: 'डढदध', n: 'ङञणनंँ', p: 'प', f: 'फ', b: 'बभ',
  m: 'म', y: 'य', r: 'र', l: 'लळ', v: 'व', s: 'शषस', h: 'ह', '': '़्ः',
};
const SOUND_OF = new Map(
  Object.entries(SAID).flatMap(([sound, letters]) =>
    [...letters].map((one) => [one, sound] as const),
  ),
);

/** Tried in order at each place in a Latin word. `a`, `i` and `u` are the three colours of vowel. */
// prettier-ignore
const SPELLINGS: [RegExp, string[]][] = (
  [
    ['[ts]s?ion', 'san'], ['ture', 'car'], ['sure', 'sar|jar'], ['[cst]i(?=[aeo])', 's|si|ti'],
    ['igh', 'a'], ['[ao]ugh', 'u'], ['ph', 'f'], ['t?chh?', 'c|k'], ['ck', 'k'], ['que$', 'k'],
    ['qu', 'kv|ku'], ['q', 'k'], ['x', 'ks'], ['z', 'j'], ['d?g(?=[eiy])', 'g|j'], ['c(?=[eiy])', 's'],
    ['c', 'k'], ['^kn', 'n'], ['wh', 'v'], ['(?<=[aeiouy])s(?=[aeiouy])|(?<=[^s])s$', 's|j'],
    ['(?<=[bdgjkrst])h', ''], ['(?<=[aeiou].*[^aeiou])e(?=s?$)', '|i'],
    ['ee|ey', 'i'], ['ea|ie|ei', 'i|a'], ['oo', 'u'], ['a[iy](?![aeiou])', 'i|a'],
    ['ew|ue', 'u|iv'], ['[ao]w', 'u|av'], ['[ao]u', 'u|a'], ['w', 'v'],
    ['[iy](?=[^aeiouy][lr]?[eo]|nd|[aeo])', 'i|a'], ['y(?![aeiou])', 'i|a'], ['i', 'i'],
    ['[ae](?=.)', 'a|i'], ['e', 'i'], ['[ou](?=.)', 'u|a'], ['o', 'u'],
  ] as const
).map(([spelling, sounds]) => [new RegExp(spelling, 'y'), sounds.split('|')]);

function keyOf(said: string): string {
  const sounds = said
    .replace(/m(?=[bp])/g, 'n')
    .replace(/y$/, 'i')
    .replaceAll('y', '');
  const consonants = sounds.replace(/[aiu]/g, '').replace(/(.)\1+/g, '$1');
  const vowelAt = (end: RegExp): string => (end.test(sounds) ? '_' : '');
  return `${/[aiu]/.exec(sounds)?.[0] ?? 'a'}${vowelAt(/^[aiu]/)}${consonants}${vowelAt(/[aiu]$/)}`;
}

function latinKeys(word: string): string[] {
  let readings = [''];
  for (let at = 0; at < word.length;) {
    const rule = SPELLINGS.find(([spelling]) =>
      Object.assign(spelling, { lastIndex: at }).test(word),
    );
    const sounds = rule?.[1] ?? [word.charAt(at)];
    at = rule?.[0].lastIndex ?? at + 1;
    // Only the first vowel's colour counts, so later ones need not multiply the readings.
    const longer = readings.flatMap((said) =>
      sounds.map((sound) => said + (/[aiu]/.test(said) ? sound.replace(/[iu]/g, 'a') : sound)),
    );
    readings = [...new Set(longer)].slice(0, MOST_READINGS);
  }
  return readings.map(keyOf);
}

function devanagariKeys(word: string): string[] {
  // A consonant with no sign after it carries an "a", except at the end of a word.
  const spelt = word
    .replaceAll('ज्ञ', 'ग्य')
    .replaceAll('ंह', 'ंघ')
    .replace(/([क-ह]़?)(?=[अ-हंँ])/g, '$1ा');
  const flaps = [spelt, spelt.replace(/[डढ]़/g, 'र')];
  const said = flaps.map((one) =>
    [...one].map((letter) => SOUND_OF.get(letter) ?? letter).join(''),
  );
  // After two joined consonants it is often kept: मित्र is Mitra, and फर्स्ट is First.
  return said.flatMap((one) => (/्[क-ह]$/.test(spelt) ? [one, `${one}a`] : one)).map(keyOf);
}

export const isDevanagari = (word: string): boolean => /^[\u0900-\u0963]+$/.test(word);

/** Keys that a lower-case word shares with its spellings in the other script. Short words have none. */
export function spokenKeys(word: string): string[] {
  const keys = isDevanagari(word)
    ? devanagariKeys(word)
    : /^[a-z]+$/.test(word)
      ? latinKeys(word)
      : [];
  return [...new Set(keys)].filter((key) => key.length > 2);
}
