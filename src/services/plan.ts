import { api, type PlanStatus } from './api';

export interface PlanService {
  getPlan(): Promise<PlanStatus>;
  /** The web page that "Manage plan" opens. */
  manageUrl(): string;
}

export interface PlanServices {
  planService: PlanService;
}

export function createPlanServices(serverUrl: string): PlanServices {
  return { planService: { getPlan: () => api.getPlan(), manageUrl: () => `${serverUrl}/manage-plan` } };
}
