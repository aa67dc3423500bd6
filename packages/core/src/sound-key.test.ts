import fc from 'fast-check';
import { expect, test } from 'vitest';
import { soundKey } from './sound-key';

test.each([
  ['bisleri', 'Bislery', 'बिसलेरी', ' BISLERI '],
  ['Kinley', 'kinly', 'किनले', 'किन्ले'],
  ['Aquafina', 'Akwafina', 'एक्वाफ़िना', 'एक्वाफिना'],
  ['Bailley', 'Bailey', 'बेली'],
  ['Himalayan', 'हिमालयन'],
  ['20 paani can', '२० पानी कान', '20 pani kan'],
  ['Lajpat Nagar', 'Lājpat-Nagar', 'लाजपत नगर'],
  ['Hauz Khas', 'हौज़ खास'],
  ['Chhatarpur', 'Chattarpur', 'छतरपुर'],
  ['Pitampura', 'Peetampura', 'पीतमपुरा'],
  ["Sharma's", 'sharmas'],
])('spellings of %s share one key', (...spellings) => {
  expect(new Set(spellings.map(soundKey)).size).toBe(1);
});

test('different names and numbers keep different keys', () => {
  const names = ['Bisleri', 'Bailey', 'Kinley', 'Rohini', 'Narela', 'Sector 1', 'Sector 11'];
  expect(new Set(names.map(soundKey)).size).toBe(names.length);
});

test('a key holds only words with single spaces, so it is safe in a LIKE pattern', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(soundKey(text)).toMatch(/^([\p{L}\p{N}]+( [\p{L}\p{N}]+)*)?$/u);
    }),
  );
});
