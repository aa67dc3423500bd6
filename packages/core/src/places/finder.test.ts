import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bundledPlaces, knownPlaces, placeFinder } from '.';
import local from '../../data/local-names.json';

const finder = placeFinder(knownPlaces);
const sure = (query) => finder.search(query).filter(({ guess }) => !guess);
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

test.each([
  ['CP', 'Connaught Place'],
  ['C.R. Park', 'Chittranjan Park'],
  ['GK 2', 'Greater Kailash II'],
  ['gk-II', 'Greater Kailash II'],
  ['जीके 2', 'Greater Kailash II'],
  ['Preet Vihar', 'Preet Vihar'],
  ['Mayur Vihar Phase III', 'Mayur Vihar Ph-III'],
  ['मयूर विहार फेज 1', 'Mayur Vihar Ph-I'],
  ['Model Town 3', 'Model Town III'],
  ['sec-15 rohini', 'Rohini Sector 15'],
  ['Sector 07, Rohini', 'Rohini Sector 7'],
  ['Karol Bagh, New Delhi, Delhi 110005', 'Karol Bagh'],
  ['H.No. 12, Gali 3, Laxmi Nagar', 'Laxmi Nagar'],
  ['flat 4 sharma apartments saket new delhi, 98765 43210', 'Saket'],
  ['Loni Road', 'Loni Road'],
  ['Delhi 110085', '110085'],
  ['Unheard Of Colony, New Delhi-24', '110024'],
])('"%s" plainly means %s', (query, name) => {
  expect(sure(query)).toMatchObject([{ name }]);
  expect(finder.search(query)[0].name).toBe(name);
  expect(sure(query)[0].served).toBeUndefined();
});

test.each([
  ['a start', 'karol b'],
  ['a typo', 'karlo bagh'],
  ['part of another name', 'New Moti Bagh'],
  ['a road to a place', 'Najafgarh Road'],
  ['an outskirt', 'Okhla Extension'],
  ['an unknown sector', 'Rohini Sector 37'],
  ['a name that two places bear', 'Shastri Nagar'],
  ['a name in another town', 'Model Town, Ludhiana'],
  ['a name far from its PIN code', 'Saket 110085'],
  ['a village at the centre of a wide PIN code', 'Dhansa'],
])('%s is only a guess', (_, query) => {
  expect(names(query)).not.toEqual([]);
  expect(sure(query)).toEqual([]);
});

test('a PIN code tells namesakes apart', () => {
  for (const pincode of ['110031', '110052'])
    expect(sure(`Shastri Nagar ${pincode}`)).toMatchObject([{ name: 'Shastri Nagar', pincode }]);
});

test.each([
  'Noida',
  'नोएडा सेक्टर 62',
  'A-12, Sector 15, Noida',
  'Gurugram',
  'गुड़गांव',
  'Indirapuram',
  'Shastri Nagar, Ghaziabad',
  'Shastri Nagar 201002',
  '122002',
])('"%s" is known to be outside', (query) => {
  expect(sure(query)).toMatchObject([{ served: false }]);
  expect(finder.search(query).filter(({ served }) => served !== false)).toEqual([]);
});

test.each([
  '28.5355, 77.2410',
  '२८.५३५५ ७७.२४१०',
  '28.5355° N, 77.2410° E',
  '77.2410,28.5355',
  `28°32'07.8"N 77°14'27.6"E`,
  'geo:28.5355,77.2410?z=17',
  'https://maps.google.com/?q=28.5355%2C77.2410',
  'https://www.google.com/maps/@28.5355,77.2410,17z',
  'https://www.google.com/maps/place/Saket/@28.52,77.20,14z/data=!3m1!8m2!3d28.5355!4d77.2410',
  'https://maps.apple.com/?ll=28.5355,77.2410&q=Home',
  'https://www.openstreetmap.org/#map=17/28.5355/77.2410',
])('%s is that point', (query) => {
  expect(sure(query)).toMatchObject([
    { lat: expect.closeTo(28.5355, 5), lon: expect.closeTo(77.241, 5) },
  ]);
});

test('a link without a position finds nothing', () => {
  expect(names('https://maps.app.goo.gl/Saket110017')).toEqual([]);
});

test('every local name belongs to a place, and finds it', () => {
  for (const [name, aliases] of Object.entries(local.aliases))
    for (const alias of aliases) expect(names(alias), alias).toContain(name);
  expect(local.common.filter((name) => !names(name).includes(name))).toEqual([]);
});

test('any text gives one sure place at most, and that first', () => {
  const word = fc.oneof(fc.string(), fc.constantFrom(...knownPlaces.map(({ name }) => name)));
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const [, ...others] = finder.search(words.join(' '));
      expect(others.filter(({ guess }) => !guess)).toEqual([]);
    }),
  );
});

test('an alias finds its place once', () => {
  const place = { name: 'Connaught Place', lat: 28.63, lon: 77.22 };
  const withAliases = placeFinder([{ ...place, aliases: ['Rajiv Chowk', 'राजीव चौक'] }]);
  expect(withAliases.search('rajiv chowk')).toEqual([place]);
  expect(withAliases.search('rajiv')).toEqual([{ ...place, guess: true }]);
});

test('every place is found by its name and by its position', () => {
  const sourced = placeFinder(bundledPlaces);
  fc.assert(
    fc.property(fc.constantFrom(...bundledPlaces), ({ name, lat, lon }) => {
      expect(names(name)).toContain(name);
      expect(sourced.nearest({ lat, lon })).toMatchObject({ lat, lon });
    }),
  );
});

test('a point in Mumbai has no nearest place', () => {
  expect(finder.nearest({ lat: 19.07, lon: 72.87 })).toBeUndefined();
});
