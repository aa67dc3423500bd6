import { readFile, stat } from 'node:fs/promises';
import { distanceKm, limits, type Point } from '@water/core';
import { SetupError } from '../../platform/setup-error';

const PROBLEMS_SHOWN = 10;
const CENTRE_OF_DELHI: Point = { lat: 28.63, lon: 77.22 };
/** Takes in the whole territory and its neighbouring towns. */
const REGION_KM = 75;

/** A file that cannot be imported, with what its owner must mend. */
export class ImportError extends SetupError {
  constructor(...problems: string[]) {
    const more = problems.length - PROBLEMS_SHOWN;
    const lines = [
      ...problems.slice(0, PROBLEMS_SHOWN),
      ...(more > 0 ? [`…and ${more} more.`] : []),
    ];
    super(['Nothing was imported.', ...lines].join('\n'));
  }
}

export async function readImportFile(file: string): Promise<string> {
  const found = await stat(file).catch(() => undefined);
  if (!found?.isFile()) throw new ImportError(`There is no file at ${file}.`);
  if (found.size > limits.importFileBytes) {
    throw new ImportError(`The file is over the limit of ${limits.importFileBytes / 2 ** 20} MB.`);
  }
  const bytes = await readFile(file);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError('The file is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8".');
  }
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const cause = (error as Error).message.replace(/\s+/g, ' ');
    throw new ImportError(`The file is not valid JSON: ${cause}`);
  }
}

const isInRegion = (point: Point): boolean =>
  Math.abs(point.lat) <= 90 &&
  Math.abs(point.lon) <= 180 &&
  distanceKm(point, CENTRE_OF_DELHI) <= REGION_KM;

/** Why a position cannot be one in Delhi, if it cannot. */
export function positionProblem({ lat, lon }: Point): string | undefined {
  if (isInRegion({ lat, lon })) return undefined;
  return isInRegion({ lat: lon, lon: lat })
    ? `latitude ${lat} and longitude ${lon} are swapped`
    : `latitude ${lat}, longitude ${lon} is over ${REGION_KM} km from Delhi`;
}
