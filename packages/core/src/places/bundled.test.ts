import { expect, test } from 'vitest';
import { bundledPlaces } from '.';
import { distanceKm } from '../distance';

const named = (wanted) => bundledPlaces.filter(({ name }) => name === wanted);

test.each([
  ['Shahdara', 'Babarpur'],
  ['Karawal Nagar', 'Mustafabad'],
  ['Sonia Vihar', 'Mustafabad'],
  ['Khajuri Khas', 'Yamuna Vihar'],
  ['Bakkarwala', 'Mundka'],
])('there is one %s, and it is next to %s', (name, neighbour) => {
  expect(named(name).map((place) => distanceKm(place, named(neighbour)[0]) < 4)).toEqual([true]);
});

test('no PIN code has a place across the city from its others', () => {
  const strays = bundledPlaces.filter((place) =>
    bundledPlaces.some(
      (other) => place.pincode && other.pincode === place.pincode && distanceKm(place, other) > 15,
    ),
  );
  expect(strays).toEqual([]);
});
