import { formatPhone } from '@water/core';
import { makeAdmin } from '../features/team/first-admin';
import { maintain, maintenanceCommand, type MaintenanceOptions } from './maintenance';
import { readPhone } from './phone-argument';

export const makeAdminCommand = maintenanceCommand('make-admin')
  .description('make a mobile number an admin, who then signs in to the back office by SMS code')
  .argument('<phone...>', 'an Indian mobile number')
  .action((words: string[], options: MaintenanceOptions) => {
    const phone = readPhone(words);
    return maintain(options, async ({ transact }) => {
      await transact((tx) => makeAdmin(tx, phone));
      console.log(`${formatPhone(phone)} is an admin.`);
    });
  });
