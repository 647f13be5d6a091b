import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';
import type { Attachment, MemberSummary, Quote } from '../services/api';
import { createAccountStore } from './accountData';

/** At most one of `attachment`, `postId` and `quote` is set. */
export interface MessageDraft {
  text: string;
  attachment?: Attachment;
  postId?: string;
  quote?: Quote;
}

export interface OutboxMessage extends MessageDraft {
  clientId: string;
  recipient: MemberSummary;
  status: 'sending' | 'failed';
  retryCount: number;
  /** From the device's clock, so it never orders a thread. */
  createdAt: string;
}

/** The messages that the server has not acknowledged, oldest first. */
export const useOutboxStore = createAccountStore<{ messages: OutboxMessage[] }>('outbox', { messages: [] });

export const getUnsentMessageCount = (): number => useOutboxStore.getState().messages.length;

export function useOutboxMessages(recipientId: string): OutboxMessage[] {
  return useOutboxStore(useShallow(({ messages }) => messages.filter(({ recipient }) => recipient.id === recipientId)));
}

/** Returns the new message's `clientId`. */
export function enqueueMessage(recipient: MemberSummary, draft: MessageDraft): string {
  const message: OutboxMessage = {
    ...draft,
    text: draft.text.trim(),
    clientId: randomUUID(),
    recipient,
    status: 'sending',
    retryCount: 0,
    createdAt: new Date().toISOString(),
  };
  useOutboxStore.setState(({ messages }) => ({ messages: [...messages, message] }));
  return message.clientId;
}

export function updateOutboxMessage(clientId: string, changes: Pick<OutboxMessage, 'status' | 'retryCount'>): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.map((message) => (message.clientId === clientId ? { ...message, ...changes } : message)),
  }));
}

export function retryOutboxMessage(clientId: string): void {
  updateOutboxMessage(clientId, { status: 'sending', retryCount: 0 });
}

export function removeOutboxMessage(clientId: string): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.filter((message) => message.clientId !== clientId),
  }));
}
