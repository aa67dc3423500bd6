import { afterExpiry, network, ok } from '@/test/fake-network';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as picker from 'expo-image-picker';
import { Linking } from 'react-native';
import { serverUrl } from '@/constants/server';
import '@/services/account/language';
import type { Paper } from '@/services/files/paper-photos';
import { keepTokens } from '@/services/account/tokens';
import { PaperPhoto } from './PaperPhoto';

const JPEG = [0xff, 0xd8, 0xff, 0xe0, 0x00, 0x80];
const mockDisk = new Set<string>();

jest.mock('expo-image', () => ({ Image: () => null }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: function File(uri: string) {
    return { exists: mockDisk.has(uri), delete: () => mockDisk.delete(uri) };
  },
}));

const resize = jest.fn();
const renderAsync = jest.fn();
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const onTake = jest.fn();

function allowCamera(granted: boolean) {
  jest
    .mocked(picker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted } as picker.PermissionResponse);
}

function offer(
  launch: typeof picker.launchCameraAsync,
  width: number,
  height: number,
  uri = 'file:///cache/picked.heic',
) {
  mockDisk.add(uri);
  jest.mocked(launch).mockResolvedValue({ canceled: false, assets: [{ uri, width, height }] });
}

function show(documents: Paper[] = []) {
  render(<PaperPhoto kind="licence" documents={documents} onTake={onTake} />);
}

beforeEach(async () => {
  jest.clearAllMocks();
  mockDisk.clear();
  network.calls = [];
  network.answer = () => ok({});
  await keepTokens({ accessToken: 'first', refreshToken: 'refresh' });
  renderAsync.mockResolvedValue({
    release: jest.fn(),
    async saveAsync() {
      mockDisk.add('file:///cache/shrunk.jpg');
      return { uri: 'file:///cache/shrunk.jpg', base64: btoa(String.fromCharCode(...JPEG)) };
    },
  });
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ resize, renderAsync, release: jest.fn() } as never);
});

test('a camera photo is shrunk, kept in no file, and handed to the form as bytes without being sent', async () => {
  allowCamera(true);
  offer(picker.launchCameraAsync, 3000, 4000);
  show();
  press('Take photo');
  await waitFor(() => expect(screen.getByRole('button', { name: 'From gallery' })).toBeEnabled());
  expect(resize).toHaveBeenCalledWith({ height: 1800 });
  expect(mockDisk.size).toBe(0);
  expect([...onTake.mock.calls[0][0].bytes]).toEqual(JPEG);
  expect(network.calls).toEqual([]);
});

test('a refused camera is explained, and the gallery still works without touching the original', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  allowCamera(false);
  show();
  press('Take photo');
  await screen.findByText(/The camera is not allowed/);
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  offer(picker.launchImageLibraryAsync, 1200, 900, 'file:///DCIM/licence.jpg');
  press('From gallery');
  await waitFor(() => expect(onTake).toHaveBeenCalledTimes(1));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled());
  expect(resize).not.toHaveBeenCalled();
  expect([...mockDisk]).toEqual(['file:///DCIM/licence.jpg']);
});

test('backing out takes nothing, and neither does a file that is no picture', async () => {
  jest.mocked(picker.launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  show();
  press('From gallery');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled());
  expect(screen.queryByText(/No photo could be read/)).toBeNull();

  offer(picker.launchImageLibraryAsync, 0, 0);
  renderAsync.mockRejectedValue(new Error('Could not decode'));
  press('From gallery');
  await screen.findByText(/No photo could be read/);
  expect(onTake).not.toHaveBeenCalled();
  expect(mockDisk.size).toBe(0);
});

test('the newest photo is shown through the private route, with a renewed token and no cache', async () => {
  network.answer = afterExpiry(() => ({}));
  const uploadedAt = '2027-01-05T10:00:00.000Z';
  show([
    { kind: 'licence', stage: 'current', uploadedAt },
    { kind: 'licence', stage: 'requested', uploadedAt },
  ]);
  expect((await waitFor(() => screen.UNSAFE_getByType(Image))).props).toMatchObject({
    cachePolicy: 'none',
    source: {
      uri: `${serverUrl}/supplier/documents/licence?stage=requested`,
      headers: { authorization: 'Bearer fresh' },
    },
  });
});
