import { addDays, format } from 'date-fns';
import { chooseFiles, createPdfFile } from './support/files';
import { expect, test } from './support/fixtures';
import { createFirm, createJob, sendApplication } from './support/jobs';
import { openApp } from './support/members';
import { getButton, getField, getSheet, getText } from './support/page';
import { deferUsageReset } from './support/plans';
import { createStoredFile } from './support/storage';

test('a partner posts a job and a shortlisted student sees the status', async ({
  page: partnerPage,
  secondPage: studentPage,
  createMember,
}) => {
  const [partner, student] = await Promise.all([createMember(), createMember({ name: 'Dev Prakash' })]);
  await createFirm(partner, 'Deodar Chambers');
  await createStoredFile(student, createPdfFile('Dev CV.pdf'));
  const closingDate = addDays(new Date(), 20);

  await test.step('the partner posts the job', async () => {
    await openApp(partnerPage, partner, '/jobs');
    await getButton(partnerPage, 'Post job').click();
    await partnerPage.getByRole('radio', { name: 'Deodar Chambers' }).click();
    await getField(partnerPage, 'Job title').fill('Winter intern');
    await partnerPage.getByRole('radio', { name: 'Intern' }).click();
    await getField(partnerPage, 'Location').fill('Shimla');
    await partnerPage.getByRole('checkbox', { name: 'Environment' }).click();
    await getField(partnerPage, 'Description').fill('Four weeks of research on forest clearances.');
    await getButton(partnerPage, 'Closing date').click();
    await getField(getSheet(partnerPage), 'Closing date').fill(format(closingDate, 'yyyy-MM-dd'));
    await getButton(partnerPage, 'Set date').click();
    await getButton(partnerPage, 'Publish job').click();
    await expect(getText(partnerPage, `Apply by ${format(closingDate, 'EEE d MMM yyyy')}`)).toBeVisible();
    await getButton(partnerPage, 'Back').click();
  });

  await test.step('the student applies with a CV from Storage', async () => {
    await openApp(studentPage, student, '/jobs');
    await getField(studentPage, 'Search by title or firm').fill('deodar');
    await getButton(studentPage, 'Winter intern, Deodar Chambers').click();
    await getButton(studentPage, 'Apply').click();
    await getField(studentPage, 'Cover note').fill('I wrote my thesis on forest rights.');
    await getButton(studentPage, 'Attach CV').click();
    await getText(getSheet(studentPage), 'Dev CV.pdf').click();
    await expect(getButton(studentPage, 'Change CV')).toBeVisible();
    await getButton(studentPage, 'Send application').click();
    await expect(getText(studentPage, 'Application sent')).toBeVisible();
  });

  await test.step('the partner reads the application and shortlists it', async () => {
    await getButton(partnerPage, 'Winter intern, Deodar Chambers').click();
    await getButton(partnerPage, 'View applicants (1)').click();
    await getButton(partnerPage, 'Dev Prakash, New').click();
    await expect(getButton(partnerPage, 'Open Dev CV.pdf')).toBeVisible();
    await expect(getText(partnerPage, 'I wrote my thesis on forest rights.')).toBeVisible();
    await expect(getText(partnerPage, 'Viewed')).toBeVisible();
    await getButton(partnerPage, 'Shortlist').click();
    await getButton(partnerPage, 'Back').click();
    await expect(getButton(partnerPage, 'Dev Prakash, Shortlisted')).toBeVisible();
  });

  await expect(studentPage.getByRole('heading', { name: 'You’re shortlisted' })).toBeVisible();
});

test('a member applies with a CV from the device', async ({ page, createMember }) => {
  await openApp(page, await createMember(), `/jobs/${await createJob(await createMember())}`);
  await getButton(page, 'Apply').click();
  await getField(page, 'Cover note').fill('Please consider me.');

  await getButton(page, 'Attach CV').click();
  await chooseFiles(page, getButton(page, 'Choose from device'), [createPdfFile('Résumé.pdf')]);
  await expect(getButton(page, 'Change CV')).toBeVisible();
  await getButton(page, 'Send application').click();

  await expect(getText(page, 'Application sent')).toBeVisible();
  await expect(getButton(page, 'Open Résumé.pdf')).toBeVisible();
});

test('a withdrawn application shows as withdrawn in My applications', async ({ page, createMember }) => {
  const applicant = await createMember();
  await sendApplication(applicant, await createJob(await createMember()));
  await openApp(page, applicant, '/jobs');
  await getButton(page, 'My applications').click();
  await getButton(page, /, Sent$/).click();

  await getButton(page, 'Withdraw application').click();
  await getButton(page, 'Withdraw').click();
  await expect(getText(page, 'Application withdrawn')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /, Withdrawn$/)).toBeVisible();
});

test('an application can be withdrawn after its job is hidden', async ({ page, createMember }) => {
  const [poster, applicant] = await Promise.all([createMember(), createMember()]);
  await sendApplication(applicant, await createJob(poster));
  await poster.api.put(`/blocks/${applicant.id}`);
  await openApp(page, applicant, '/jobs');
  await getButton(page, 'My applications').click();

  await getButton(page, 'Job no longer available, Sent').click();
  await getButton(page, 'Withdraw application').click();
  await getButton(page, 'Withdraw').click();

  await expect(getText(page, 'Application withdrawn')).toBeVisible();
});

test('a sixth application in a month shows the limit notice', async ({ page, server, createMember }) => {
  const [poster, applicant] = await Promise.all([createMember(), createMember()]);
  await deferUsageReset(server, applicant);
  await Promise.all(Array.from({ length: 5 }, async () => sendApplication(applicant, await createJob(poster))));
  await openApp(page, applicant, `/jobs/${await createJob(poster)}`);

  await getButton(page, 'Apply').click();

  await expect(getText(page, 'Monthly application limit reached')).toBeVisible();
});

test('an edited job shows its new title in the list', async ({ page, createMember }) => {
  const poster = await createMember({ name: 'Leela Nair' });
  await createJob(poster, { title: 'Admiralty junior' });
  await openApp(page, poster, '/jobs');
  await getButton(page, 'Admiralty junior, Leela Nair').click();

  await getButton(page, 'Job options').click();
  await getButton(page, 'Edit job').click();
  await getField(page, 'Job title').fill('Admiralty associate');
  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('heading', { name: 'Admiralty associate' })).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Admiralty associate, Leela Nair')).toBeVisible();
});

test('a closed job takes no applications', async ({ page, createMember }) => {
  const poster = await createMember();
  const jobPath = `/jobs/${await createJob(poster)}`;
  await openApp(page, poster, jobPath);

  await getButton(page, 'Job options').click();
  await getButton(page, 'Close job').click();
  await expect(getText(page, 'Close this job?')).toBeVisible();
  await getButton(page, 'Close job').click();
  await expect(getText(page, 'Closed to applications')).toBeVisible();

  await openApp(page, await createMember(), jobPath);
  await expect(getText(page, 'no longer accepting applications')).toBeVisible();
});
