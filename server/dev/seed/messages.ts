import { subMinutes } from 'date-fns';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../src/context.js';
import { posts } from '../../src/db/schema/posts.js';
import { markThreadRead } from '../../src/modules/messages/activity.js';
import type { OutgoingMessage } from '../../src/modules/messages/schemas.js';
import { sendMessage } from '../../src/modules/messages/send.js';
import { createPdf, storeSeedFile } from './files.js';
import { getSeedParagraphId } from './judgments.js';
import { getSeedMemberId } from './members.js';

interface SeedOptions {
  pdfTitle?: string;
  quote?: [citation: string, label: string];
  hasPost?: boolean;
  isUnread?: boolean;
}

type SeedMessage = [ageMinutes: number, sender: string, recipient: string, text: string, options?: SeedOptions];

/** Each thread is oldest first. */
const MESSAGES: SeedMessage[] = [
  [1510, 'rohan', 'anika', 'The port licence matter is listed tomorrow, item 14.'],
  [1502, 'anika', 'rohan', 'Noted. I will keep the afternoon free.'],
  [44, 'rohan', 'anika', 'Do you have authority on the notice point? I am on at 2.'],
  [41, 'anika', 'rohan', 'This one: 2023 SMPL 41.', { quote: ['2023 SMPL 41', '24'] }],
  [13, 'rohan', 'anika', '', { pdfTitle: 'Draft rejoinder', isUnread: true }],
  [12, 'rohan', 'anika', 'Thank you. Could you look at page 3?', { isUnread: true }],

  [205, 'sana', 'anika', 'Worth a read before Friday’s panel.', { hasPost: true }],
  [190, 'anika', 'sana', 'Read it on the train. Shall we open with that?'],
  [182, 'sana', 'anika', 'Yes. I will send an outline tonight.', { isUnread: true }],

  [1650, 'dev', 'anika', 'Could you look over our moot memorial when you have a moment?'],
  [1600, 'anika', 'dev', 'Of course. Lead with your strongest ground, and halve the facts.'],

  [4400, 'anika', 'leela', 'Do you have a tiered dispute clause that I could adapt?'],
  [4300, 'leela', 'anika', '', { pdfTitle: 'Model arbitration clause' }],

  [13_000, 'farah', 'anika', 'Could you ask for a passover in Court 6? I am held up in Court 2.'],
  [12_990, 'anika', 'farah', 'Done. It will be called after lunch.'],

  [320, 'rohan', 'arjun', 'Has the registry cleared the defects?'],
  [95, 'arjun', 'rohan', 'All but one. They want a typed copy of Annexure P-7.', { isUnread: true }],

  [3000, 'nisha', 'rohan', 'For tomorrow’s conference.', { pdfTitle: 'List of dates' }],
  [2950, 'rohan', 'nisha', 'Very clear, thank you. Chambers at 5.'],
];

async function findPublicPostId({ db }: Context): Promise<string | undefined> {
  const [post] = await db
    .select({ id: posts.id })
    .from(posts)
    .where(and(eq(posts.kind, 'post'), eq(posts.visibility, 'public'), isNull(posts.firmId)))
    .orderBy(desc(posts.likeCount), posts.createdAt)
    .limit(1);
  return post?.id;
}

async function createReferences(
  context: Context,
  senderId: string,
  { pdfTitle, quote, hasPost }: SeedOptions,
): Promise<Pick<OutgoingMessage, 'uploadId' | 'postId' | 'quotedParagraphId'>> {
  if (pdfTitle) {
    const content = createPdf(pdfTitle, ['This invented document is development data.']);
    const { uploadId } = await storeSeedFile(context, senderId, { name: `${pdfTitle}.pdf`, content });
    return { uploadId };
  }
  if (quote) {
    return { quotedParagraphId: await getSeedParagraphId(context, ...quote) };
  }
  return hasPost ? { postId: await findPublicPostId(context) } : {};
}

export async function seedMessages(context: Context): Promise<void> {
  for (const [ageMinutes, sender, recipient, text, options = {}] of MESSAGES) {
    const pastContext = { ...context, clock: { getNow: () => subMinutes(context.clock.getNow(), ageMinutes) } };
    const senderId = await getSeedMemberId(context, sender);
    const recipientId = await getSeedMemberId(context, recipient);
    const references = await createReferences(pastContext, senderId, options);
    const message = { clientId: crypto.randomUUID(), recipientId, text, ...references };
    const { sequence } = await sendMessage(pastContext, senderId, message);
    if (!options.isUnread) {
      await markThreadRead(pastContext, recipientId, { memberId: senderId, sequence });
    }
  }
}
