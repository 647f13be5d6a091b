import { hash } from 'node:crypto';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { buildMemberVisibilityCondition } from '../../authorization/members.js';
import type { Context } from '../../context.js';
import { definePreparedQuery } from '../../db/queries.js';
import { notifications, type NotificationKind } from '../../db/schema/notifications.js';
import { users } from '../../db/schema/users.js';
import { isForeignKeyViolation } from '../../utils/errors.js';
import type { NotificationEvent } from './schemas.js';

const REFERENCE_FIELDS = [
  'actorId',
  'postId',
  'commentId',
  'questionId',
  'answerId',
  'firmId',
  'jobId',
  'applicationId',
] as const;

export interface NotificationFields extends Partial<Record<(typeof REFERENCE_FIELDS)[number], string | null>> {
  recipientId: string;
  kind: Exclude<NotificationKind, 'message'>;
  /** Text shown under the notification, such as the reason for a staff decision. */
  detail?: string | null;
}

const selectPlaceholder = (name: string, sqlType: string): SQL.Aliased =>
  sql`${sql.placeholder(name)}::${sql.raw(sqlType)}`.as(name);

const getInsertQuery = definePreparedQuery((db) =>
  db
    .insert(notifications)
    .select(
      db
        .select({
          id: sql`gen_random_uuid()`.as('id'),
          recipientId: users.id,
          actorId: selectPlaceholder('actorId', 'uuid'),
          kind: selectPlaceholder('kind', 'notification_kind'),
          postId: selectPlaceholder('postId', 'uuid'),
          commentId: selectPlaceholder('commentId', 'uuid'),
          questionId: selectPlaceholder('questionId', 'uuid'),
          answerId: selectPlaceholder('answerId', 'uuid'),
          firmId: selectPlaceholder('firmId', 'uuid'),
          jobId: selectPlaceholder('jobId', 'uuid'),
          applicationId: selectPlaceholder('applicationId', 'uuid'),
          detail: selectPlaceholder('detail', 'text'),
          deduplicationKey: selectPlaceholder('deduplicationKey', 'text'),
          isRead: sql`false`.as('isRead'),
          createdAt: selectPlaceholder('now', 'timestamptz'),
        })
        .from(users)
        .where(
          and(
            eq(users.id, sql.placeholder('recipientId')),
            buildMemberVisibilityCondition(users.id, sql.placeholder('actorId')),
            sql`not exists (
              select from muted_notification_kinds where user_id = ${users.id} and kind = ${sql.placeholder('kind')}
            )`,
          ),
        ),
    )
    .onConflictDoNothing()
    .returning({ notificationId: notifications.id, kind: notifications.kind })
    .prepare('insert_notification'),
);

const getDeleteQuery = definePreparedQuery((db) =>
  db
    .delete(notifications)
    .where(
      and(
        eq(notifications.recipientId, sql.placeholder('recipientId')),
        eq(notifications.deduplicationKey, sql.placeholder('deduplicationKey')),
      ),
    )
    .prepare('delete_notification'),
);

function buildDeduplicationKey(fields: NotificationFields): string | null {
  const referenceIds = REFERENCE_FIELDS.map((name) => fields[name]);
  return referenceIds.some(Boolean) ? hash('sha256', [fields.kind, ...referenceIds].join(), 'base64url') : null;
}

/** The subject may be deleted between the caller's commit and the insert, which leaves nothing to announce. */
function handleInsertError(error: unknown): NotificationEvent[] {
  if (isForeignKeyViolation(error)) {
    return [];
  }
  throw error;
}

/** Call after the commit. Skips the member's own actions, blocked actors, muted kinds and duplicates. */
export async function createNotification({ db, clock, realtime }: Context, fields: NotificationFields): Promise<void> {
  if (fields.recipientId === fields.actorId) {
    return;
  }
  const [event] = await getInsertQuery(db)
    .execute({
      ...Object.fromEntries(REFERENCE_FIELDS.map((name) => [name, null])),
      detail: null,
      ...fields,
      deduplicationKey: buildDeduplicationKey(fields),
      now: clock.getNow(),
    })
    .catch(handleInsertError);
  if (event) {
    realtime.emitToUser(fields.recipientId, 'notification:new', event);
  }
}

/** Makes the devices of `recipientId` reload their badges. Call it when a cascade may have deleted a notification. */
export function emitInboxChange({ realtime }: Context, recipientId: string): void {
  realtime.emitToUser(recipientId, 'notifications:changed', {});
}

/** Deletes the notification of an undone action. `fields` holds the same ids as in `createNotification`. */
export async function deleteNotification(context: Context, fields: NotificationFields): Promise<void> {
  const { recipientId } = fields;
  await getDeleteQuery(context.db).execute({ recipientId, deduplicationKey: buildDeduplicationKey(fields) });
  // Emitted even when no row matched: deleting the subject has then removed the notification by cascade.
  emitInboxChange(context, recipientId);
}
