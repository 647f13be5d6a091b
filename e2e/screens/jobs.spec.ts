import { createJob, sendApplication } from '../support/jobs';
import { openApp } from '../support/members';
import { getButton, getField, getText } from '../support/page';
import { expect, test } from '../support/screens';

const SEEDED_JOB = 'Senior associate, arbitration, Iyer & Sethi';

test('finding a job and applying', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('free', '/jobs');
  await getField(page, 'Search by title or firm').fill('notary');
  await expect(getText(page, 'No matching jobs')).toBeVisible();
  await checkScreen('jobs-no-results');

  await getButton(page, 'Clear filters').click();
  await expect(getButton(page, SEEDED_JOB)).toBeVisible();
  await checkScreen('jobs-list');

  await getButton(page, SEEDED_JOB).click();
  await expect(getButton(page, 'Apply')).toBeVisible();
  await checkScreen('jobs-detail');

  await getButton(page, 'Apply').click();
  await expect(getButton(page, 'Attach CV')).toBeVisible();
  await checkScreen('jobs-apply');
});

test('following an application', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('free', '/jobs');
  await getButton(page, 'My applications').click();
  await expect(getButton(page, /Shortlisted$/)).toBeVisible();
  await checkScreen('jobs-my-applications');

  await getButton(page, /Shortlisted$/).click();
  await expect(getText(page, 'You’re shortlisted')).toBeVisible();
  await checkScreen('jobs-application');

  await getButton(page, 'Withdraw application').click();
  await checkScreen('jobs-withdraw-confirmation');
});

test('posting a job', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('pro', '/jobs');
  await getButton(page, 'Post job').click();
  await expect(getText(page, 'Post as')).toBeVisible();
  await checkScreen('jobs-post');

  await getButton(page, 'Publish job').click();
  await getButton(page, 'Closing date').click();
  await checkScreen('jobs-closing-date');

  await getButton(page, 'Set date').click();
  await getButton(page, 'Remove closing date').hover();
  await checkScreen('jobs-post-invalid');
});

test('reviewing applicants', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('pro', '/jobs');
  await getButton(page, 'Posted jobs').click();
  await expect(getText(page, 'Associate, insolvency')).toBeVisible();
  await checkScreen('jobs-posted');

  await getButton(page, SEEDED_JOB).click();
  await getButton(page, /^View applicants/).click();
  await expect(getButton(page, 'Tenzin Lepcha, Viewed')).toBeVisible();
  await checkScreen('jobs-applicants');

  await getButton(page, 'Tenzin Lepcha, Viewed').click();
  await expect(getButton(page, 'Shortlist')).toBeVisible();
  await checkScreen('jobs-review');
});

test('job screens for a new member', async ({ page, createMember, checkScreen }) => {
  await openApp(page, await createMember({ name: 'Noor Fernandes' }), '/jobs');
  await getButton(page, 'My applications').click();
  await expect(getText(page, 'No applications yet')).toBeVisible();
  await checkScreen('jobs-my-applications-empty');

  await getButton(page, 'Browse jobs').click();
  await getButton(page, 'Posted jobs').click();
  await expect(getText(page, 'No posted jobs')).toBeVisible();
  await checkScreen('jobs-posted-empty');
});

test('an application to a hidden job', async ({ page, createMember, checkScreen }) => {
  const [poster, applicant] = await Promise.all([createMember(), createMember()]);
  await sendApplication(applicant, await createJob(poster));
  await poster.api.post('/account/deletion', { confirmation: 'DELETE' });
  await openApp(page, applicant, '/jobs');

  await getButton(page, 'My applications').click();
  await expect(getText(page, 'Job no longer available')).toBeVisible();
  await checkScreen('jobs-my-applications-hidden-job');

  await getButton(page, 'Job no longer available, Sent').click();
  await expect(getButton(page, 'Withdraw application')).toBeVisible();
  await checkScreen('jobs-application-hidden-job');
});
