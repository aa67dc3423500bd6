import { MINUTE, type MyDataForm, myDataFiles } from '@water/core';

export async function handOverDataFile(form: MyDataForm, text: string): Promise<void> {
  const { name, type } = myDataFiles[form];
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
