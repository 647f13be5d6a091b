import { sql, type SQL } from 'drizzle-orm';
import { buildMessageVisibilityCondition } from '../../authorization/messages.js';

/** For each exported table, the column that names the member who owns the row. */
const OWNER_COLUMNS = {
  users: 'id',
  subscriptions: 'user_id',
  qualifications: 'user_id',
  experiences: 'user_id',
  verification_requests: 'user_id',
  connection_requests: 'sender_id',
  posts: 'author_id',
  comments: 'author_id',
  post_likes: 'user_id',
  story_views: 'viewer_id',
  questions: 'author_id',
  answers: 'author_id',
  votes: 'user_id',
  reputation_events: 'user_id',
  firms: 'created_by',
  firm_members: 'user_id',
  firm_follows: 'follower_id',
  jobs: 'poster_id',
  applications: 'applicant_id',
  storage_entries: 'owner_id',
  uploads: 'owner_id',
  notifications: 'recipient_id',
  muted_notification_kinds: 'user_id',
  reports: 'reporter_id',
  moderation_actions: 'member_id',
  sessions: 'user_id',
};

/** Secrets, the identity of staff, other members' text, and values that exist only for an index. */
const OMITTED_COLUMNS = [
  'password_hash',
  'reviewer_id',
  'staff_id',
  'reported_text',
  'client_id',
  'search_vector',
  'sort_key',
  'credential_key',
  'deduplication_key',
];

function selectRelatedMembers(userId: string, table: string, ownColumn: string, otherColumn: string): SQL {
  return sql`
    select users.id as member_id, users.name, relation.created_at
    from ${sql.identifier(table)} relation join users on users.id = relation.${sql.identifier(otherColumn)}
    where relation.${sql.identifier(ownColumn)} = ${userId} and users.is_active
  `;
}

/** One query for each JSON file of the export. Each row has one column, `record`. */
export function buildExportQueries(userId: string): { name: string; query: SQL }[] {
  const ownedRows = Object.entries(OWNER_COLUMNS).map(
    ([table, column]) =>
      [
        table === 'users' ? 'profile' : table,
        sql`select * from ${sql.identifier(table)} where ${sql.identifier(column)} = ${userId}`,
      ] as const,
  );
  const joinedRows = Object.entries({
    connections: selectRelatedMembers(userId, 'connections', 'user_id', 'peer_id'),
    following: selectRelatedMembers(userId, 'follows', 'follower_id', 'followee_id'),
    followers: selectRelatedMembers(userId, 'follows', 'followee_id', 'follower_id'),
    blocks: selectRelatedMembers(userId, 'blocks', 'blocker_id', 'blocked_id'),
    post_media: sql`select post_media.* from post_media join posts on posts.id = post_id where author_id = ${userId}`,
    messages: sql`select * from messages where ${buildMessageVisibilityCondition(userId)} order by thread_id, sequence`,
    bookmarks: sql`
      select judgments.title, judgments.citation, paragraphs.label, paragraphs.is_label_generated, bookmarks.note, bookmarks.created_at
      from bookmarks
      join paragraphs on paragraphs.id = bookmarks.paragraph_id
      join judgments on judgments.id = paragraphs.judgment_id
      where bookmarks.user_id = ${userId}
    `,
  });
  return [...ownedRows, ...joinedRows].map(([name, rows]) => ({
    name,
    query: sql`select to_jsonb(exported) - ${sql.param(OMITTED_COLUMNS)}::text[] as record from (${rows}) exported`,
  }));
}
