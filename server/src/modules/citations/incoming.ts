import { sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { buildJudgmentVisibilityCondition } from '../../authorization/judgments.js';
import { buildSubquery, type SqlValue } from '../../db/queries.js';
import { judgments } from '../../db/schema/judgments.js';

export const MAX_CITED_BY_COUNT = 100;

const otherJudgment = alias(judgments, 'other_judgment');
const citingJudgment = alias(judgments, 'citing_judgment');

/** A subquery with one column, `key`: the citation keys that match `judgmentId` and no other visible judgment. */
export function selectUnambiguousKeys(judgmentId: SqlValue<string>): SQL {
  return sql`(
    select own_key.key from judgment_citation_keys own_key
    where own_key.judgment_id = ${judgmentId} and not exists (
      select from judgment_citation_keys other_key
      join judgments ${otherJudgment} on ${otherJudgment.id} = other_key.judgment_id
      where other_key.key = own_key.key and other_key.judgment_id <> own_key.judgment_id
        and ${buildJudgmentVisibilityCondition(otherJudgment)}
    )
  )`;
}

/** Counts the other visible judgments that cite `judgmentId`, up to `MAX_CITED_BY_COUNT`. */
export function selectCitedByCount(judgmentId: SqlValue<string>): SQL<number> {
  const maxCount = sql.raw(String(MAX_CITED_BY_COUNT));
  return buildSubquery(sql`
    select least(count(distinct citing.id), ${maxCount})::int
    from ${selectUnambiguousKeys(judgmentId)} cited_key
    cross join lateral (
      select ${citingJudgment.id} from outgoing_citations outgoing
      join judgments ${citingJudgment} on ${citingJudgment.id} = outgoing.citing_judgment_id
      where outgoing.citation_key = cited_key.key and outgoing.citing_judgment_id <> ${judgmentId}
        and ${buildJudgmentVisibilityCondition(citingJudgment)}
      limit ${maxCount}
    ) citing
  `);
}
