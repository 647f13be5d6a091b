import { z } from 'zod';
import type { MemberSocket } from '../adapters/realtime.js';
import type { Context } from '../context.js';
import { authenticateAccessToken } from '../modules/auth/sessions.js';
import { markThreadRead, publishTyping } from '../modules/messages/activity.js';
import {
  messageSchema,
  outgoingMessageSchema,
  readEventSchema,
  typingEventSchema,
} from '../modules/messages/schemas.js';
import { sendMessage } from '../modules/messages/send.js';
import { ApiError, errorBodySchema } from '../utils/errors.js';
import { convertServiceError } from '../utils/service-errors.js';
import type { SocketRateLimiter } from './socket-rate-limit.js';

export const acknowledgementSchema = z
  .object({
    message: messageSchema.optional().describe('The committed message, for message:send'),
    error: errorBodySchema.extend({ status: z.number().describe('The equivalent HTTP status') }).optional(),
  })
  .meta({ id: 'SocketAcknowledgement' });

type Acknowledgement = z.output<typeof acknowledgementSchema>;
type EventHandler = (context: Context, userId: string, payload: unknown) => Promise<Acknowledgement | void>;

const EVENT_HANDLERS: Record<string, EventHandler> = {
  'message:send': async (context, userId, payload) => ({
    message: await sendMessage(context, userId, parsePayload(outgoingMessageSchema, payload)),
  }),
  typing: (context, userId, payload) => publishTyping(context, userId, parsePayload(typingEventSchema, payload)),
  read: (context, userId, payload) => markThreadRead(context, userId, parsePayload(readEventSchema, payload)),
};

function parsePayload<Payload>(schema: z.ZodType<Payload>, payload: unknown): Payload {
  const result = schema.safeParse(payload);
  if (!result.success) {
    throw new ApiError(400, 'validation_failed', z.prettifyError(result.error));
  }
  return result.data;
}

/** Logs an unexpected error and hides its details from the client. */
export function convertSocketError({ logger }: Context, error: unknown): ApiError {
  const apiError = convertServiceError(error);
  if (apiError.statusCode >= 500) {
    logger.error({ err: error }, 'Socket handler failed');
  }
  return apiError;
}

/** Each event is rate-limited, authenticated and validated like an HTTP request. */
export function registerSocketEvents(context: Context, socket: MemberSocket, countEvent: SocketRateLimiter): void {
  const { userId, accessToken } = socket.data;

  async function runHandler(handleEvent: EventHandler, payload: unknown): Promise<Acknowledgement> {
    try {
      countEvent(userId);
      await authenticateAccessToken(context, accessToken);
      return (await handleEvent(context, userId, payload)) ?? {};
    } catch (error) {
      const apiError = convertSocketError(context, error);
      return { error: { ...apiError.toBody(), status: apiError.statusCode } };
    }
  }

  for (const [event, handleEvent] of Object.entries(EVENT_HANDLERS)) {
    socket.on(event, async (...eventArguments: unknown[]) => {
      const acknowledgement = await runHandler(handleEvent, eventArguments[0]);
      const sendAcknowledgement = eventArguments.at(-1);
      if (typeof sendAcknowledgement === 'function') {
        sendAcknowledgement(acknowledgement);
      }
      if (acknowledgement.error?.code === 'unauthorized') {
        socket.disconnect(true);
      }
    });
  }
}
