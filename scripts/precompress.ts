import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';

/** Writes the `.br` and `.gz` files that the server sends in place of a build's own. */
export async function precompress(folder: string): Promise<void> {
  const files = await glob('**/*.{html,js,css,json,svg,ttf,ico}', { cwd: folder, absolute: true });
  await Promise.all(
    files.map(async (file) => {
      const content = await readFile(file);
      const level = constants.Z_BEST_COMPRESSION;
      await writeFile(`${file}.gz`, await promisify(gzip)(content, { level }));
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
    }),
  );
}
