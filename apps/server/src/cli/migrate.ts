import { maintain, maintenanceCommand, type MaintenanceOptions } from './maintenance';

export const migrateCommand = maintenanceCommand('migrate')
  .description('bring the database up to date; `serve` also does so when it starts')
  .action((options: MaintenanceOptions) =>
    maintain(options, async () => console.log('The database is up to date.')),
  );
