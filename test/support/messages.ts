import type { Message } from '../../src/services/api';

/** Message `sequence` of the thread between member-1 and member-2, sent by member-2. */
export function buildMessage(sequence: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    clientId: `client-${sequence}`,
    senderId: 'member-2',
    recipientId: 'member-1',
    sequence,
    revision: sequence,
    kind: 'text',
    text: `m${sequence}`,
    citationLinks: [],
    attachment: null,
    post: null,
    quote: null,
    createdAt: '2027-01-10T10:00:00',
    ...overrides,
  };
}
