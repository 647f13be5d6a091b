import { act, fireEvent, screen } from '@testing-library/react-native';
import { ProfileScreen } from '../../../src/screens/people/ProfileScreen';
import { api, type ConnectionStatus } from '../../../src/services/api';
import { RequestError } from '../../../src/utils/errors';
import { buildMember } from '../../support/account';
import { renderScreen } from '../../support/render';

async function renderProfile(connectionStatus: ConnectionStatus, requestCooldownExpiresAt = null) {
  const member = buildMember();
  jest.spyOn(api, 'getProfile').mockResolvedValue({
    ...member,
    relationship: { connectionStatus, isFollowing: false },
    details: null,
    requestCooldownExpiresAt,
  });
  const result = await renderScreen(ProfileScreen, { params: { memberId: member.id } });
  await screen.findByText(member.name);
  return result;
}

it.each(['available', 'sent', 'received'] as const)('has no Message button for status %s', async (status) => {
  await renderProfile(status);

  expect(screen.queryByText('Message')).toBeNull();
});

it('opens the thread with a connection', async () => {
  const { onNavigate } = await renderProfile('connected');

  fireEvent.press(screen.getByText('Message'));

  expect(onNavigate).toHaveBeenCalledWith({ name: 'Thread', params: { memberId: 'member-2' } });
});

it('states when a declined request may be sent again', async () => {
  await renderProfile('unavailable', '2027-03-15T12:00:00Z');

  expect(screen.getByText(/another request on 15 Mar 2027/)).toBeOnTheScreen();
});

it('rolls back a follow that fails', async () => {
  let rejectRequest: (error: Error) => void;
  jest.spyOn(api, 'followMember').mockReturnValue(new Promise((_resolve, reject) => (rejectRequest = reject)));
  await renderProfile('available');
  fireEvent.press(screen.getByText('Follow'));
  await screen.findByText('Following');

  await act(async () => rejectRequest(new RequestError(0, 'network_error', '')));

  expect(await screen.findByText('Follow')).toBeOnTheScreen();
});
