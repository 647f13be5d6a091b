import { Argument, Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { planEnum, type Plan } from '../db/schema/plans.js';
import { setPlan } from '../modules/plans/subscriptions.js';
import { runWithConfiguredDatabase } from './database.js';

const expirySchema = z.union([z.iso.date(), z.iso.datetime({ offset: true })]);

function parseExpiry(value: string): Date {
  if (!expirySchema.safeParse(value).success) {
    throw new InvalidArgumentError('Expected YYYY-MM-DD or a timestamp such as 2030-03-31T23:59:59+05:30.');
  }
  return new Date(value);
}

export const setPlanCommand = new Command('set-plan')
  .description("Set a member's plan")
  .argument('<email>')
  .addArgument(new Argument('<plan>').choices(planEnum.enumValues))
  .option('--expires-at <time>', 'when Pro ends: a date (00:00 UTC) or an ISO 8601 timestamp', parseExpiry)
  .action(async (email: string, plan: Plan, { expiresAt }: { expiresAt?: Date }) => {
    if (expiresAt && plan !== 'pro') {
      throw new Error(`--expires-at requires plan pro, received ${plan}`);
    }
    await runWithConfiguredDatabase((db) => setPlan(db, email, plan, expiresAt ?? null));
    console.log(`${email} is on the ${plan} plan${expiresAt ? ` until ${expiresAt.toISOString()}` : ''}.`);
  });
