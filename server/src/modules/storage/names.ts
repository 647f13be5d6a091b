import { sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { getOnlyRow } from '../../db/queries.js';
import { splitFileName } from '../files/names.js';
import { folderKey } from './tree.js';

const MAX_SORT_KEY_LENGTH = 300;
const PADDED_NUMBER_LENGTH = 10;

/** Orders folders before files, then by name with numbers by value: "Annexure 2" precedes "Annexure 10". */
export function buildSortKey(name: string, kind: 'folder' | 'file'): string {
  const paddedName = name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, '0'));
  return `${kind === 'folder' ? 0 : 1}${paddedName}`.slice(0, MAX_SORT_KEY_LENGTH).trimEnd().toWellFormed();
}

/** Returns the first of "order.pdf", "order (2).pdf", "order (3).pdf", … that the folder does not hold. */
export async function findAvailableName(executor: Executor, parentKey: string, name: string): Promise<string> {
  const { stem, extension } = splitFileName(name);
  const { rows } = await executor.execute<{ name: string }>(sql`
    with recursive candidates (name, copy_number) as (
      select ${name}::text, 1
      union all
      select format('%s (%s)%s', ${stem}::text, copy_number + 1, ${extension}::text), copy_number + 1
      from candidates
      where exists (
        select from storage_entries
        where ${folderKey} = ${parentKey} and lower(storage_entries.name) = lower(candidates.name)
      )
    )
    select name from candidates order by copy_number desc limit 1
  `);
  return getOnlyRow(rows).name;
}
