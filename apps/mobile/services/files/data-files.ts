import { myDataFiles } from '@water/core';

/** Each text file that the app hands over. */
export const dataFiles = { ...myDataFiles, daySheet: { name: 'day-sheet.csv', type: 'text/csv' } };
export type DataFileKind = keyof typeof dataFiles;
