import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import * as SecureStore from 'expo-secure-store';
import { buildAccount } from './support/account';
import { launchApp, SESSION, storeSession } from './support/app';
import { handleRequest, stubResponses } from './support/server';
import { SERVER_URL } from './support/session';

beforeEach(() =>
  stubResponses({
    '/account': buildAccount({ photoUploadId: 'photo-1' }),
    '/auth/refresh': { accessToken: 'access-2', refreshToken: 'refresh-2' },
  }),
);

it('refuses a server address that is not HTTPS', () => {
  expect(() => launchApp('http://pilcrow.example')).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
});

it('opens Welcome without a stored session', async () => {
  launchApp();

  expect(await screen.findByText('Join for free')).toBeOnTheScreen();
});

it('opens Home with a stored session', async () => {
  await storeSession();
  launchApp();

  expect(await screen.findByText('Search people and firms')).toBeOnTheScreen();
  expect(handleRequest.mock.calls[0][0]).toMatchObject({
    baseURL: SERVER_URL,
    headers: { Authorization: 'Bearer access-1' },
  });
});

it.each([
  ['Library', 'Search judgments'],
  ['Q&A', 'Search questions'],
  ['Jobs', 'Search by title or firm'],
  ['Messages', 'Find a connection'],
])('renders the %s tab', async (tabLabel, searchLabel) => {
  await storeSession();
  launchApp();

  fireEvent.press(await screen.findByLabelText(tabLabel));

  expect(await screen.findByLabelText(searchLabel)).toBeOnTheScreen();
});

it('requests images with a new access token when the stored one has expired', async () => {
  await storeSession({ ...SESSION, accessToken: 'expired' });
  launchApp();

  await waitFor(() =>
    expect(screen.UNSAFE_getAllByType(Image)[0].props.source.headers).toEqual({ Authorization: 'Bearer access-2' }),
  );
});

it('deletes a session that the Keychain kept from an earlier installation', async () => {
  await storeSession();
  await AsyncStorage.clear();
  launchApp();

  expect(await screen.findByText('Join for free')).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync('session')).toBeNull();
});

it('opens Welcome when the stored session cannot be read', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());
  await storeSession();
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Decryption failed'));
  launchApp();

  expect(await screen.findByText('Join for free')).toBeOnTheScreen();
});
