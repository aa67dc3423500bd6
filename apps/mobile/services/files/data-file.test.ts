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

test.each([
  ['json', 'my-data.json', 'application/json'],
  ['page', 'my-data.html', 'text/html'],
] as const)(
  'the %s goes to the share sheet, and leaves the phone with the account',
  async (form, name, mimeType) => {
    const saved = () => new File(Paths.cache, name);
    await handOverDataFile(form, 'आशा');
    expect(shareAsync).toHaveBeenCalledWith(saved().uri, expect.objectContaining({ mimeType }));
    expect(saved().textSync()).toBe('आशा');

    await runCleanUps('erased', 'user');
    expect(saved().exists).toBe(false);
  },
);
