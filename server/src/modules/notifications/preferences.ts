import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { mutedNotificationKinds, type NotificationKind } from '../../db/schema/notifications.js';
import type { NotificationPreferences } from './schemas.js';

export async function getNotificationPreferences({ db }: Context, userId: string): Promise<NotificationPreferences> {
  const rows = await db.select().from(mutedNotificationKinds).where(eq(mutedNotificationKinds.userId, userId));
  return { mutedKinds: rows.map(({ kind }) => kind) };
}

export async function setNotificationPreference(
  { db }: Context,
  userId: string,
  kind: NotificationKind,
  isEnabled: boolean,
): Promise<void> {
  if (isEnabled) {
    await db
      .delete(mutedNotificationKinds)
      .where(and(eq(mutedNotificationKinds.userId, userId), eq(mutedNotificationKinds.kind, kind)));
  } else {
    await db.insert(mutedNotificationKinds).values({ userId, kind }).onConflictDoNothing();
  }
}
