import { formatPhone } from '@water/core';
import { liftLimits } from '../features/auth/sms-limits';
import { maintain, maintenanceCommand, type MaintenanceOptions } from './maintenance';
import { readPhone } from './phone-argument';

export const liftLimitsCommand = maintenanceCommand('lift-limits')
  .description("forget a number's SMS codes and wrong entries, so that it can ask again at once")
  .argument('<phone...>', 'an Indian mobile number')
  .action((words: string[], options: MaintenanceOptions) => {
    const phone = readPhone(words);
    return maintain(options, async ({ db }) => {
      const codes = await liftLimits(db, phone);
      console.log(`${formatPhone(phone)} can ask for a code. Earlier codes forgotten: ${codes}.`);
    });
  });
