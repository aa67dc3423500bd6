import type { Point } from '../distance';
import { toAsciiDigits } from '../text';

const DEGREES = String.raw`(-?\d{1,3}\.\d{2,})`;
const SEXAGESIMAL = String.raw`(\d{1,3})°\s*(\d{1,2})['′’]\s*(\d{1,2}(?:\.\d+)?)["′”]*\s*`;

/** Best first: a link to a place holds its marker, and also wherever the view was centred. */
const PAIRS = [
  String.raw`!3d${DEGREES}!4d${DEGREES}`,
  String.raw`mlat=${DEGREES}&mlon=${DEGREES}`,
  String.raw`[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${DEGREES}[,+\s]+${DEGREES}`,
  String.raw`(?<![\d.])${DEGREES}\s*°?\s*N?(?:[,;/+\s]|lo?ng?(?:itude)?[:=]?)+${DEGREES}`,
].map((pattern) => new RegExp(pattern, 'i'));
const IN_MINUTES = new RegExp(`${SEXAGESIMAL}N[,+\\s]*${SEXAGESIMAL}E`, 'i');

const unescaped = (text: string): string =>
  text
    .replace(/%C2%B0/gi, '°')
    .replace(/%([2-7][\da-f])/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

function numbersIn(text: string): number[] {
  const [, ...pair] = PAIRS.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  if (pair.length > 0) return pair.map(Number);
  const parts = IN_MINUTES.exec(text)?.slice(1).map(Number);
  const degrees = ([whole = 0, minutes = 0, seconds = 0]: number[]): number =>
    whole + minutes / 60 + seconds / 3600;
  return parts ? [degrees(parts), degrees(parts.slice(3))] : [];
}

/** The position in pasted coordinates or a maps link. Only the text is read; no link is opened. */
export function pastedPoint(pasted: string): Point | undefined {
  const [first, second] = numbersIn(unescaped(toAsciiDigits(pasted)));
  if (first === undefined || second === undefined) return undefined;
  // Longitude first, as GeoJSON has it: nobody orders water at 77° north.
  const [lat, lon] = first > 70 && second < 40 ? [second, first] : [first, second];
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : undefined;
}
