import { beforeAll, describe, expect, it } from 'vitest';
import { setUpTestApp } from '../support/test-app.js';
import { createScenario, type Scenario } from './scenario.js';

setUpTestApp();

const locateFile = ({ uploadId }): [string, string] => [`/uploads/${uploadId}/content`, '%PDF'];

/** Each surface is a path, and the text that its response holds when the subject's content is visible. */
const SURFACES = {
  profile: ({ subject }) => [`/members/${subject.id}`, subject.name],
  profileDetails: ({ subject }) => [`/members/${subject.id}`, 'Kerala'],
  photo: ({ photo }) => locateFile(photo),
  searchByName: ({ subject }) => ['/members?query=sana', subject.id],
  searchByAreaText: ({ subject }) => ['/members?query=sana+tax', subject.id],
  searchByArea: ({ subject }) => ['/members?practiceArea=Tax', subject.id],
  searchByJurisdiction: ({ subject }) => ['/members?query=sana&jurisdiction=Kerala', subject.id],
  connectionList: ({ subject, peer }) => [`/members/${subject.id}/connections`, peer.id],
  followerList: ({ subject, peer }) => [`/members/${subject.id}/followers`, peer.id],
  followingList: ({ subject, peer }) => [`/members/${subject.id}/following`, peer.id],
  peerConnectionList: ({ subject, peer }) => [`/members/${peer.id}/connections`, subject.id],
  peerFollowerList: ({ subject, peer }) => [`/members/${peer.id}/followers`, subject.id],
  barNumber: () => ['/verification', 'K/1/2020'],
  certificate: ({ certificate }) => locateFile(certificate),
  storedFile: ({ storedFile }) => locateFile(storedFile),
  publicPost: ({ publicPost }) => [`/posts/${publicPost.id}`, publicPost.id],
  publicPostImage: ({ publicImage }) => locateFile(publicImage),
  publicPostInFeed: ({ publicPost }) => ['/feed', publicPost.id],
  publicPostOnProfile: ({ subject, publicPost }) => [`/members/${subject.id}/posts`, publicPost.id],
  limitedPost: ({ limitedPost }) => [`/posts/${limitedPost.id}`, limitedPost.id],
  limitedPostImage: ({ limitedImage }) => locateFile(limitedImage),
  limitedPostInFeed: ({ limitedPost }) => ['/feed', limitedPost.id],
  limitedPostOnProfile: ({ subject, limitedPost }) => [`/members/${subject.id}/posts`, limitedPost.id],
  limitedReel: ({ limitedReel }) => ['/reels', limitedReel.id],
  limitedStory: ({ limitedStory }) => ['/stories', limitedStory.id],
  comment: ({ peerPost, comment }) => [`/posts/${peerPost.id}/comments`, comment.id],
  question: ({ question }) => [question.path, question.id],
  questionList: ({ question }) => ['/questions', question.id],
  answer: ({ peerQuestion, answer }) => [peerQuestion.path, answer.id],
  answerOnProfile: ({ subject, answer }) => [`/members/${subject.id}/answers`, answer.id],
  leaderboard: ({ subject }) => ['/leaderboard', subject.id],
  firmMemberList: ({ subject, firm }) => [`${firm.path}/members`, subject.id],
  firmFollowerList: ({ subject, firm }) => [`${firm.path}/followers`, subject.id],
  job: ({ job }) => [job.path, job.id],
  jobList: ({ job }) => ['/jobs', job.id],
  threadList: ({ message }) => ['/threads', message.text],
  receivedMessage: ({ subject, message }) => [`/threads/${subject.id}/messages`, message.id],
  messageRecipients: ({ subject }) => ['/messages/recipients', subject.id],
  chatFile: ({ chatFile }) => locateFile(chatFile),
} satisfies Record<string, (scenario: Scenario) => [path: string, marker: string]>;

const SELF = ['self'];
const CONNECTIONS = [...SELF, 'connection'];
const FOLLOWERS = [...CONNECTIONS, 'follower'];
const MEMBERS = [...FOLLOWERS, 'unrelated'];

/** No audience includes the `blocked` or the `signedOut` viewer. */
const DEFAULT_AUDIENCES: Record<keyof typeof SURFACES, string[]> = {
  profile: MEMBERS,
  profileDetails: MEMBERS,
  photo: MEMBERS,
  searchByName: MEMBERS,
  searchByAreaText: MEMBERS,
  searchByArea: MEMBERS,
  searchByJurisdiction: MEMBERS,
  connectionList: MEMBERS,
  followerList: MEMBERS,
  followingList: MEMBERS,
  peerConnectionList: MEMBERS,
  peerFollowerList: MEMBERS,
  barNumber: SELF,
  certificate: SELF,
  storedFile: SELF,
  publicPost: MEMBERS,
  publicPostImage: MEMBERS,
  publicPostInFeed: FOLLOWERS,
  publicPostOnProfile: MEMBERS,
  limitedPost: CONNECTIONS,
  limitedPostImage: CONNECTIONS,
  limitedPostInFeed: CONNECTIONS,
  limitedPostOnProfile: CONNECTIONS,
  limitedReel: CONNECTIONS,
  limitedStory: CONNECTIONS,
  comment: MEMBERS,
  question: MEMBERS,
  questionList: MEMBERS,
  answer: MEMBERS,
  answerOnProfile: MEMBERS,
  leaderboard: MEMBERS,
  firmMemberList: MEMBERS,
  firmFollowerList: MEMBERS,
  job: MEMBERS,
  jobList: MEMBERS,
  threadList: CONNECTIONS,
  receivedMessage: ['connection'],
  messageRecipients: ['connection'],
  chatFile: CONNECTIONS,
};

describe.each([
  { title: 'the default settings', settings: {}, audiences: DEFAULT_AUDIENCES },
  {
    title: 'a profile limited to connections',
    settings: { profileVisibility: 'connections' } as const,
    audiences: {
      ...DEFAULT_AUDIENCES,
      profileDetails: CONNECTIONS,
      searchByAreaText: CONNECTIONS,
      searchByArea: CONNECTIONS,
      searchByJurisdiction: CONNECTIONS,
      connectionList: CONNECTIONS,
      followerList: CONNECTIONS,
      followingList: CONNECTIONS,
      publicPostOnProfile: CONNECTIONS,
      answerOnProfile: CONNECTIONS,
    },
  },
  {
    title: 'a hidden connection list',
    settings: { isConnectionListVisible: false },
    audiences: { profileDetails: MEMBERS, connectionList: SELF, followerList: SELF, followingList: SELF },
  },
])('a member with $title', ({ settings, audiences }) => {
  let scenario: Scenario;
  beforeAll(async () => {
    scenario = await createScenario(settings);
  });

  it.each(Object.entries(audiences))('shows %s only to %j', async (surfaceName, expectedAudience) => {
    const [path, marker] = SURFACES[surfaceName](scenario);

    const audience = [];
    for (const [viewerName, viewer] of Object.entries(scenario.viewers)) {
      const response = await viewer.get(path);
      expect(response.statusCode).toBeOneOf(viewerName === 'signedOut' ? [401] : [200, 404]);
      if (response.body.includes(marker)) {
        audience.push(viewerName);
      }
    }

    expect(audience).toEqual(expectedAudience);
  });
});
