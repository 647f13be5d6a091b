import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/client.js';
import { experiences, qualifications } from '../../db/schema/profiles.js';
import { ApiError } from '../../utils/errors.js';
import { lockMember } from '../members/lock.js';
import type { ExperienceBody, QualificationBody } from './schemas.js';

export const MAX_CAREER_ENTRY_COUNT = 30;

type CareerTable = typeof qualifications | typeof experiences;

async function assertEntryCapacity(
  transaction: Executor,
  table: CareerTable,
  userId: string,
  entryId: string,
): Promise<void> {
  await lockMember(transaction, userId);
  const otherEntryCount = await transaction.$count(table, and(eq(table.userId, userId), ne(table.id, entryId)));
  if (otherEntryCount >= MAX_CAREER_ENTRY_COUNT) {
    throw new ApiError(
      409,
      'career_entry_limit_reached',
      `A profile section holds at most ${MAX_CAREER_ENTRY_COUNT} entries`,
    );
  }
}

export function saveQualification({ db }: Context, userId: string, id: string, body: QualificationBody): Promise<void> {
  return db.transaction(async (transaction) => {
    await assertEntryCapacity(transaction, qualifications, userId, id);
    await transaction
      .insert(qualifications)
      .values({ ...body, userId, id })
      .onConflictDoUpdate({ target: [qualifications.userId, qualifications.id], set: body });
  });
}

export function saveExperience({ db }: Context, userId: string, id: string, body: ExperienceBody): Promise<void> {
  return db.transaction(async (transaction) => {
    await assertEntryCapacity(transaction, experiences, userId, id);
    await transaction
      .insert(experiences)
      .values({ ...body, userId, id })
      .onConflictDoUpdate({ target: [experiences.userId, experiences.id], set: body });
  });
}

export async function deleteQualification({ db }: Context, userId: string, id: string): Promise<void> {
  await db.delete(qualifications).where(and(eq(qualifications.userId, userId), eq(qualifications.id, id)));
}

export async function deleteExperience({ db }: Context, userId: string, id: string): Promise<void> {
  await db.delete(experiences).where(and(eq(experiences.userId, userId), eq(experiences.id, id)));
}
