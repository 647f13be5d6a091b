export type JobRoutes = {
  JobDetail: { jobId: string };
  PostJob: { firmId?: string } | undefined;
  EditJob: { jobId: string };
  PostedJobs: undefined;
  Apply: { jobId: string };
  Applicants: { jobId: string };
  Application: { applicationId: string };
  MyApplications: undefined;
};
