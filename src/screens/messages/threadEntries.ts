import { differenceInCalendarDays, differenceInMinutes } from 'date-fns';
import type { Message } from '../../services/api';
import type { MessageDraft, OutboxMessage } from '../../stores/outboxStore';

const GROUP_INTERVAL_MINUTES = 5;

export type DeliveryStatus = OutboxMessage['status'] | 'sent' | 'read' | 'received';

type MessageFields = 'clientId' | 'kind' | 'text' | 'citationLinks' | 'attachment' | 'post' | 'quote' | 'createdAt';

interface ThreadMessage extends Pick<Message, MessageFields> {
  /** Undefined until the server has the message. */
  id?: string;
  status: DeliveryStatus;
}

export interface ThreadEntry extends ThreadMessage {
  /** Stays the same when an outbox message is acknowledged. */
  key: string;
  isOwn: boolean;
  isFirstOfDay: boolean;
  isLastOfGroup: boolean;
}

interface ThreadContent {
  userId: string;
  messages: Message[];
  outboxMessages: OutboxMessage[];
  peerReadSequence: number;
}

export function getDraftKind({ attachment, postId, quote }: MessageDraft): Message['kind'] {
  if (attachment) return 'file';
  if (postId) return 'post';
  return quote ? 'quote' : 'text';
}

function convertOutboxMessage(message: OutboxMessage): ThreadMessage {
  const { clientId, text, status, createdAt, attachment = null, quote = null } = message;
  const kind = getDraftKind(message);
  return { clientId, kind, text, status, createdAt, attachment, quote, post: null, citationLinks: [] };
}

function isSameGroup(message: ThreadMessage, nextMessage: ThreadMessage): boolean {
  return (
    message.status === nextMessage.status &&
    message.status !== 'failed' &&
    differenceInCalendarDays(nextMessage.createdAt, message.createdAt) === 0 &&
    differenceInMinutes(nextMessage.createdAt, message.createdAt) < GROUP_INTERVAL_MINUTES
  );
}

/** The server's messages in the server's order, then the unacknowledged ones in the order written. */
export function buildThreadEntries({
  userId,
  messages,
  outboxMessages,
  peerReadSequence,
}: ThreadContent): ThreadEntry[] {
  function getStatus({ senderId, sequence }: Message): DeliveryStatus {
    if (senderId !== userId) return 'received';
    return sequence <= peerReadSequence ? 'read' : 'sent';
  }

  const sentClientIds = new Set(messages.filter(({ senderId }) => senderId === userId).map(({ clientId }) => clientId));
  const threadMessages = [
    ...messages.map((message) => ({ ...message, status: getStatus(message) })),
    ...outboxMessages.filter(({ clientId }) => !sentClientIds.has(clientId)).map(convertOutboxMessage),
  ];
  return threadMessages.map((message, index) => {
    const previousMessage = threadMessages[index - 1];
    const nextMessage = threadMessages[index + 1];
    const isOwn = message.status !== 'received';
    return {
      ...message,
      key: `${isOwn ? 'own' : 'peer'}:${message.clientId}`,
      isOwn,
      isFirstOfDay: !previousMessage || differenceInCalendarDays(message.createdAt, previousMessage.createdAt) > 0,
      isLastOfGroup: !nextMessage || !isSameGroup(message, nextMessage),
    };
  });
}
