import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { erasedIdIn, replayErasures } from '../features/erasure/replay';
import { SetupError } from '../platform/setup-error';
import { maintain, maintenanceCommand, type MaintenanceOptions } from './maintenance';

async function readErasedIds(files: string[]): Promise<Set<string>> {
  const ids = new Set<string>();
  for (const file of files) {
    try {
      const input = file === '-' ? process.stdin : createReadStream(file);
      for await (const line of createInterface({ input })) {
        const id = erasedIdIn(line);
        if (id) ids.add(id);
      }
    } catch (error) {
      throw new SetupError(`Cannot read ${file} (${(error as NodeJS.ErrnoException).code}).`);
    }
  }
  return ids;
}

export const replayErasuresCommand = maintenanceCommand('replay-erasures')
  .description('after restoring a backup, erase again everyone whom the logs say was erased')
  .argument('<files...>', 'server logs, or lists of user ids one to a line; - reads standard input')
  .action(async (files: string[], options: MaintenanceOptions) => {
    const ids = await readErasedIds(files);
    // Silence here would pass a compressed or wrong file off as a clean restore.
    if (ids.size === 0)
      throw new SetupError(
        'These files name no erased user. Compressed logs must be unpacked first.',
      );
    await maintain(options, async (maintenance) => {
      const erased = await replayErasures(maintenance, ids);
      console.log(`Erased again: ${erased}. Not in this database: ${ids.size - erased}.`);
    });
  });
