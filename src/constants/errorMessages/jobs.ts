export const JOB_ERROR_MESSAGES = {
  invalid_closing_date: 'Choose a closing date between today and a year from now.',
  closing_date_passed: 'The closing date has passed. Edit the job and choose a later date first.',
  job_closed: 'This job is no longer accepting applications.',
  own_job: 'You can’t apply to a job that you manage.',
  already_applied: 'You have already applied to this job.',
  application_withdrawn: 'The applicant has withdrawn this application.',
};
