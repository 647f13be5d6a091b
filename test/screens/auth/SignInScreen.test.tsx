import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SignInScreen } from '../../../src/screens/auth/SignInScreen';
import { api } from '../../../src/services/api';
import { RequestError } from '../../../src/utils/errors';
import { renderScreen } from '../../support/render';

async function submitCredentials(email = 'anika@pilcrow.example') {
  await renderScreen(SignInScreen);
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('shows an invalid email address under its field', async () => {
  await submitCredentials('anika');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
});

it('shows refused credentials under the password', async () => {
  jest.spyOn(api, 'signIn').mockRejectedValue(new RequestError(401, 'invalid_credentials', ''));

  await submitCredentials();

  expect(await screen.findByRole('alert')).toHaveTextContent(/do not match/);
});

it('repeats the request from the toast after a network error', async () => {
  const signIn = jest.spyOn(api, 'signIn').mockRejectedValue(new RequestError(0, 'network_error', ''));
  await submitCredentials();

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(signIn).toHaveBeenCalledTimes(2));
});
