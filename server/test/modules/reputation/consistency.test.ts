import fc from 'fast-check';
import { expect, it } from 'vitest';
import { answers, questions, votes } from '../../../src/db/schema/questions.js';
import { createMember } from '../../support/members.js';
import {
  acceptAnswer,
  castVote,
  createAnswer,
  createQuestion,
  getLeaderboard,
  getReputation,
  QUESTION_BODY,
} from '../../support/questions.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

const MEMBER_COUNT = 3;

const OPERATIONS = {
  voteOnAnswer: ({ answer, value, member }) => castVote(answer, value, member),
  voteOnQuestion: ({ question, value, member }) => castVote(question, value, member),
  acceptAnswer: ({ question, answer, value }) => acceptAnswer(question, value === 0 ? null : answer),
  changeTags: ({ question, value }) =>
    question.author.put(question.path, { ...QUESTION_BODY, tags: [value > 0 ? 'Tax' : 'Civil'] }),
  deleteAnswer: ({ answer }) => answer.author.delete(answer.path),
  deleteQuestion: ({ question }) => question.author.delete(question.path),
};
const OPERATION_WEIGHTS = {
  voteOnAnswer: 20,
  voteOnQuestion: 6,
  acceptAnswer: 12,
  changeTags: 3,
  deleteAnswer: 2,
  deleteQuestion: 1,
};

const indexArbitrary = fc.nat(MEMBER_COUNT - 1);
const operationArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(OPERATION_WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  questionIndex: indexArbitrary,
  answerIndex: indexArbitrary,
  memberIndex: indexArbitrary,
  value: fc.constantFrom(1, 1, -1, 0),
});
const batchesArbitrary = fc.array(fc.array(operationArbitrary, { minLength: 1, maxLength: 10 }), {
  minLength: 4,
  maxLength: 8,
});

/** Each member asks one question and answers every question. */
function createThreads(members) {
  return Promise.all(
    members.map(async (asker) => {
      const question = await createQuestion({ author: asker, tags: ['Tax'] });
      return { question, answers: await Promise.all(members.map((author) => createAnswer(question, { author }))) };
    }),
  );
}

/** Every question and answer, with the score and points that its stored votes and acceptance imply. */
async function computeExpectedState() {
  const [questionRows, answerRows, voteRows] = await Promise.all(
    [questions, answers, votes].map((table) => testApp.db.select().from(table)),
  );
  return [...questionRows, ...answerRows].map((row) => {
    const question = questionRows.find(({ id }) => id === (row.questionId ?? row.id));
    const countVotes = (value) =>
      voteRows.filter((vote) => (vote.answerId ?? vote.questionId) === row.id && vote.value === value).length;
    const acceptancePoints = row.acceptedAt && row.authorId !== question.authorId ? 15 : 0;
    const points = row === question ? 5 * countVotes(1) : 10 * countVotes(1) - 2 * countVotes(-1) + acceptancePoints;
    return { ...row, tags: question.tags, points, expectedScore: countVotes(1) - countVotes(-1) };
  });
}

const sumPoints = (rows) => rows.reduce((sum, { points }) => sum + points, 0);

it(
  'keeps scores, reputation and leaderboards equal to the final state under concurrent operations',
  { timeout: 180_000 },
  async () => {
    testApp.clock.setTime('2027-03-10T06:00:00Z');
    const members = await Promise.all(Array.from({ length: MEMBER_COUNT }, () => createMember()));

    await fc.assert(
      fc.asyncProperty(batchesArbitrary, async (batches) => {
        await testApp.db.delete(questions);
        const threads = await createThreads(members);

        for (const batch of batches) {
          const responses = await Promise.all(
            batch.map(({ name, questionIndex, answerIndex, memberIndex, value }) => {
              const thread = threads[questionIndex];
              return OPERATIONS[name]({
                question: thread.question,
                answer: thread.answers[answerIndex],
                member: members[memberIndex],
                value,
              });
            }),
          );
          expect(Math.max(...responses.map(({ statusCode }) => statusCode))).toBeLessThan(500);
        }

        const rows = await computeExpectedState();
        expect(rows.map(({ score }) => score)).toEqual(rows.map(({ expectedScore }) => expectedScore));
        for (const member of members) {
          const ownRows = rows.filter(({ authorId }) => authorId === member.id);
          expect(await getReputation(member)).toBe(sumPoints(ownRows));
          for (const period of ['all', 'month']) {
            expect((await getLeaderboard(member, { period })).viewer.points).toBe(sumPoints(ownRows));
            expect((await getLeaderboard(member, { period, practiceArea: 'Tax' })).viewer.points).toBe(
              sumPoints(ownRows.filter(({ tags }) => tags.includes('Tax'))),
            );
          }
        }
      }),
      { seed: 20270110, numRuns: 30, endOnFailure: true },
    );
  },
);
