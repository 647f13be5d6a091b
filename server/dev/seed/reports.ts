import { randomUUID } from 'node:crypto';
import type { Context } from '../../src/context.js';
import { createReport } from '../../src/modules/moderation/reports.js';
import { createQuestion } from '../../src/modules/questions/questions.js';
import { createPastContext } from './member-records.js';
import { getSeedMemberId } from './members.js';

export async function seedReports(context: Context): Promise<void> {
  const question = await createQuestion(createPastContext(context, 170), await getSeedMemberId(context, 'vikram'), {
    clientId: randomUUID(),
    title: 'Does anyone have tax appeals to refer?',
    body: 'Lowest fees in the city and results guaranteed. Send your clients to my office.',
    tags: ['Tax'],
    quotedParagraphId: null,
  });
  await createReport(createPastContext(context, 5), await getSeedMemberId(context, 'sana'), {
    targetType: 'question',
    targetId: question.id,
    reason: 'solicitation',
    note: 'This is an advertisement, not a question.',
  });
}
