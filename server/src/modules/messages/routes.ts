import type { Routes } from '../../context.js';
import { pageQuerySchema } from '../../utils/pagination.js';
import { noContentResponse } from '../../utils/schemas.js';
import { deleteOwnMessage } from './deletion.js';
import { listMessageChanges, listMessages } from './history.js';
import { listRecipients } from './recipients.js';
import {
  changeQuerySchema,
  messagePageSchema,
  messageParamsSchema,
  messageSchema,
  outgoingMessageSchema,
  recipientPageSchema,
  recipientQuerySchema,
  threadPageSchema,
  threadParamsSchema,
  threadSchema,
  unreadMessageCountSchema,
} from './schemas.js';
import { sendMessage } from './send.js';
import { getThread, getUnreadMessageCount, listThreads } from './threads.js';

export const messageRoutes: Routes = async (app, { context }) => {
  app.get(
    '/threads',
    { schema: { operationId: 'listThreads', querystring: pageQuerySchema, response: { 200: threadPageSchema } } },
    (request) => listThreads(context, request.userId, request.query),
  );

  app.get(
    '/threads/:memberId',
    { schema: { operationId: 'getThread', params: threadParamsSchema, response: { 200: threadSchema } } },
    (request) => getThread(context, request.userId, request.params.memberId),
  );

  app.get(
    '/threads/:memberId/messages',
    {
      schema: {
        operationId: 'listMessages',
        params: threadParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    (request) => listMessages(context, request.userId, request.params.memberId, request.query),
  );

  app.get(
    '/threads/:memberId/changes',
    {
      schema: {
        operationId: 'listMessageChanges',
        params: threadParamsSchema,
        querystring: changeQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    (request) => listMessageChanges(context, request.userId, request.params.memberId, request.query),
  );

  app.post(
    '/messages',
    { schema: { operationId: 'sendMessage', body: outgoingMessageSchema, response: { 200: messageSchema } } },
    (request) => sendMessage(context, request.userId, request.body),
  );

  app.delete(
    '/messages/:messageId',
    { schema: { operationId: 'deleteMessage', params: messageParamsSchema, response: noContentResponse } },
    (request) => deleteOwnMessage(context, request.userId, request.params.messageId),
  );

  app.get(
    '/messages/unread-count',
    { schema: { operationId: 'getUnreadMessageCount', response: { 200: unreadMessageCountSchema } } },
    (request) => getUnreadMessageCount(context, request.userId),
  );

  app.get(
    '/messages/recipients',
    {
      schema: {
        operationId: 'listMessageRecipients',
        querystring: recipientQuerySchema,
        response: { 200: recipientPageSchema },
      },
    },
    (request) => listRecipients(context, request.userId, request.query),
  );
};
