import { expect, test } from 'vitest';
import { layOutLabels } from './labels';

test('a name steps aside for an edge or a marker, and gives way to the scale and a shorter name', () => {
  const at = (name: string, lon: number, lat: number) => ({ name, lat, lon, pincode: null });
  const named = layOutLabels(
    [
      at('Karol Bagh', 120, 60),
      at('Saket', 100, 50),
      at('Okhla', 395, 50),
      at('Narela', 100, 290),
      at('Janpath', 230, 150),
    ],
    {
      size: { x: 400, y: 300 },
      pixelOf: ({ lat, lon }) => ({ x: lon, y: lat }),
      markers: [{ lon: 200, lat: 150 }],
    },
  );
  expect(named).toEqual([
    { name: 'Saket', x: 100, y: 50 },
    { name: 'Okhla', x: 355, y: 50 },
    { name: 'Janpath', x: 270, y: 150 },
  ]);
});
