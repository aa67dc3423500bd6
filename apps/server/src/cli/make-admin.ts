import { formatPhone, parsePhone } from '@water/core';
import { makeAdmin } from '../features/team/first-admin';
import { SetupError } from '../platform/setup-error';
import { maintain, maintenanceCommand, type MaintenanceOptions } from './maintenance';

export const makeAdminCommand = maintenanceCommand('make-admin')
  .description('make a mobile number an admin, who then signs in to the back office by SMS code')
  .argument('<phone...>', 'an Indian mobile number')
  .action((words: string[], options: MaintenanceOptions) => {
    const phone = parsePhone(words.join(''));
    if (!phone)
      throw new SetupError(`"${words.join(' ')}" is not a 10-digit Indian mobile number.`);
    return maintain(options, async ({ transact }) => {
      await transact((tx) => makeAdmin(tx, phone));
      console.log(`${formatPhone(phone)} is an admin.`);
    });
  });
