import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getOnlyRow } from '../../db/queries.js';
import { users } from '../../db/schema/users.js';
import type { PrivacySettings } from './schemas.js';

const privacySelection = {
  profileVisibility: users.profileVisibility,
  requestPolicy: users.requestPolicy,
  isConnectionListVisible: users.isConnectionListVisible,
};

export function getPrivacySettings({ db }: Context, userId: string): Promise<PrivacySettings> {
  return db.select(privacySelection).from(users).where(eq(users.id, userId)).then(getOnlyRow);
}

export function updatePrivacySettings(
  { db }: Context,
  userId: string,
  changes: Partial<PrivacySettings>,
): Promise<PrivacySettings> {
  return db.update(users).set(changes).where(eq(users.id, userId)).returning(privacySelection).then(getOnlyRow);
}
