import { toAsciiDigits } from '../text';

const wordsIn = (text: string): string[] => text.normalize('NFKD').trim().split(/\s+/);

/** Each line is a word, then its short forms and the Hindi spellings that do not sound like it. */
const SPELLINGS = new Map(
  `sector sec sect sectr सेक्टर सैक्टर
  phase ph part pt फेज फेज़ फेस पार्ट भाग
  block blk ब्लॉक ब्लाक
  pocket pkt पॉकेट पाकेट
  extension ext extn extention एक्सटेंशन विस्तार
  enclave encl enclv एन्क्लेव एनक्लेव इन्क्लेव
  nagar ngr
  market mkt मार्केट
  bazar bazaar बाजार बाज़ार
  road rd रोड
  colony col clny कॉलोनी कालोनी
  village vill vpo gaon गाँव गांव ग्राम
  garden gardens gdn गार्डन
  park पार्क
  town टाउन
  gate गेट
  place प्लेस
  industrial indl ind इंडस्ट्रियल
  cantt cantonment cant कैंट छावनी
  station stn rs स्टेशन
  metro मेट्रो
  gali गली
  house मकान
  no number नंबर नं
  near nr opp opposite behind beside पास
  east पूर्वी ईस्ट
  west पश्चिमी वेस्ट
  north उत्तरी नॉर्थ
  south दक्षिणी साउथ
  new नई न्यू
  old ओल्ड
  delhi dilli दिल्ली
  1 i
  2 ii
  3 iii
  4 iv
  5 v
  6 vi
  7 vii
  8 viii
  9 ix`
    .split('\n')
    .map(wordsIn)
    .flatMap(([word = '', ...others]) => others.map((other) => [other, word] as const)),
);

/** Words that may stand on either side of a locality's name and leave it the same locality. */
const AROUND = new Set(
  wordsIn(`sector phase block pocket gali no extension village market main east west north south
    metro station near delhi india pin code pincode dda flats po`),
);
/** Words that end the house's or street's part of an address, so that a locality may follow. */
const PREMISES = new Set(
  wordsIn(`house flat floor plot shop apartment apartments apt apts society building tower road marg
    street lane chowk mandir school hospital st nd th`),
);

/** Lower-case words and numbers, with short forms spelt out and Roman numerals as digits. */
export function wordsOf(text: string): string[] {
  const plain = toAsciiDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\p{Cf}'’]/gu, '');
  const words = plain.match(/\d+|\p{L}[\p{L}\p{M}]*/gu) ?? [];
  return words.map((word, at) => {
    // The I of "I.P. Estate" and "I Block" is a letter.
    const isLetter =
      word.length === 1 && (at === 0 || /^(\p{L}|block)$/u.test(words[at + 1] ?? ''));
    return isLetter ? word : (SPELLINGS.get(word) ?? word.replace(/^0+(?=\d)/, ''));
  });
}

export const isNumber = (word: string): boolean => /^\d/.test(word);

/** Whether the word at `at` only says where in a locality a door is, or names the city. */
export function isDetail(words: string[], at: number): boolean {
  const word = words[at] ?? '';
  if (word === 'new') return words[at + 1] === 'delhi';
  const namesBlock = word.length === 2 && /^(block|pocket)$/.test(words[at + 1] ?? '');
  return word.length <= 1 || namesBlock || isNumber(word) || AROUND.has(word);
}

export const endsPremises = (word: string): boolean => PREMISES.has(word);
