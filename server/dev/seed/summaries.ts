import type { Context } from '../../src/context.js';
import { generateAllSummaries } from '../../src/modules/summaries/generation.js';

export async function seedSummaries({ db }: Context): Promise<void> {
  await generateAllSummaries(db);
}
