import type { TestServer } from './server';

export function setPlan(server: TestServer, member: { id: string }, plan: 'free' | 'pro') {
  return server.executeSql(
    'insert into subscriptions (user_id, plan) values ($1, $2) on conflict (user_id) do update set plan = $2',
    [member.id, plan],
  );
}

/** Starts usage periods that outlast the test, so that midnight cannot reset a counter during it. */
export function deferUsageReset(server: TestServer, member: { id: string }) {
  return server.executeSql(
    `insert into usage_counters (user_id, kind, used_count, starts_on, resets_at)
     values ($1, 'posts', 0, current_date, now() + '1 day'), ($1, 'applications', 0, current_date, now() + '1 day')`,
    [member.id],
  );
}
