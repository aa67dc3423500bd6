import { expect, test } from 'vitest';
import { readingsOf, termsOf, wordsFound } from './search-terms';

/** Model-written: a name as a signboard has it, then as a Hindi keyboard or voice gives it. */
const pairs = `
  Verma वर्मा; National नेशनल; Pure Life प्योर लाइफ; Nature नेचर;
  Sunrise सनराइज; Gyan ज्ञान; Bisleri बिसलेरी; Kinley किनले;
  Aquafina एक्वाफिना; Bailley बेली; Himalayan हिमालयन; Gupta गुप्ता;
  Sharma शर्मा; Laxmi लक्ष्मी; Super सुपर; Perfect परफेक्ट;
  Ice Berg आइस बर्ग; White Pearl व्हाइट पर्ल; Ocean ओशन; Rainbow रेनबो;
  Capital कैपिटल; Arora अरोड़ा; Shiv Shakti शिव शक्ति; Om Sai ओम साई;
  Quality क्वालिटी; Energy एनर्जी; Kingfisher किंगफिशर; Modern मॉडर्न;
  Sparkle स्पार्कल; Tyagi त्यागी; Agarwal अग्रवाल; Chauhan चौहान;
  Royal रॉयल; Crystal क्रिस्टल; Diamond डायमंड; Krishna कृष्णा;
  Shree Shyam श्री श्याम; Blue Star ब्लू स्टार; Oxyrich ऑक्सीरिच; Health Plus हेल्थ प्लस;
  Bright ब्राइट; Yadav यादव; Singh सिंह; Mountain Dew माउंटेन ड्यू;
  Golden Drop गोल्डन ड्रॉप; Amrit Dhara अमृत धारा; Classic क्लासिक; Unique यूनिक;
  Vaishnavi वैष्णवी; Choudhary चौधरी; Prime प्राइम; Silver Spring सिल्वर स्प्रिंग;
  Jain जैन; Oasis ओएसिस; Hydro हाइड्रो; Patanjali Divya पतंजलि दिव्य;
  Future फ्यूचर; City सिटी; Mehra मेहरा; Glacier ग्लेशियर;`
  .split(';')
  .filter(Boolean)
  .map((pair) => /([A-Z][A-Za-z ]+) (.+)/.exec(pair).slice(1));

function finderAmong(names: string[]) {
  const shops = names.map((name) => ({ name, terms: termsOf([`${name} Water Supply`]) }));
  return (text: string) =>
    readingsOf(text)
      .map((read) => read())
      .map((reading) =>
        shops.filter(({ terms }) => !reading || wordsFound(reading, terms) >= reading.needed),
      )
      .find((found) => found.length > 0)
      ?.map(({ name }) => name) ?? [];
}

const amongLatin = finderAmong(pairs.map(([latin]) => latin));
const amongDevanagari = finderAmong(pairs.map(([, devanagari]) => devanagari));

test('60 names typed in Devanagari find their shop, and one other at most', () => {
  expect(pairs).toHaveLength(60);
  for (const [latin, typed] of pairs) {
    expect(amongLatin(typed), typed).toContain(latin);
    expect(amongLatin(typed).length, typed).toBeLessThanOrEqual(2);
  }
});

test('typed in Latin letters, they find a shop named in Devanagari', () => {
  expect(pairs.filter(([typed, name]) => !amongDevanagari(typed).includes(name))).toEqual([]);
});

test('unrelated words find nobody', () => {
  const words = `पिज़्ज़ा दूध चावल दवाई सब्ज़ी गैस सिलेंडर टैक्सी मोबाइल किताब पनीर बिरयानी कपड़े जूते डॉक्टर
    बिजली आटा चीनी समोसा पेट्रोल अखबार फर्नीचर मिठाई साबुन टिकट होटल स्कूल रिचार्ज मछली अंडा
    pizza milk rice doctor petrol taxi mobile laptop shoes medicine`.split(/\s+/);
  expect(words.filter((word) => amongLatin(word).length > 0)).toEqual([]);
});
