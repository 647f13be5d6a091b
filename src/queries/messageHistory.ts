import type { Message, MessagePage } from '../services/api';

/** The part of a thread that this device has received, from pages, catch-up responses and socket events. */
export interface MessageHistory {
  /** In `sequence` order. */
  messages: Message[];
  /** Every change up to this revision has been applied. Null until the newest page has loaded. */
  syncedRevision: number | null;
  /** The first sequence of the loaded pages. An earlier entry of `messages` came from a deletion or a repeated event. */
  oldestSequence: number;
  olderCursor: string | null;
}

export const EMPTY_HISTORY: MessageHistory = {
  messages: [],
  syncedRevision: null,
  oldestSequence: 0,
  olderCursor: null,
};

function advanceRevision(syncedRevision: number, messages: Message[]): number {
  const revisions = new Set(messages.map(({ revision }) => revision));
  let revision = syncedRevision;
  while (revisions.has(revision + 1)) {
    revision += 1;
  }
  return revision;
}

/** Accepts `receivedMessages` in any order, any number of times. */
export function mergeMessages(history: MessageHistory, receivedMessages: Message[]): MessageHistory {
  const messagesById = new Map(history.messages.map((message) => [message.id, message]));
  for (const message of receivedMessages) {
    if (message.revision > (messagesById.get(message.id)?.revision ?? 0)) {
      messagesById.set(message.id, message);
    }
  }
  const messages = [...messagesById.values()].sort((first, second) => first.sequence - second.sequence);
  const syncedRevision = history.syncedRevision === null ? null : advanceRevision(history.syncedRevision, messages);
  return { ...history, messages, syncedRevision };
}

/** Merges a response that leaves no earlier change missing: the newest page or a catch-up. */
export function mergeChanges(history: MessageHistory, changes: Message[]): MessageHistory {
  const syncedRevision = changes.reduce(
    (maxRevision, { revision }) => Math.max(maxRevision, revision),
    history.syncedRevision ?? 0,
  );
  return mergeMessages({ ...history, syncedRevision }, changes);
}

export function mergePage(history: MessageHistory, { items, nextCursor }: MessagePage): MessageHistory {
  return mergeMessages({ ...history, oldestSequence: items.at(-1)?.sequence ?? 0, olderCursor: nextCursor }, items);
}

/** True when a received message proves that an earlier change was missed. */
export function hasMissingChanges({ messages, syncedRevision }: MessageHistory): boolean {
  return messages.some(({ revision }) => revision > (syncedRevision ?? 0));
}

export function getLoadedMessages({ messages, oldestSequence }: MessageHistory): Message[] {
  return messages.filter(({ sequence }) => sequence >= oldestSequence);
}

/** The newest message from `senderId` that has no missing message before it, or 0. */
export function getReadableSequence({ messages, syncedRevision }: MessageHistory, senderId: string): number {
  const isReadable = (message: Message): boolean =>
    message.senderId === senderId && message.sequence <= (syncedRevision ?? 0);
  return messages.findLast(isReadable)?.sequence ?? 0;
}
