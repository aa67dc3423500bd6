import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { LoggedDeletions, replayDeletions } from '../features/erasure/replay';
import { SetupError } from '../platform/setup-error';
import { maintain, maintenanceCommand, type MaintenanceOptions } from './maintenance';

async function readLogs(files: string[]): Promise<LoggedDeletions> {
  const logged = new LoggedDeletions();
  for (const file of files) {
    try {
      const input = file === '-' ? process.stdin : createReadStream(file);
      for await (const line of createInterface({ input })) logged.read(line);
    } catch (error) {
      throw new SetupError(`Cannot read ${file} (${(error as NodeJS.ErrnoException).code}).`);
    }
  }
  return logged;
}

export const replayErasuresCommand = maintenanceCommand('replay-erasures')
  .description('after restoring a backup, redo the erasures and withdrawals that the logs record')
  .argument('<files...>', 'server logs, or lists of user ids one to a line; - reads standard input')
  .action(async (files: string[], options: MaintenanceOptions) => {
    const logged = await readLogs(files);
    // Silence here would pass a compressed or wrong file off as a clean restore.
    if (logged.erased.size + logged.withdrawn.size === 0)
      throw new SetupError(
        'These files record no erasure or withdrawal. Unpack compressed logs first.',
      );
    await maintain(options, async (maintenance) => {
      const { erased, withdrawn } = await replayDeletions(maintenance, logged);
      console.log(`Erased again: ${erased} of ${logged.erased.size} logged.`);
      console.log(`Withdrawn again: ${withdrawn} of ${logged.withdrawn.size} logged.`);
    });
  });
