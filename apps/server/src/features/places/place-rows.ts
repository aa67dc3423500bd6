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
  pincode: ['pincode', 'pin', 'postcode', 'postalcode'],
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

export function jsonRows(text: string): PlaceRow[] {
  const list = parseJson(text);
  if (!Array.isArray(list)) throw new ImportError('The JSON must be a list of places.');
  return list.map((item: unknown, index) => {
    const { data } = z.record(z.string(), z.unknown()).safeParse(item);
    if (!data) throw new ImportError(`Row ${index + 1} must be an object with name, lat and lon.`);
    return toRow(index + 1, Object.entries(data));
  });
}
