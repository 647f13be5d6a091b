import type { Socket } from 'socket.io-client';
import type { Message } from '../../src/modules/messages/schemas.js';
import type { TestMember } from './members.js';
import { buildOutgoingMessage } from './messages.js';
import { connectSocket } from './sockets.js';

const MAX_ATTEMPT_COUNT = 10;

async function retryOperation<Result>(operation: (attemptIndex: number) => Promise<Result>) {
  for (let attemptIndex = 0; ; attemptIndex++) {
    try {
      return await operation(attemptIndex);
    } catch (error) {
      if (attemptIndex === MAX_ATTEMPT_COUNT - 1) {
        throw error;
      }
    }
  }
}

/** A device that follows the protocol: it retries with the same clientId, and catches up after connecting and on a gap. */
export async function createThreadClient(member: TestMember, peer: TestMember, chooseOrigin: () => string) {
  const receivedMessages: Message[] = [];
  const deliveryCounts = { event: 0, catchUp: 0 };
  let connection: Promise<Socket>;
  let isClosed = false;

  function acceptMessage(message: Message, source: keyof typeof deliveryCounts) {
    if (message.revision === receivedMessages.length + 1) {
      receivedMessages.push(message);
      deliveryCounts[source] += 1;
    }
  }

  async function fetchMissedMessages() {
    const response = await member.get(`/threads/${peer.id}/changes`, { afterRevision: receivedMessages.length });
    const { items, nextCursor } = response.json();
    items.forEach((message) => acceptMessage(message, 'catchUp'));
    if (nextCursor) {
      await fetchMissedMessages();
    }
  }

  async function openSocket() {
    const socket = await retryOperation(() => connectSocket(member.accessToken, chooseOrigin()));
    socket.on('message:new', (message) =>
      message.revision > receivedMessages.length + 1 ? fetchMissedMessages() : acceptMessage(message, 'event'),
    );
    socket.once('disconnect', () => {
      if (!isClosed) {
        connection = openSocket();
      }
    });
    await fetchMissedMessages();
    return socket;
  }

  connection = openSocket();
  await connection;

  return {
    memberId: member.id,
    receivedMessages,
    deliveryCounts,
    /** With `shouldDropSocket`, the socket closes between the first attempt and its acknowledgement. */
    sendText(text: string, shouldDropSocket: boolean): Promise<Message> {
      const outgoingMessage = buildOutgoingMessage(peer, { text });
      return retryOperation(async (attemptIndex) => {
        const socket = await connection;
        const acknowledgement = socket.timeout(3000).emitWithAck('message:send', outgoingMessage);
        if (shouldDropSocket && attemptIndex === 0) {
          socket.io.engine.close();
        }
        return (await acknowledgement).message;
      });
    },
    stopReconnecting() {
      isClosed = true;
    },
  };
}
