import type { Command } from 'commander';
import { applyMigrationsCommand } from './apply-migrations.js';

export const commands: Command[] = [applyMigrationsCommand];
