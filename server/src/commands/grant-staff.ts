import { Command } from 'commander';
import { setStaffRole } from '../modules/members/staff.js';
import { runWithConfiguredDatabase } from './database.js';

export const grantStaffCommand = new Command('grant-staff')
  .description('Give a member the staff role, which opens the Review queue')
  .argument('<email>', 'the email address of the account')
  .option('--revoke', 'remove the role instead')
  .action(async (email: string, { revoke }: { revoke?: boolean }) => {
    await runWithConfiguredDatabase((db) => setStaffRole(db, email, !revoke));
    console.log(`${email} ${revoke ? 'no longer has' : 'has'} the staff role.`);
  });
