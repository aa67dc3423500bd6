import { Command } from 'commander';
import { forgetSecret } from '../features/settings/secret';
import { maintain } from './maintenance';

export const forgetSecretCommand = new Command('forget-secret')
  .description('let `serve` start with a new SECRET when the old one is lost or leaked')
  .action(() =>
    maintain({}, async ({ db }) => {
      await forgetSecret(db);
      console.log(
        'The next `serve` may use any SECRET. With a new one, everyone signs in again and open orders lose their codes.',
      );
    }),
  );
