export type JobRoutes = {
  JobDetail: { jobId: string };
  Applicants: { jobId: string };
  MyApplications: undefined;
};
