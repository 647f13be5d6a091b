import { useEffect } from 'react';
import type { SocketConnection } from '../services/socket';
import { useIsOffline } from '../stores/networkStore';
import { retryOutboxMessage, updateOutboxMessage, useOutboxStore, type OutboxMessage } from '../stores/outboxStore';
import { useSocketStore } from '../stores/socketStore';
import { useVisibleThreadStore } from '../stores/threadStore';
import { getErrorCode, isRetryableError } from '../utils/errors';
import { applyMessage } from './messages';
import { showErrorToast } from './queryClient';

const RETRY_DELAYS_MS = [1000, 2000, 4000];

async function handleFailedAttempt({ clientId, recipient, retryCount }: OutboxMessage, error: unknown): Promise<void> {
  // After `unauthorized`, the socket reconnects with a refreshed token.
  const isRetryable = isRetryableError(error) || getErrorCode(error) === 'unauthorized';
  if (isRetryable && retryCount < RETRY_DELAYS_MS.length) {
    updateOutboxMessage(clientId, { status: 'sending', retryCount: retryCount + 1 });
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAYS_MS[retryCount]));
    return;
  }
  updateOutboxMessage(clientId, { status: 'failed', retryCount });
  // In the visible thread, the toast would cover the message's own retry control.
  if (!isRetryable || recipient.id !== useVisibleThreadStore.getState().memberId) {
    showErrorToast(error, () => retryOutboxMessage(clientId));
  }
}

const getPendingMessages = (): OutboxMessage[] =>
  useOutboxStore.getState().messages.filter(({ status }) => status === 'sending');

/** Sends one message at a time to each recipient, which keeps the written order. Returns the function that stops it. */
function startDelivery(connection: SocketConnection): () => void {
  const busyRecipientIds = new Set<string>();
  let isStopped = false;
  const isActive = (): boolean => !isStopped && useSocketStore.getState().connection === connection;

  async function attemptDelivery(outboxMessage: OutboxMessage): Promise<void> {
    const { clientId, recipient, text, attachment, postId, quote } = outboxMessage;
    try {
      const references = { uploadId: attachment?.uploadId, postId, quotedParagraphId: quote?.paragraphId };
      const message = await connection.sendMessage({ clientId, recipientId: recipient.id, text, ...references });
      if (isActive()) {
        applyMessage(message);
      }
    } catch (error) {
      // `message:new` or a catch-up may have confirmed the message in place of its acknowledgement.
      if (isActive() && getPendingMessages().includes(outboxMessage)) {
        await handleFailedAttempt(outboxMessage, error);
      }
    }
    busyRecipientIds.delete(recipient.id);
    sendPendingMessages();
  }

  function sendPendingMessages(): void {
    for (const message of getPendingMessages()) {
      if (isActive() && !busyRecipientIds.has(message.recipient.id)) {
        busyRecipientIds.add(message.recipient.id);
        void attemptDelivery(message);
      }
    }
  }

  const unsubscribe = useOutboxStore.subscribe(sendPendingMessages);
  sendPendingMessages();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

/** Delivers the outbox while the device has a network. Without one, messages stay `sending` and spend no retry. */
export function useOutboxSync(): void {
  const connection = useSocketStore((state) => state.connection);
  const isOffline = useIsOffline();
  useEffect(() => (connection && !isOffline ? startDelivery(connection) : undefined), [connection, isOffline]);
}
