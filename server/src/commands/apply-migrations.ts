import { Command } from 'commander';
import { applyMigrations } from '../db/migrate.js';
import { runWithConfiguredDatabase } from './database.js';

export const applyMigrationsCommand = new Command('apply-migrations')
  .description('Bring the database schema up to date')
  .action(async () => {
    await runWithConfiguredDatabase(applyMigrations);
    console.log('The database schema is up to date.');
  });
