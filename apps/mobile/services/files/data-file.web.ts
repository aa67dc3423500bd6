import { MINUTE, MY_DATA_FILE } from '@water/core';

export async function handOverDataFile(json: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: MY_DATA_FILE }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
