import { subHours } from 'date-fns';
import { z } from 'zod';
import type { Context } from '../../src/context.js';
import { profileBodySchema } from '../../src/modules/profiles/schemas.js';
import memberRecords from './members.json' with { type: 'json' };

const seedMemberSchema = profileBodySchema
  .extend({
    /** The local part of the email address. Defaults to the lower-case first name. */
    mailbox: z.string().optional(),
    verification: z.enum(['approved', 'pending', 'rejected']).optional(),
    isPro: z.boolean().default(false),
    isPrivate: z.boolean().default(false),
  })
  .transform((member) => ({ ...member, mailbox: member.mailbox ?? member.name.replace(/ .*/, '').toLowerCase() }));

export type SeedMember = z.output<typeof seedMemberSchema>;
export type GetMemberId = (mailbox: string) => string;

export const SEED_MEMBERS = z.array(seedMemberSchema).parse(memberRecords);

export function createPastContext(context: Context, hoursAgo: number): Context {
  return { ...context, clock: { getNow: () => subHours(context.clock.getNow(), hoursAgo) } };
}
