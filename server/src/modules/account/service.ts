import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { definePreparedQuery, getOnlyRow, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { users } from '../../db/schema/users.js';
import { selectMemberSummary } from '../members/summary.js';
import type { Account, OnboardingBody } from './schemas.js';

const getAccountQuery = definePreparedQuery((db) =>
  db
    .select({
      summary: selectMemberSummary(users.id, nowPlaceholder),
      email: users.email,
      jurisdiction: users.jurisdiction,
      practiceAreas: users.practiceAreas,
      timeZone: users.timeZone,
      isStaff: users.isStaff,
      isOnboarded: sql<boolean>`${users.onboardedAt} is not null`,
    })
    .from(users)
    .where(eq(users.id, viewerIdPlaceholder))
    .prepare('get_account'),
);

export async function getAccount({ db, clock }: Context, viewerId: string): Promise<Account> {
  const { summary, ...privateFields } = await getAccountQuery(db)
    .execute({ viewerId, now: clock.getNow() })
    .then(getOnlyRow);
  return { ...summary, ...privateFields };
}

/** Has no effect after the first call: later changes go through the profile, which guards the verified badge. */
export async function completeOnboarding(context: Context, userId: string, body: OnboardingBody): Promise<Account> {
  await context.db
    .update(users)
    .set({ ...body, onboardedAt: context.clock.getNow() })
    .where(and(eq(users.id, userId), isNull(users.onboardedAt)));
  return getAccount(context, userId);
}

export async function setTimeZone({ db }: Context, userId: string, timeZone: string): Promise<void> {
  await db.update(users).set({ timeZone }).where(eq(users.id, userId));
}
