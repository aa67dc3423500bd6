import { crc32 } from 'node:zlib';
import { api } from '@water/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { photo } from '../../../test/support/market';
import { useServer } from '../../../test/support/server';
import { plainJpeg, plainPng, plainWebp } from './metadata';

const hex = (text: string) => Buffer.from(text.replaceAll(' ', ''), 'hex');
const join = (...parts: (Buffer | string)[]) => Buffer.concat(parts.map((it) => Buffer.from(it)));
const number = (value: number, bytes: number) => hex(value.toString(16).padStart(bytes * 2, '0'));

// Chromium encoded these two, from 16 by 8 pixels.
const jpeg = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDACgcHiMeGSgjISMtKygwPGRBPDc3PHtYXUlkkYCZlo+AjIqgtObDoKrarYqMyP/L2u71////m8H////6/+b9//j/2wBDASstLTw1PHZBQXb4pYyl+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj/wAARCAAIABADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAZEAEAAgMAAAAAAAAAAAAAAAAAAQIDM3H/xAAVAQEBAAAAAAAAAAAAAAAAAAADBP/EABgRAAIDAAAAAAAAAAAAAAAAAAABAgQx/9oADAMBAAIRAxEAPwCVDk2W7ICgW2sR/9k=',
  'base64',
);
const webpPicture = Buffer.from(
  'VlA4IDAAAADQAQCdASoQAAgABUB8JagCdAELX5DmAAD+nZvarwcmP66Hlh/+ZnkwtHv951tmAAA=',
  'base64',
);
const png = Buffer.from(photo.bytes);

/** Little-endian Exif: turned a quarter, and taken at a latitude of 28° 37' 53". */
const exif = hex(
  '49492a00 08000000 0200 12010300 01000000 06000000 25880400 01000000 26000000 00000000' +
    '0100 02000500 03000000 38000000 00000000 1c000000 01000000 25000000 01000000 35000000 01000000',
);
const xmp = '<x:xmpmeta exif:GPSLatitude="28,37.88N"/>';

const segment = (body: Buffer) => join(hex('ffe1'), number(body.length + 2, 2), body);
const pngChunk = (body: Buffer) => join(number(body.length - 4, 4), body, number(crc32(body), 4));
const riffChunk = (type: string, body: Buffer) =>
  join(type, number(body.length, 4).reverse(), body, Buffer.alloc(body.length % 2));
const extendedWebp = (flags: string, ...notes: Buffer[]) =>
  riffChunk(
    'RIFF',
    join('WEBP', riffChunk('VP8X', hex(`${flags}000000 0f0000 070000`)), webpPicture, ...notes),
  );

const onlyTurned = hex('4d4d002a 00000008 0001 0112 0003 00000001 00060000 00000000');
const cases = [
  {
    type: 'JPEG',
    strip: plainJpeg,
    sent: join(
      jpeg.subarray(0, 2),
      segment(join('Exif\0\0', exif)),
      segment(join('http://ns.adobe.com/xap/1.0/\0', xmp)),
      jpeg.subarray(2),
      'a video from +28.6315+077.2167',
    ),
    kept: join(jpeg.subarray(0, 2), segment(join('Exif\0\0', onlyTurned)), jpeg.subarray(2)),
  },
  {
    type: 'PNG',
    strip: plainPng,
    sent: join(
      png.subarray(0, 33),
      pngChunk(join('eXIf', exif)),
      pngChunk(join('iTXt', 'XML:com.adobe.xmp\0\0\0\0\0', xmp)),
      png.subarray(33),
    ),
    kept: png,
  },
  {
    type: 'WebP',
    strip: plainWebp,
    sent: extendedWebp('0c', riffChunk('EXIF', exif), riffChunk('XMP ', join(xmp))),
    kept: extendedWebp('00'),
  },
];

const market = useServer();

test.each(cases)('a $type is stored with its picture and no position', async ({ sent, kept }) => {
  const { owner } = await market().draftShop();
  await owner.call(api.uploadDocument, { kind: 'licence', upload: { ...photo, bytes: sent } });
  const stored = await owner.fetch(api.getDocument, { kind: 'licence' });
  expect(Buffer.from(await stored.arrayBuffer())).toEqual(kept);
});

test.each(cases)('a damaged $type never throws or grows', ({ strip, sent }) => {
  const place = fc.integer({ min: 12, max: sent.length });
  fc.assert(
    fc.property(place, fc.array(fc.tuple(place, fc.nat(255))), (length, flips) => {
      const damaged = Buffer.from(sent.subarray(0, length));
      for (const [at, byte] of flips) damaged[at] = byte;
      expect(strip(damaged).length).toBeLessThanOrEqual(length);
    }),
  );
});
