import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { handOverDataFile } from './data-file';
import { runCleanUps } from '@/services/account/sign-out';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const disk = new Map<string, string>();
  return {
    Paths: { cache: 'file:///cache' },
    File: function File(folder: string, name: string) {
      const uri = `${folder}/${name}`;
      return {
        uri,
        exists: disk.has(uri),
        create: () => disk.set(uri, ''),
        write: (text: string) => disk.set(uri, text),
        textSync: () => disk.get(uri),
        delete: () => disk.delete(uri),
      };
    },
  };
});

test('the download goes to the share sheet as JSON, and leaves the phone with the account', async () => {
  const saved = () => new File(Paths.cache, 'my-data.json');
  await handOverDataFile('{"name":"आशा"}');
  expect(shareAsync).toHaveBeenCalledWith(
    saved().uri,
    expect.objectContaining({ mimeType: 'application/json' }),
  );
  expect(saved().textSync()).toBe('{"name":"आशा"}');

  await runCleanUps('erased', 'user');
  expect(saved().exists).toBe(false);
});
