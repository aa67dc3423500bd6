import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bundledPlaces, placeFinder } from '.';

const finder = placeFinder(bundledPlaces);
const names = (query) => finder.search(query).map(({ name }) => name);

test.each([
  ['Karol Bagh', 'Karol Bagh'],
  ['  KAROLBAGH ', 'Karol Bagh'],
  ['karol b', 'Karol Bagh'],
  ['करोल बाग', 'Karol Bagh'],
  ['karlo bagh', 'Karol Bagh'],
  ['bagh karol', 'Karol Bagh'],
  ['हौज़ खास', 'Hauz Khas'],
  ['Hauz Khas, New Delhi 110016', 'Hauz Khas'],
  ['laxmi nagar', 'Laxmi Nagar'],
  ['लक्ष्मी नगर', 'Laxmi Nagar'],
  ['कनॉट प्लेस', 'Connaught Place'],
  ['conaught plase', 'Connaught Place'],
  ['basant kunj', 'Vasant Kunj'],
  ['रोहिणी सेक्टर १५', 'Rohini Sector 15'],
])('"%s" finds %s first', (query, name) => {
  expect(names(query)[0]).toContain(name);
});

test.each(['110016', '110 016', '११००१६'])('PIN code %s lists only its own places', (query) => {
  expect(new Set(finder.search(query).map(({ pincode }) => pincode))).toEqual(new Set(['110016']));
});

test.each(['', ' %_ ', '560001', 'xqzwvk jjqq'])('"%s" finds nothing', (query) => {
  expect(names(query)).toEqual([]);
});

test('an alias finds its place once', () => {
  const place = { name: 'Connaught Place', lat: 28.63, lon: 77.22 };
  const withAliases = placeFinder([{ ...place, aliases: ['Rajiv Chowk', 'राजीव चौक'] }]);
  expect(withAliases.search('rajiv')).toEqual([place]);
});

test('every place is found by its name and by its position', () => {
  fc.assert(
    fc.property(fc.constantFrom(...bundledPlaces), ({ name, lat, lon }) => {
      expect(names(name)).toContain(name);
      expect(finder.nearest({ lat, lon })).toMatchObject({ lat, lon });
    }),
  );
});

test('a point in Mumbai has no nearest place', () => {
  expect(finder.nearest({ lat: 19.07, lon: 72.87 })).toBeUndefined();
});
