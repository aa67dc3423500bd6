import { fileTypeFromBuffer } from 'file-type';
import { Refusal } from '../refusal';
import { plainJpeg, plainPng, plainWebp } from './metadata';

export interface Photo {
  contentType: string;
  content: Uint8Array;
}

const withoutMetadata: Partial<Record<string, (image: Buffer) => Buffer>> = {
  'image/jpeg': plainJpeg,
  'image/png': plainPng,
  'image/webp': plainWebp,
};

/** Goes by the bytes, whatever type they were sent as. What it returns holds no GPS position. */
export async function checkPhoto(sent: Uint8Array): Promise<Photo> {
  const type = await fileTypeFromBuffer(sent).catch(() => undefined);
  const clean = type && withoutMetadata[type.mime];
  if (clean) return { contentType: type.mime, content: clean(Buffer.from(sent)) };
  throw new Refusal('unsupported_type', 'The photo must be a JPEG, PNG or WebP image');
}
