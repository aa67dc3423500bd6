import { MY_DATA_FILE } from '@water/core';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onSignOut } from '@/services/account/sign-out';

const dataFile = (): File => new File(Paths.cache, MY_DATA_FILE);

/** Offers the user's data to the share sheet, from where it can be saved or sent. */
export async function handOverDataFile(json: string): Promise<void> {
  const file = dataFile();
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

// The receiving app may read the file after the sheet has closed, so it stays until sign-out.
onSignOut(() => {
  const file = dataFile();
  if (file.exists) file.delete();
});
