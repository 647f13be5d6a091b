import { z } from 'zod';
import { messageKindEnum } from '../../db/schema/messages.js';
import { postKindEnum } from '../../db/schema/posts.js';
import { createPageSchema, pageQuerySchema } from '../../utils/pagination.js';
import { createTextSchema, idSchema } from '../../utils/schemas.js';
import { citationLinkSchema } from '../citations/links.js';
import { quoteSchema } from '../citations/quotes.js';
import { attachmentSchema } from '../files/attachments.js';
import { memberSummarySchema } from '../members/summary.js';

const MAX_TEXT_LENGTH = 4000;

export const MAX_REVISION = 2 ** 31 - 1;
export const revisionSchema = z.number().int().min(0).max(MAX_REVISION);

const messageKindSchema = z.enum(messageKindEnum.enumValues).meta({ id: 'MessageKind' });

const sharedPostSchema = z
  .object({
    id: z.string(),
    kind: z.enum(postKindEnum.enumValues),
    authorName: z.string().describe("The firm's name for a firm update"),
    excerpt: z.string(),
    imageUploadId: z.string().nullable(),
  })
  .meta({ id: 'SharedPost' });

export const messageSchema = z
  .object({
    id: z.string(),
    clientId: z.string(),
    senderId: z.string(),
    recipientId: z.string(),
    sequence: z.number().describe('Orders the thread'),
    revision: z.number().describe('The thread revision that last changed the message. Each send or deletion adds 1'),
    kind: messageKindSchema,
    text: z.string(),
    citationLinks: z.array(citationLinkSchema),
    attachment: attachmentSchema.nullable(),
    post: sharedPostSchema.nullable().describe('Null when the viewer may not see the post'),
    quote: quoteSchema.nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'Message', description: 'Also the payload of the socket events message:new and message:deleted' });

export const messagePageSchema = createPageSchema(messageSchema).meta({ id: 'MessagePage' });

export const outgoingMessageSchema = z
  .object({
    clientId: idSchema.describe('Repeating a clientId returns the existing message'),
    recipientId: idSchema,
    text: createTextSchema(0, MAX_TEXT_LENGTH).default(''),
    uploadId: idSchema.optional(),
    postId: idSchema.optional(),
    quotedParagraphId: idSchema.optional(),
  })
  .refine(
    ({ uploadId, postId, quotedParagraphId }) => [uploadId, postId, quotedParagraphId].filter(Boolean).length <= 1,
    'Set at most one of uploadId, postId and quotedParagraphId',
  )
  .refine(
    ({ text, uploadId, postId, quotedParagraphId }) => [text, uploadId, postId, quotedParagraphId].some(Boolean),
    'Set text, uploadId, postId or quotedParagraphId',
  )
  .meta({ id: 'OutgoingMessage', description: 'Also the payload of the socket event message:send' });

const threadStatusSchema = z.enum(['open', 'disconnected', 'unavailable', 'deleted']).meta({
  id: 'ThreadStatus',
  description: 'Only an open thread accepts messages. unavailable means a block or a suspension',
});

export const threadSchema = z
  .object({
    id: z.string().describe("The thread's memberId: the other member's id, or a substitute once they are purged"),
    member: memberSummarySchema.nullable().describe('Null when the status is unavailable or deleted'),
    status: threadStatusSchema,
    unreadCount: z.number().describe('At most 100'),
    peerReadSequence: z.number().describe('The other member has read the messages up to this sequence'),
    lastMessage: z
      .object({ senderId: z.string(), kind: messageKindSchema, excerpt: z.string() })
      .meta({ id: 'MessagePreview' })
      .nullable(),
    lastMessageAt: z.date().nullable(),
  })
  .meta({ id: 'Thread' });

export const threadPageSchema = createPageSchema(threadSchema).meta({ id: 'ThreadPage' });
export const recipientPageSchema = createPageSchema(memberSummarySchema).meta({ id: 'RecipientPage' });

export const unreadMessageCountSchema = z
  .object({ unreadCount: z.number().describe('At most 100') })
  .meta({ id: 'UnreadMessageCount' });

export const threadParamsSchema = z.object({ memberId: idSchema });
export const messageParamsSchema = z.object({ messageId: idSchema });

export const changeQuerySchema = pageQuerySchema.extend({
  afterRevision: z.coerce.number().int().min(0).max(MAX_REVISION),
});

export const recipientQuerySchema = pageQuerySchema.extend({ query: createTextSchema(0, 100).default('') });

export const typingEventSchema = z.object({ memberId: idSchema }).meta({
  id: 'TypingEvent',
  description: "The socket event typing. In both directions, memberId is the socket owner's peer",
});

export const readEventSchema = z.object({ memberId: idSchema, sequence: revisionSchema }).meta({
  id: 'ReadEvent',
  description: 'The socket event read, from a client',
});

export const readReceiptSchema = z.object({ readerId: z.string(), senderId: z.string(), sequence: z.number() }).meta({
  id: 'ReadReceipt',
  description: 'The socket event read, from the server',
});

export type Message = z.output<typeof messageSchema>;
export type SharedPost = z.output<typeof sharedPostSchema>;
export type OutgoingMessage = z.output<typeof outgoingMessageSchema>;
export type Thread = z.output<typeof threadSchema>;
export type ChangeQuery = z.output<typeof changeQuerySchema>;
export type RecipientQuery = z.output<typeof recipientQuerySchema>;
export type TypingEvent = z.output<typeof typingEventSchema>;
export type ReadEvent = z.output<typeof readEventSchema>;
export type ReadReceipt = z.output<typeof readReceiptSchema>;
