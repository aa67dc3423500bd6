import { describe, expect, test } from 'vitest';
import { parseBoundary } from './boundary-file';
import { csvRows, jsonRows } from './place-rows';
import { checkPlaces } from './places-file';

const fromCsv = (text) => checkPlaces(csvRows(text));

describe('a places file', () => {
  const places = [
    { name: 'Block C, Saket', lat: 28.5245, lon: 77.2066, pincode: '110017', aliases: [] },
    { name: 'जल विहार', lat: 28.57, lon: 77.25, pincode: null, aliases: [] },
  ];

  test.each([
    [
      'clean',
      'name,lat,lon,pincode\n"Block C, Saket",28.5245,77.2066,110017\nजल विहार,28.57,77.25,',
    ],
    [
      'with a title, semicolons, decimal commas, CRLF and empty rows',
      'Places, 2027;;;\r\n;;;\r\nNAME;Latitude;Longitude;PIN code\r\nBlock C, Saket;28,5245;77,2066;110017\r\n;;;\r\n\r\nजल विहार;28,57;77,25;\r\n',
    ],
    [
      'with tabs, other columns, typed numbers and a repeated row',
      'lng\tnote\tlat\tPin\t Place \n77.2066° E\tx\t28.5245°N\t110 017\t Block  C, Saket\n७७.२५\t\t२८.५७\t\tजल विहार\n77.25\t\t28.57\t\tजल विहार',
    ],
  ])('reads the same %s', (_, text) => {
    expect(fromCsv(text)).toEqual(places);
  });

  test('reads the same as JSON', () => {
    expect(checkPlaces(jsonRows(JSON.stringify(places)))).toEqual(places);
  });

  test('reads the same as a GeoJSON of points, and names a feature that is not one', () => {
    const features = places.map(({ name, pincode, lat, lon }) => ({
      type: 'Feature',
      properties: { name, 'addr:postcode': pincode, lat: 0 },
      geometry: { type: 'Point', coordinates: [lon, lat, 216] },
    }));
    const read = (...more) =>
      jsonRows(JSON.stringify({ type: 'FeatureCollection', features: [...features, ...more] }));
    expect(checkPlaces(read())).toEqual(places);
    expect(() => read({ type: 'Feature', geometry: null })).toThrow(/Row 3 .* with a Point/);
  });

  test('takes a Hindi name and aliases as other names', () => {
    const [place] = fromCsv('name,lat,lon,name_hi,aliases\nSaket,28.5,77.2,साकेत,PVR | J Block');
    expect(place.aliases).toEqual(['साकेत', 'PVR', 'J Block']);
  });

  test.each([
    ['Saket,77.2,28.5', 'Row 5: latitude 77.2 and longitude 28.5 are swapped'],
    ['Bandra,19.06,72.84', 'Row 5: latitude 19.06, longitude 72.84 is over 75 km from Delhi'],
    ['Saket,388.5,77.2', 'Row 5: latitude 388.5, longitude 77.2 is over 75 km'],
    ['Saket,,77.2', 'Row 5: lat must be in degrees'],
    ['Saket,28.5,77.2 W', 'Row 5: lon must be in degrees'],
    [' ,28.5,77.2', 'Row 5: name must not be empty'],
    ['Sa\0ket,28.5,77.2', 'Row 5: name must not hold control characters'],
    ['Saket,28.5,77.2,1100', 'Row 5: pincode must be 6 digits'],
    ['Saket,28,5,77,2', 'Row 5 has more cells than the header'],
    ['"Saket,28.5,77.2', 'Row 5: Quoted field unterminated'],
  ])('names the row that holds %j', (row, message) => {
    expect(() => fromCsv(`Title\nname,lat,lon,pin\nGood,28.6,77.2\n\n${row}`)).toThrow(message);
  });

  test.each([
    ['name,lat\nSaket,28.5', 'No header row names the columns name, lat and lon'],
    ['name,lat,lon', 'holds no places'],
    ['name,lat,latitude,lon\nSaket,28.5,28.6,77.2', 'two columns hold the lat'],
    [`name,lat,lon${'\nSaket,77.2,28.5'.repeat(25)}`, /Row 11: .*\n…and 15 more/],
    [`name,lat,lon${'\nSaket,28.5,77.2'.repeat(20_001)}`, 'over 20000 names'],
  ])('names the cause of a refusal (%#)', (text, message) => {
    expect(() => fromCsv(text)).toThrow(message);
  });

  test.each([
    ['[{"name": "Saket"', 'not valid JSON'],
    ['{}', 'must be a list'],
    ['[{}, null]', 'Row 2 must be an object'],
  ])('refuses the JSON %s', (text, message) => {
    expect(() => jsonRows(text)).toThrow(message);
  });
});

describe('a boundary file', () => {
  const ring = JSON.parse('[[77.1,28.5],[77.3,28.5],[77.3,28.7],[77.1,28.5]]');
  const polygon = (points) => ({ type: 'Polygon', coordinates: [points] });
  const feature = (geometry) => ({ type: 'Feature', geometry });
  const collection = (...shapes) => ({ type: 'FeatureCollection', features: shapes.map(feature) });
  const parse = (json) => parseBoundary(JSON.stringify(json));

  test.each([
    polygon(ring),
    { type: 'MultiPolygon', coordinates: [[ring]] },
    feature(polygon(ring.map((point) => [...point, 216]))),
    collection(polygon(ring)),
  ])('may be a $type', (json) => {
    expect(parse(json).coordinates).toEqual([[ring]]);
  });

  test.each([
    [polygon(ring.map(([lon, lat]) => [lat, lon])), /coordinates\[0\]\[0\]: .* are swapped/],
    [collection(polygon(ring), polygon(ring.slice(0, 3))), /features\[1\].* must end at its start/],
    [polygon([ring[0], ring[1], ring[0]]), /three corners/],
    [feature({ type: 'Point', coordinates: ring[0] }), /must be a Polygon or MultiPolygon/],
    [collection(), /holds no polygon/],
  ])('names the place and cause of a refusal (%#)', (json, message) => {
    expect(() => parse(json)).toThrow(message);
  });
});
