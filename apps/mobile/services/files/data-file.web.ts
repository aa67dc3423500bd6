import { MINUTE } from '@water/core';
import { type DataFileKind, dataFiles } from './data-files';

export async function handOverDataFile(form: DataFileKind, text: string): Promise<void> {
  const { name, type } = dataFiles[form];
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
