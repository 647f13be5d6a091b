import type { Context } from '../context.js';

/** Scheduled work. `run` finds its pending work in the database, so it is safe to interrupt and repeat. */
export interface Worker {
  name: string;
  cron: string;
  run(context: Context): Promise<unknown>;
}
