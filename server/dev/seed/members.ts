import { randomUUID } from 'node:crypto';
import { hash as hashPassword } from '@node-rs/argon2';
import { subDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { Context } from '../../src/context.js';
import { subscriptions } from '../../src/db/schema/plans.js';
import { users } from '../../src/db/schema/users.js';
import { requireFound } from '../../src/utils/errors.js';
import logins from '../accounts.json' with { type: 'json' };
import { insertSeedCredentials } from './credentials.js';
import { SEED_MEMBERS, type SeedMember } from './member-records.js';
import { insertSeedRelationships } from './relationships.js';

const getSeedEmail = (mailbox: string): string => `${mailbox}@pilcrow.example`;

/** `mailbox` is the lower-case first name, such as `sana`. */
export async function getSeedMemberId({ db }: Context, mailbox: string): Promise<string> {
  const [user] = await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, getSeedEmail(mailbox)));
  return requireFound(user, `Seed member "${mailbox}"`).id;
}

async function insertMember({ db, clock }: Context, member: SeedMember, unknownPasswordHash: string): Promise<string> {
  const id = randomUUID();
  const email = getSeedEmail(member.mailbox);
  const login = logins.find((candidate) => candidate.email === email);
  const createdAt = subDays(clock.getNow(), 180);
  await db.insert(users).values({
    ...member,
    id,
    email,
    passwordHash: login ? await hashPassword(login.password) : unknownPasswordHash,
    isStaff: login?.isStaff,
    profileVisibility: member.isPrivate ? 'connections' : 'public',
    termsAcceptedAt: createdAt,
    onboardedAt: createdAt,
    createdAt,
  });
  if (member.isPro || login?.plan === 'pro') {
    await db.insert(subscriptions).values({ userId: id, plan: 'pro' });
  }
  return id;
}

/** Only the members in `accounts.json` can sign in. */
export async function seedMembers(context: Context): Promise<void> {
  const unknownPasswordHash = await hashPassword(randomUUID());
  const memberIds = new Map<string, string>();
  for (const member of SEED_MEMBERS) {
    memberIds.set(member.mailbox, await insertMember(context, member, unknownPasswordHash));
  }
  const getMemberId = (mailbox: string): string => requireFound(memberIds.get(mailbox), `Seed member "${mailbox}"`);
  await insertSeedCredentials(context, getMemberId);
  await insertSeedRelationships(context, getMemberId);
}
