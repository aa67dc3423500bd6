import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onSignOut } from '@/services/account/sign-out';
import { type DataFileKind, dataFiles } from './data-files';

const APPLE_TYPES: Record<DataFileKind, string> = {
  page: 'public.html',
  json: 'public.json',
  daySheet: 'public.comma-separated-values-text',
};

/** Offers the user's data to the share sheet, from where it can be saved, printed or sent. */
export async function handOverDataFile(form: DataFileKind, text: string): Promise<void> {
  const { name, type } = dataFiles[form];
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: type, UTI: APPLE_TYPES[form] });
}

// The receiving app may read the file after the sheet has closed, so it stays until sign-out.
onSignOut(() => {
  for (const { name } of Object.values(dataFiles)) {
    const file = new File(Paths.cache, name);
    if (file.exists) file.delete();
  }
});
