import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';

/**
 * Builds the condition that no row references `uploads.id`. The referencing columns come from
 * PostgreSQL's catalog, so a new table is covered by its foreign key alone. An upload's own name history
 * is not a reference.
 */
export async function loadUnreferencedCondition(executor: Executor): Promise<SQL> {
  const { rows } = await executor.execute<{ condition: string }>(sql`
    select format(
      'not exists (select from %s reference where reference.%I = uploads.id)', conrelid::regclass, source.attname
    ) as condition
    from pg_constraint
    join pg_attribute target on target.attrelid = confrelid and target.attname = 'id'
    join pg_attribute source
      on source.attrelid = conrelid and source.attnum = conkey[array_position(confkey, target.attnum)]
    where contype = 'f' and confrelid = 'uploads'::regclass and conrelid <> 'upload_renames'::regclass
  `);
  return sql.raw(rows.map(({ condition }) => condition).join(' and '));
}
