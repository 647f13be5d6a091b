import { addMonths, startOfMonth, startOfTomorrow } from 'date-fns';
import type { Allowance, Plan, PlanStatus } from '../../src/services/api';
import type { PlanService } from '../../src/services/plan';

/** Reports `plan` with nothing used. The server still enforces the member's real plan. */
export function createFakePlanService(serverUrl: string, plan: Plan, overrides: Partial<PlanStatus> = {}): PlanService {
  function buildAllowance(freeLimit: number, proLimit: number, resetsAt?: Date): Allowance {
    const limit = plan === 'pro' ? proLimit : freeLimit;
    return { used: 0, limit, proLimit, resetsAt: resetsAt?.toISOString() ?? null };
  }

  return {
    getPlan: async () => ({
      plan,
      expiresAt: null,
      maxFileBytes: 25e6,
      posts: buildAllowance(5, 30, startOfTomorrow()),
      applications: buildAllowance(5, 50, startOfMonth(addMonths(new Date(), 1))),
      firms: buildAllowance(1, 5),
      storage: buildAllowance(1e9, 50e9),
      storageSplit: { fileBytes: 0, mediaBytes: 0, attachmentBytes: 0 },
      ...overrides,
    }),
    manageUrl: () => `${serverUrl}/account`,
  };
}
