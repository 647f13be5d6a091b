import { fireEvent, screen } from '@testing-library/react-native';
import { EditProfileScreen } from '../../../src/screens/people/EditProfileScreen';
import { api } from '../../../src/services/api';
import { RequestError } from '../../../src/utils/errors';
import { buildAccount } from '../../support/account';
import { renderScreen } from '../../support/render';

async function saveVerifiedProfile(fieldLabel: string, text: string) {
  jest.spyOn(api, 'getVerification').mockResolvedValue({ latestRequest: null });
  await renderScreen(EditProfileScreen, { account: buildAccount({ isVerified: true }) });
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
  fireEvent.press(screen.getByText('Save'));
}

it('warns a verified member before saving a new name', async () => {
  const updateProfile = jest.spyOn(api, 'updateProfile');

  await saveVerifiedProfile('Full name', 'Anika Varkey');

  expect(await screen.findByText(/removes your verified badge/)).toBeOnTheScreen();
  expect(updateProfile).not.toHaveBeenCalled();
});

it('keeps the typed headline after a failed save', async () => {
  jest.spyOn(api, 'updateProfile').mockRejectedValue(new RequestError(0, 'network_error', ''));

  await saveVerifiedProfile('Headline', 'Writs and appeals');

  expect(await screen.findByText('Retry')).toBeOnTheScreen();
  expect(screen.getByLabelText('Headline')).toHaveDisplayValue('Writs and appeals');
});
