import type { Plan } from '../../db/schema/plans.js';
import { ApiError } from '../../utils/errors.js';

const MEGABYTE = 1_000_000;
const GIGABYTE = 1000 * MEGABYTE;

export type LimitKind = 'posts' | 'applications' | 'firms' | 'storage';

/** Posts a day, applications a month, existing firms that the member created, and bytes of storage. */
export const PLAN_LIMITS: Record<Plan, Record<LimitKind, number>> = {
  free: { posts: 5, applications: 5, firms: 1, storage: GIGABYTE },
  pro: { posts: 30, applications: 50, firms: 5, storage: 50 * GIGABYTE },
};

export const MAX_FILE_BYTES = 25 * MEGABYTE;

export function createLimitError(plan: Plan, kind: LimitKind): ApiError {
  const limit = PLAN_LIMITS[plan][kind];
  return new ApiError(403, 'plan_limit_reached', `The ${kind} limit of the ${plan} plan is ${limit}`, { kind, limit });
}
