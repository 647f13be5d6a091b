import { like } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { firms } from '../../db/schema/firms.js';

const LATIN_DIACRITICS = /[\u0300-\u036f]/g;

/** Keeps the letters and digits of every script, so a Devanagari name has a Devanagari slug. */
export function convertNameToSlug(name: string): string {
  const plainName = name.toLowerCase().normalize('NFD').replace(LATIN_DIACRITICS, '').normalize('NFC');
  return plainName.match(/[\p{L}\p{M}\p{N}]+/gu)?.join('-') ?? 'firm';
}

/** Appends the lowest unused number when the slug of `name` is taken. The caller serialises firm creation. */
export async function findUnusedSlug(executor: Executor, name: string): Promise<string> {
  const baseSlug = convertNameToSlug(name);
  const rows = await executor
    .select({ slug: firms.slug })
    .from(firms)
    .where(like(firms.slug, `${baseSlug}%`));
  const usedSlugs = new Set(rows.map(({ slug }) => slug));
  let slug = baseSlug;
  for (let suffix = 2; usedSlugs.has(slug); suffix++) {
    slug = `${baseSlug}-${suffix}`;
  }
  return slug;
}
