import { randomUUID } from 'node:crypto';
import type { Member } from './members';

export async function createQuestion(asker: Member, fields = {}) {
  const question = {
    title: 'Is a second notice required before cancellation?',
    body: 'The first named another ground.',
    tags: ['Civil'],
    ...fields,
  };
  const { data } = await asker.api.post('/questions', { ...question, clientId: randomUUID() });
  return { title: question.title, path: `/questions/${data.id}` };
}

export async function createAnswer(author: Member, question: { path: string }) {
  await author.api.post(`${question.path}/answers`, { clientId: randomUUID(), body: 'Yes, it is.' });
}
