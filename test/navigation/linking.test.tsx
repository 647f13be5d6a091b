import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Linking } from 'react-native';
import { PostDetailScreen } from '../../src/screens/feed/PostDetailScreen';
import { JobDetailScreen } from '../../src/screens/jobs/JobDetailScreen';
import { JudgmentScreen } from '../../src/screens/library/JudgmentScreen';
import { ProfileScreen } from '../../src/screens/people/ProfileScreen';
import { QuestionDetailScreen } from '../../src/screens/questions/QuestionDetailScreen';
import { buildAccount } from '../support/account';
import { launchApp, SESSION, storeSession } from '../support/app';
import { stubResponses } from '../support/server';

function launchAppFromLink(url: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
  launchApp();
}

function receiveLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  act(() => listener({ url }));
}

async function submitSignInForm() {
  fireEvent.press(await screen.findByText('Sign in'));
  fireEvent.changeText(await screen.findByLabelText('Email'), 'anika@pilcrow.example');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
}

const findRouteParams = (component: ComponentType<never>) =>
  waitFor(() => screen.UNSAFE_getByType(component).props.route.params);

beforeEach(() => stubResponses({ '/account': buildAccount(), '/auth/sign-in': SESSION }));

describe.each([
  ['pilcrow://posts/post-1', PostDetailScreen, { postId: 'post-1' }],
  ['pilcrow://members/member-2', ProfileScreen, { memberId: 'member-2' }],
  ['pilcrow://questions/question-1', QuestionDetailScreen, { questionId: 'question-1' }],
  ['pilcrow://jobs/job-1', JobDetailScreen, { jobId: 'job-1' }],
  [
    'pilcrow://judgments/judgment-1/paragraph-2',
    JudgmentScreen,
    { judgmentId: 'judgment-1', paragraphId: 'paragraph-2' },
  ],
])('%s', (url, component, expectedParams) => {
  it('opens at launch', async () => {
    await storeSession();
    launchAppFromLink(url);

    expect(await findRouteParams(component)).toEqual(expectedParams);
  });

  it('opens after a sign-in', async () => {
    launchAppFromLink(url);
    await submitSignInForm();

    expect(await findRouteParams(component)).toEqual(expectedParams);
  });
});

it('opens a link while the app is running', async () => {
  await storeSession();
  launchApp();
  await screen.findByText('Search people and firms');

  receiveLink('pilcrow://jobs/job-1');

  expect(await findRouteParams(JobDetailScreen)).toEqual({ jobId: 'job-1' });
});

it('goes back to Home from a link that arrived on the Welcome screen', async () => {
  // In development, React Navigation logs the action that it defers.
  jest.spyOn(console, 'error').mockImplementationOnce(jest.fn());
  launchApp();
  await screen.findByText('Join for free');
  receiveLink('pilcrow://jobs/job-1');
  await submitSignInForm();
  await findRouteParams(JobDetailScreen);

  fireEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('Search people and firms')).toBeOnTheScreen();
});
