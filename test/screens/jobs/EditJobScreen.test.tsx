import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { EditJobScreen } from '../../../src/screens/jobs/EditJobScreen';
import { api } from '../../../src/services/api';
import { RequestError } from '../../../src/utils/errors';
import { buildJob } from '../../support/jobs';
import { renderScreen } from '../../support/render';

/** Saving fails with `saveError`, so the form stays on screen. */
async function renderForm(saveError = new RequestError(0, 'network_error', '')) {
  jest.spyOn(api, 'getJob').mockResolvedValue(buildJob({ pay: '₹12 lakh', closesOn: '2027-03-20' }));
  await renderScreen(EditJobScreen, { params: { jobId: 'job-1' } });
  await screen.findByLabelText('Job title');
  return jest.spyOn(api, 'updateJob').mockRejectedValue(saveError);
}

const pressButton = (label: string) => fireEvent.press(screen.getByLabelText(label));

it('shows a missing title under its field', async () => {
  await renderForm();
  fireEvent.changeText(screen.getByLabelText('Job title'), ' ');

  pressButton('Save changes');

  expect(await screen.findByText('Enter a job title')).toBeVisible();
});

it('sends a cleared pay and closing date as null', async () => {
  const updateJob = await renderForm();
  fireEvent.changeText(screen.getByLabelText('Pay'), '');
  pressButton('Remove closing date');

  pressButton('Save changes');

  await waitFor(() =>
    expect(updateJob).toHaveBeenCalledWith('job-1', expect.objectContaining({ pay: null, closesOn: null })),
  );
});

it('shows a refused closing date under its field', async () => {
  await renderForm(new RequestError(400, 'invalid_closing_date', ''));

  pressButton('Save changes');

  expect(await screen.findByText(/Choose a closing date between/)).toBeVisible();
});

it('keeps the typed text after a failed save', async () => {
  await renderForm();
  fireEvent.changeText(screen.getByLabelText('Job title'), 'Senior associate');

  pressButton('Save changes');

  await screen.findByText('Retry');
  expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Senior associate');
});
