import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { api, DELHI, limits } from '@water/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { Person } from '../../../test/support/client';
import { CONNAUGHT_PLACE, NOIDA } from '../../../test/support/market';
import { commandLine } from '../../../test/support/process';
import { describeOnPostgres, engines, useServer } from '../../../test/support/server';
import { cityAt } from './geography';
import { importBoundary, importPlaces } from './imports';

const folder = mkdtempSync(join(tmpdir(), 'water-places-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileOf(content, name = 'places.csv') {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

const square = ({ lat, lon }, half) =>
  [-1, 1, 1, -1, -1].map((east, index) => [
    lon + east * half,
    lat + [-1, -1, 1, 1, -1][index] * half,
  ]);
const PATIENTLY = { timeout: 20_000 };

describe.each(engines)('places on %s', (engine) => {
  const market = useServer({ engine });
  let person: Person;
  beforeAll(async () => {
    person = await market().person();
  });
  const find = async (query) => (await person.call(api.findPlaces, query)).items;
  const names = async (q) => (await find({ q })).map(({ name }) => name);
  const load = (content, name?) => importPlaces(market().services.transact, fileOf(content, name));

  test('the bundled boundary holds Delhi and none of its neighbours', () => {
    const narela = { lat: 28.853, lon: 77.093 };
    const gurugram = { lat: 28.459, lon: 77.027 };
    const ghaziabad = { lat: 28.669, lon: 77.454 };
    const faridabad = { lat: 28.409, lon: 77.318 };
    expect([CONNAUGHT_PLACE, narela].map(cityAt)).toEqual([DELHI, DELHI]);
    expect([NOIDA, gurugram, ghaziabad, faridabad].filter(cityAt)).toEqual([]);
  });

  test('places are found by text and by position', async () => {
    const [place] = await find({ q: 'करोल बाग' });
    expect(place).toMatchObject({ name: 'Karol Bagh', pincode: '110005' });
    expect(await find({ lat: place.lat + 0.0001, lon: place.lon })).toEqual([place]);
    expect(await find({ q: 'nagar', limit: 3 })).toHaveLength(3);
    expect(await find({ lat: 19.07, lon: 72.87 })).toEqual([]);
    expect(await person.refusal(api.findPlaces, { lat: 28.6 })).toMatchObject({ field: 'q' });
  });

  test('an import adds to the bundled places and replaces the import before it', async () => {
    await load('\ufeffname;lat;lon\r\nTanker Stand;28,6;77,2\r\nKarol Bagh;28,65;77,19\r\n');
    await expect.poll(() => names('tanker'), PATIENTLY).toEqual(['Tanker Stand']);
    expect(await find({ q: 'Karol Bagh' })).toMatchObject([{ lat: 28.65, lon: 77.19 }]);
    expect(await names('Hauz Khas')).toContain('Hauz Khas');

    await load('[{"name": "Tanker Yard", "lat": 28.6, "lon": 77.2}]', 'places.JSON');
    await expect.poll(() => names('tanker'), PATIENTLY).toEqual(['Tanker Yard']);
  });

  test('a refused file changes nothing', async () => {
    const before = await market().dump();
    await expect(load('name,lat,lon\nGood,28.6,77.2\nBad,77.2,28.6')).rejects.toThrow('Row 3');
    await expect(load(Buffer.from('name,lat,lon\nCafé,28.6,77.2', 'latin1'))).rejects.toThrow(
      'UTF-8',
    );
    await expect(load(Buffer.alloc(limits.importFileBytes + 1))).rejects.toThrow('10 MB');
    await expect(importPlaces(market().services.transact, folder)).rejects.toThrow('no file');
    expect((await market().dump()).imported_geography).toEqual(before.imported_geography);
  });

  test('an imported boundary, with its holes, decides who is served', async () => {
    const rings = [square(NOIDA, 0.25), square(CONNAUGHT_PLACE, 0.01)];
    const shape = JSON.stringify({ type: 'Polygon', coordinates: rings, attribution: 'A survey' });
    await importBoundary(market().services.transact, fileOf(shape, 'area.geojson'));
    await expect.poll(() => cityAt(NOIDA), PATIENTLY).toBe(DELHI);
    expect(cityAt({ lat: 28.58, lon: 77.33, pincode: '201301' })).toBe(DELHI);
    expect((await find({ q: 'Noida' }))[0].served).toBeUndefined();
    expect(cityAt(CONNAUGHT_PLACE)).toBeNull();
    expect(await person.call(api.getServedArea)).toEqual({
      coordinates: [rings],
      credit: 'A survey',
    });
    expect(await names('tanker')).toEqual(['Tanker Yard']);
  });
});

describeOnPostgres('the import commands', () => {
  const market = useServer({ engine: 'postgres' });
  const run = (...args) =>
    promisify(execFile)(process.execPath, [...commandLine, ...args], {
      env: { ...process.env, DATABASE_URL: market().databaseUrl },
    });

  test('reach a server that is running in another process', async () => {
    expect(cityAt(NOIDA)).toBeNull();
    const shop = await market().shop(NOIDA);
    const shape = JSON.stringify({ type: 'Polygon', coordinates: [square(NOIDA, 0.1)] });
    const { stdout } = await run('import-boundary', fileOf(shape, 'area.geojson'));
    expect(stdout).toBe('Imported a boundary of 4 corners.\n');
    expect(await shop.owner.call(api.getShop)).toMatchObject({ cityCode: DELHI });
    await expect.poll(() => cityAt(NOIDA), PATIENTLY).toBe(DELHI);
  });

  test('fail with the row and no stack', async () => {
    await expect(run('import-places', fileOf('name,lat,lon\nBad,77.2,28.6'))).rejects.toMatchObject(
      {
        code: 1,
        stderr: 'Nothing was imported.\nRow 2: latitude 77.2 and longitude 28.6 are swapped.\n',
      },
    );
  });
});
