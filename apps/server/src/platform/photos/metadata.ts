// Each function copies an image without the blocks that can say where it was taken. No pixel is
// decoded, so nothing loses quality and a small file cannot swell in memory.

/** The bytes of `image` that are kept, in order. */
class Copy {
  private readonly bytes: Buffer;
  private length = 0;

  constructor(private readonly image: Buffer) {
    this.bytes = Buffer.alloc(image.length);
  }

  keep(from: number, to: number): void {
    this.add(this.image.subarray(from, to));
  }

  add(part: Buffer): void {
    this.length += part.copy(this.bytes, this.length);
  }

  done(): Buffer {
    return this.bytes.subarray(0, this.length);
  }
}

const EXIF = 'Exif\0\0';
const ORIENTATION_TAG = 0x0112;

function orientationIn(tiff: Buffer): number | undefined {
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const little = tiff[0] === 0x49;
  if (tiff.length < 8) return undefined;
  const table = view.getUint32(4, little);
  if (table + 2 > tiff.length) return undefined;
  const end = Math.min(table + 2 + 12 * view.getUint16(table, little), tiff.length);
  for (let entry = table + 2; entry + 12 <= end; entry += 12)
    if (view.getUint16(entry, little) === ORIENTATION_TAG) return view.getUint16(entry + 8, little);
  return undefined;
}

/** An Exif segment that says only which way is up. A camera's picture would lie sideways without it. */
function orientationSegment(orientation: number): Buffer {
  const header = `ffe10022 ${Buffer.from(EXIF).toString('hex')} 4d4d002a 00000008`;
  const table = `0001 0112 0003 00000001 ${orientation.toString(16).padStart(4, '0')}0000 00000000`;
  return Buffer.from(`${header}${table}`.replaceAll(' ', ''), 'hex');
}

const [END_OF_IMAGE, APP1, APP15, COMMENT] = [0xd9, 0xe1, 0xef, 0xfe];
/** Colour profiles and Adobe's colour transform. */
const COLOUR_SEGMENTS = [0xe2, 0xee];

const startsSegment = (marker: number): boolean =>
  marker >= 0xc0 && marker < 0xff && (marker < 0xd0 || marker > END_OF_IMAGE);

export function plainJpeg(image: Buffer): Buffer {
  const copy = new Copy(image);
  let [copied, at] = [0, 2];
  while (at + 1 < image.length) {
    const marker = image[at] === 0xff ? (image[at + 1] as number) : 0;
    if (marker === END_OF_IMAGE) break;
    if (!startsSegment(marker) || at + 4 > image.length) {
      at += 1;
      continue;
    }
    const end = at + 2 + image.readUInt16BE(at + 2);
    const isNote = marker === COMMENT || (marker >= APP1 && marker <= APP15);
    if (isNote && !COLOUR_SEGMENTS.includes(marker)) {
      copy.keep(copied, at);
      copied = end;
      const isExif = image.toString('latin1', at + 4, at + 10) === EXIF;
      const orientation = isExif && orientationIn(image.subarray(at + 10, end));
      if (orientation) copy.add(orientationSegment(orientation));
    }
    at = end;
  }
  // What follows the picture's end, such as a motion photo's video, has a position of its own.
  copy.keep(copied, at + 2);
  return copy.done();
}

const PNG_NOTES = ['eXIf', 'iTXt', 'tEXt', 'zTXt'];

export function plainPng(image: Buffer): Buffer {
  const copy = new Copy(image);
  copy.keep(0, 8);
  let at = 8;
  while (at + 8 <= image.length) {
    const end = at + 12 + image.readUInt32BE(at);
    if (!PNG_NOTES.includes(image.toString('latin1', at + 4, at + 8))) copy.keep(at, end);
    at = end;
  }
  copy.keep(at, image.length);
  return copy.done();
}

const WEBP_NOTES = ['EXIF', 'XMP '];
/** The bits of the extended header, which comes first, that announce those two. */
const WEBP_NOTE_FLAGS = { at: 20, bits: 0b1100 };

export function plainWebp(image: Buffer): Buffer {
  const copy = new Copy(image);
  copy.keep(0, 12);
  for (let at = 12; at + 8 <= image.length;) {
    const size = image.readUInt32LE(at + 4);
    const end = at + 8 + size + (size % 2);
    if (!WEBP_NOTES.includes(image.toString('latin1', at, at + 4))) copy.keep(at, end);
    at = end;
  }
  const plain = copy.done();
  plain.writeUInt32LE(plain.length - 8, 4);
  const { at, bits } = WEBP_NOTE_FLAGS;
  if (plain.toString('latin1', 12, 16) === 'VP8X') plain[at] = (plain[at] ?? 0) & ~bits;
  return plain;
}
