import type { Command } from 'commander';
import { applyMigrationsCommand } from './apply-migrations.js';
import { grantStaffCommand } from './grant-staff.js';
import { importJudgmentsCommand } from './import-judgments.js';
import { setPlanCommand } from './set-plan.js';

export const commands: Command[] = [applyMigrationsCommand, grantStaffCommand, importJudgmentsCommand, setPlanCommand];
