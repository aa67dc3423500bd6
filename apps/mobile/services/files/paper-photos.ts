import { api, type Shop, type Upload } from '@water/core';
import type { ImageSource } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { serverUrl } from '@/constants/server';
import { request } from '@/services/network/http';
import { discardTemporaryFile } from './temporary-file';
import { accessToken } from '@/services/account/tokens';

/** Enough to read a certificate's small print, and small enough for a slow connection. */
const LONGEST_SIDE = 1800;
const JPEG_QUALITY = 0.7;

export type PhotoOrigin = 'camera' | 'library';
export type PhotoProblem = 'refused' | 'unreadable';
/** `uri` holds the same bytes, for showing it before it is sent. */
export type Photo = Upload & { uri: string };
export type Paper = Shop['documents'][number];

/** Encoding afresh also turns HEIC into JPEG and drops the position that a camera records. */
async function shrink({ uri, width, height }: ImagePickerAsset): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  image.release();
  context.release();
  discardTemporaryFile(saved.uri);
  const bytes = Uint8Array.from(atob(saved.base64 ?? ''), (character) => character.charCodeAt(0));
  return { bytes, contentType: 'image/jpeg', uri: `data:image/jpeg;base64,${saved.base64}` };
}

/** A photo ready to send, of which the app keeps no file; null if the user backs out. */
export async function pickPhoto(origin: PhotoOrigin): Promise<Photo | PhotoProblem | null> {
  try {
    // The system's gallery picker needs no permission.
    if (origin === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'refused';
    const launch = origin === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const photo = (await launch({ mediaTypes: 'images' })).assets?.[0];
    return photo ? await shrink(photo).finally(() => discardTemporaryFile(photo.uri)) : null;
  } catch {
    return 'unreadable';
  }
}

/** Where an image view finds a private photo. The view cannot renew a token, so a call goes first and does. */
export async function privateSource(url: string): Promise<ImageSource> {
  await request(api.getMe, undefined, { background: true });
  return {
    uri: serverUrl + url,
    headers: { authorization: `Bearer ${await accessToken()}` },
  };
}
