import type { Context } from '../../src/context.js';
import { users } from '../../src/db/schema/users.js';
import { seeders } from './registry.js';

export async function seedDatabaseIfEmpty(context: Context): Promise<void> {
  if ((await context.db.$count(users)) > 0) {
    return;
  }
  for (const seedArea of seeders) {
    await seedArea(context);
  }
}
