#!/usr/bin/env node
import { Command } from 'commander';
import { SetupError } from '../platform/setup-error';
import { standinCommand } from './standin';

const program = new Command('water-marketplace')
  .description('The server of the water delivery marketplace')
  .addCommand(standinCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  program.error(error.message);
}
