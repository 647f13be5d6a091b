import type { Context } from '../../src/context.js';

/** In dependency order. */
export const seeders: ((context: Context) => Promise<void>)[] = [];
