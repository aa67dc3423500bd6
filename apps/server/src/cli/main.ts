#!/usr/bin/env node
import { Command } from 'commander';
import { Refusal } from '../platform/refusal';
import { SetupError } from '../platform/setup-error';
import { demoCommand } from './demo';
import { forgetSecretCommand } from './forget-secret';
import { importBoundaryCommand, importPlacesCommand } from './geography';
import { liftLimitsCommand } from './lift-limits';
import { makeAdminCommand } from './make-admin';
import { migrateCommand } from './migrate';
import { serveCommand } from './serve';
import { standinCommand } from './standin';

const program = new Command('water-marketplace')
  .description('The server of the water delivery marketplace')
  .addCommand(demoCommand)
  .addCommand(serveCommand)
  .addCommand(standinCommand)
  .addCommand(migrateCommand)
  .addCommand(importBoundaryCommand)
  .addCommand(importPlacesCommand)
  .addCommand(forgetSecretCommand)
  .addCommand(liftLimitsCommand)
  .addCommand(makeAdminCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError || error instanceof Refusal)) throw error;
  program.error(error.message);
}
