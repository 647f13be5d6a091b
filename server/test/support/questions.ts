import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { users } from '../../src/db/schema/users.js';
import { listItemIds } from './lists.js';
import { createMember } from './members.js';
import { testApp } from './test-app.js';

export const QUESTION_BODY = {
  title: 'Is a second notice required?',
  body: 'The first named another ground.',
  tags: ['Administrative'],
};

export async function createQuestion({ author = undefined, ...fields } = {}) {
  author ??= await createMember();
  const response = await author.post('/questions', { clientId: randomUUID(), ...QUESTION_BODY, ...fields });
  const { id } = response.json();
  return { id, author, path: `/questions/${id}` };
}

export async function createAnswer(question, { author = undefined, ...fields } = {}) {
  author ??= await createMember();
  const response = await author.post(`${question.path}/answers`, {
    clientId: randomUUID(),
    body: 'Yes, it is.',
    ...fields,
  });
  const { id } = response.json();
  return { id, author, path: `/answers/${id}` };
}

export const acceptAnswer = (question, answer) =>
  question.author.put(`${question.path}/accepted-answer`, { answerId: answer?.id ?? null });

export async function castVote(target, value, voter = undefined) {
  return (voter ?? (await createMember())).put(`${target.path}/vote`, { value });
}

export const getQuestion = async (question, viewer = question.author) => (await viewer.get(question.path)).json();

export const getLeaderboard = async (viewer, query = {}) => (await viewer.get('/leaderboard', query)).json();

export async function getReputation(member) {
  const [user] = await testApp.db.select({ reputation: users.reputation }).from(users).where(eq(users.id, member.id));
  return user.reputation;
}

export const listQuestionIds = (viewer, query = {}) => listItemIds(viewer, '/questions', query);
