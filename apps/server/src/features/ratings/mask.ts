const MASK = '••••••••••';
const MOBILE_DIGITS = 10;

const SPOKEN_DIGITS = `zero oh one two three four five six seven eight nine double triple
  shunya ek do teen char chaar panch paanch chhe che chhah saat aath nau
  शून्य जीरो ज़ीरो एक दो तीन चार पांच पाँच छह छः छे सात आठ नौ`.split(/\s+/);

const LETTER = String.raw`[\p{L}\p{M}]`;
/** A figure in any script, a digit's name, or the letter O between figures. */
const DIGIT = String.raw`\p{N}|(?<!${LETTER})(?:${SPOKEN_DIGITS.join('|')})(?!${LETTER})|(?<=\p{N})o{1,4}(?!${LETTER})`;
/** Anything that is not a word, except what marks prices and times as separate numbers. */
const GAP = String.raw`[^\p{L}\p{N}₹%]{0,5}`;

const digit = new RegExp(DIGIT, 'giu');
const run = new RegExp(String.raw`[+(]{0,2}(?:${DIGIT})(?:${GAP}(?:${DIGIT}))+`, 'giu');
const DATE = /\b(?:0?[1-9]|[12]\d|3[01])([./-])(?:0?[1-9]|1[0-2])\1(?:20)?[23]\d\b(?!\1\d)/g;
/** Delhi's landlines are often given as eight digits, without the STD code. */
const LANDLINE = /^\(?\p{Nd}{4}[ -]?\p{Nd}{4}$/u;

function isPhone(candidate: string): boolean {
  const digits = candidate.replace(DATE, '').match(digit) ?? [];
  const count = digits.reduce((sum, text) => sum + (/^(?:o+)$/i.test(text) ? text.length : 1), 0);
  const triples = digits.filter((text) => text.toLowerCase() === 'triple').length;
  return count + triples >= MOBILE_DIGITS || LANDLINE.test(candidate);
}

/** Hides phone numbers, however they are spaced or spelt, and leaves prices and dates. */
export function maskPhones(text: string): string {
  return text.replace(run, (candidate) => (isPhone(candidate) ? MASK : candidate));
}

/** The name is masked whole, since a number may be spread over several of its words. */
export function firstNameOf(name: string | null): string | null {
  return maskPhones(name ?? '').split(/\s/)[0] || null;
}
