import Papa from 'papaparse';
import { z } from 'zod';
import { ImportError, parseJson } from './import-file';

/** One place as its file has it, under our column names. Rows count from 1, as a sheet's do. */
export interface PlaceRow {
  number: number;
  cells: Record<string, unknown>;
}

const HEADINGS: Record<string, string[]> = {
  name: ['name', 'place', 'placename', 'locality', 'नाम'],
  lat: ['lat', 'latitude'],
  lon: ['lon', 'lng', 'long', 'longitude'],
  pincode: ['pincode', 'pin', 'postcode', 'postalcode', 'addrpostcode'],
  nameHi: ['namehi', 'hindi', 'hindiname'],
  aliases: ['aliases', 'alias'],
};
const NEEDED = ['name', 'lat', 'lon'];
const SEPARATORS = [',', ';', '\t', '|'];
const MOST_TITLE_ROWS = 20;

function columnOf(heading: string): string | undefined {
  const letters = heading.toLowerCase().replace(/[^\p{L}\p{M}]/gu, '');
  return Object.keys(HEADINGS).find((column) => HEADINGS[column]?.includes(letters));
}

const isHeader = (cells: string[]): boolean =>
  NEEDED.every((column) => cells.some((cell) => columnOf(cell) === column));

function toRow(number: number, entries: [heading: string, value: unknown][]): PlaceRow {
  const cells: PlaceRow['cells'] = {};
  for (const [heading, value] of entries) {
    const column = columnOf(heading);
    if (!column) continue;
    if (column in cells) throw new ImportError(`Row ${number}: two columns hold the ${column}.`);
    cells[column] = value;
  }
  return { number, cells };
}

export function csvRows(anyText: string): PlaceRow[] {
  const text = anyText.replace(/\r\n?/g, '\n');
  // A title row misleads the library's guess, so the separator is the one that yields a header.
  const delimiter = SEPARATORS.find((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: MOST_TITLE_ROWS + 1 }).data.some(isHeader),
  );
  if (!delimiter) throw new ImportError('No header row names the columns name, lat and lon.');

  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const [broken] = errors;
  if (broken) throw new ImportError(`Row ${(broken.row ?? 0) + 1}: ${broken.message}.`);
  const start = data.findIndex(isHeader);
  const header = data[start] ?? [];
  const width = header.findLastIndex((heading) => heading.trim()) + 1;

  return data.flatMap((cells, index) => {
    if (index <= start || !cells.join('').trim() || isHeader(cells)) return [];
    if (cells.slice(width).join('').trim()) {
      const advice = `Put quotes around any value that holds "${delimiter}".`;
      throw new ImportError(`Row ${index + 1} has more cells than the header. ${advice}`);
    }
    return toRow(
      index + 1,
      header.map((heading, column) => [heading, cells[column]]),
    );
  });
}

const record = z.record(z.string(), z.unknown());
const collection = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(z.unknown()),
});
const pointFeature = z.object({
  properties: record.nullish(),
  geometry: z.object({
    type: z.literal('Point'),
    coordinates: z.tuple([z.unknown(), z.unknown()], z.unknown()),
  }),
});

/** The geometry gives the position, whatever the properties say of it. */
function featureRow(item: unknown, number: number): PlaceRow {
  const { data } = pointFeature.safeParse(item);
  if (!data) throw new ImportError(`Row ${number} must be a GeoJSON Feature with a Point.`);
  const [lon, lat] = data.geometry.coordinates;
  const { cells } = toRow(number, Object.entries(data.properties ?? {}));
  return { number, cells: { ...cells, lat, lon } };
}

/** A list of places, or a GeoJSON of points. */
export function jsonRows(text: string): PlaceRow[] {
  const json = parseJson(text);
  const isFeature = (item: unknown): boolean => 'geometry' in (record.safeParse(item).data ?? {});
  const list = collection.safeParse(json).data?.features ?? (isFeature(json) ? [json] : json);
  if (!Array.isArray(list))
    throw new ImportError('The JSON must be a list of places, or a FeatureCollection of points.');
  return list.map((item: unknown, index) => {
    if (isFeature(item)) return featureRow(item, index + 1);
    const { data } = record.safeParse(item);
    if (!data) throw new ImportError(`Row ${index + 1} must be an object with name, lat and lon.`);
    return toRow(index + 1, Object.entries(data));
  });
}
