import { randomUUID } from 'node:crypto';
import { and, notInArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../src/context.js';
import { users } from '../../src/db/schema/users.js';
import { acceptAnswer } from '../../src/modules/questions/acceptance.js';
import { createAnswer } from '../../src/modules/questions/answers.js';
import { createQuestion } from '../../src/modules/questions/questions.js';
import { questionBodySchema } from '../../src/modules/questions/schemas.js';
import { castVote } from '../../src/modules/questions/votes.js';
import { getSeedParagraphId } from './judgments.js';
import { createPastContext } from './member-records.js';
import { getSeedMemberId } from './members.js';
import questionRecords from './questions.json' with { type: 'json' };

const seedQuestionSchema = questionBodySchema.extend({
  asker: z.string(),
  hoursAgo: z.number(),
  upvoteCount: z.number(),
  answers: z.array(
    z.object({
      author: z.string(),
      body: z.string(),
      upvoteCount: z.number(),
      isAccepted: z.boolean().optional(),
      quote: z.object({ citation: z.string(), label: z.string() }).optional(),
    }),
  ),
});

const hasNoBlocks = sql`not exists (select from blocks where ${users.id} in (blocker_id, blocked_id))`;

async function addUpvotes(
  context: Context,
  targetType: 'question' | 'answer',
  targetId: string,
  authorId: string,
  upvoteCount: number,
): Promise<void> {
  const excludedIds = [authorId, await getSeedMemberId(context, 'anika')];
  const voters = await context.db
    .select({ id: users.id })
    .from(users)
    .where(and(notInArray(users.id, excludedIds), hasNoBlocks))
    .orderBy(users.email)
    .limit(upvoteCount);
  for (const voter of voters) {
    await castVote(context, voter.id, targetType, targetId, 1);
  }
}

export async function seedQuestions(context: Context): Promise<void> {
  for (const { asker, hoursAgo, upvoteCount, answers, ...body } of z.array(seedQuestionSchema).parse(questionRecords)) {
    const askerId = await getSeedMemberId(context, asker);
    const question = await createQuestion(createPastContext(context, hoursAgo), askerId, {
      ...body,
      clientId: randomUUID(),
    });
    const laterContext = createPastContext(context, hoursAgo * 0.8);
    await addUpvotes(laterContext, 'question', question.id, askerId, upvoteCount);

    for (const answer of answers) {
      const authorId = await getSeedMemberId(context, answer.author);
      const quotedParagraphId = answer.quote
        ? await getSeedParagraphId(context, answer.quote.citation, answer.quote.label)
        : null;
      const { id } = await createAnswer(laterContext, authorId, question.id, {
        clientId: randomUUID(),
        body: answer.body,
        quotedParagraphId,
      });
      await addUpvotes(laterContext, 'answer', id, authorId, answer.upvoteCount);
      if (answer.isAccepted) {
        await acceptAnswer(laterContext, askerId, question.id, id);
      }
    }
  }
}
