import { expect, it, onTestFinished, vi } from 'vitest';
import { grantStaffCommand } from '../../src/commands/grant-staff.js';
import { createMember } from '../support/members.js';
import { setUpTestApp, testApp } from '../support/test-app.js';

setUpTestApp();

function runGrantStaff(...commandArguments: string[]) {
  vi.stubEnv('DATABASE_URL', testApp.databaseUrl);
  onTestFinished(() => void vi.unstubAllEnvs());
  return grantStaffCommand.parseAsync(commandArguments, { from: 'user' });
}

it('opens the Review queue to the member, whatever the case of the address', async () => {
  const member = await createMember();

  await runGrantStaff(member.email.toUpperCase());

  expect((await member.get('/review/verification-requests')).statusCode).toBe(200);
});

it('removes the role with --revoke', async () => {
  const member = await createMember({ isStaff: true });

  await runGrantStaff(member.email, '--revoke');

  expect((await member.get('/review/verification-requests')).statusCode).toBe(403);
});

it('fails for an unknown address', async () => {
  await expect(runGrantStaff('nobody@pilcrow.example')).rejects.toThrow('No account has the email address');
});
