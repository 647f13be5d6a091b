import type { Command } from 'commander';
import { applyMigrationsCommand } from './apply-migrations.js';
import { exportJudgmentsCommand } from './export-judgments.js';
import { generateSummariesCommand } from './generate-summaries.js';
import { grantStaffCommand } from './grant-staff.js';
import { importJudgmentsCommand } from './import-judgments.js';
import { setPlanCommand } from './set-plan.js';
import { setJudgmentFlagsCommand, withdrawJudgmentCommand, restoreJudgmentCommand } from './update-judgment.js';

export const commands: Command[] = [
  applyMigrationsCommand,
  exportJudgmentsCommand,
  generateSummariesCommand,
  grantStaffCommand,
  importJudgmentsCommand,
  setPlanCommand,
  setJudgmentFlagsCommand,
  withdrawJudgmentCommand,
  restoreJudgmentCommand,
];
