import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildOutgoingMessage, createConnectedMembers } from '../../support/messages.js';
import { connectSocket, forkServerProcess, waitForEvent } from '../../support/sockets.js';
import { setUpTestApp } from '../../support/test-app.js';
import { createThreadClient } from '../../support/thread-client.js';

const SEED = 20270110;
const MESSAGE_COUNT = 1000;
const THREAD_COUNT = 2;
const MESSAGES_PER_CLIENT = MESSAGE_COUNT / THREAD_COUNT / 2;
const KILL_AT_MESSAGE_INDEX = 400;

setUpTestApp();

it('delivers a payload over the 8,000-byte NOTIFY limit to another process', async () => {
  const { origin } = await forkServerProcess();
  const { sender, recipient } = await createConnectedMembers();
  const event = waitForEvent(await connectSocket(recipient.accessToken, origin), 'message:new');
  const senderSocket = await connectSocket(sender.accessToken);

  const outgoingMessage = buildOutgoingMessage(recipient, { text: 'आ'.repeat(4000) });
  const { message } = await senderSocket.emitWithAck('message:send', outgoingMessage);

  expect(await event).toEqual(message);
});

it('delivers 1,000 messages exactly once and in order while sockets drop and a process is killed', async () => {
  const servers = await Promise.all([forkServerProcess(), forkServerProcess()]);
  const dropSchedule = fc.sample(fc.constantFrom(true, ...Array(19).fill(false)), {
    seed: SEED,
    numRuns: MESSAGE_COUNT,
  });
  let connectionCount = 0;
  let messageIndex = 0;
  const chooseOrigin = () => servers[connectionCount++ % servers.length].origin;

  async function sendMessages(client: Awaited<ReturnType<typeof createThreadClient>>) {
    const acknowledgedMessages = [];
    while (acknowledgedMessages.length < MESSAGES_PER_CLIENT) {
      const index = messageIndex++;
      if (index === KILL_AT_MESSAGE_INDEX) {
        servers.pop().killProcess();
      }
      acknowledgedMessages.push(await client.sendText(`Message ${index}`, dropSchedule[index]));
    }
    return acknowledgedMessages;
  }

  async function runThread() {
    const { sender, recipient } = await createConnectedMembers();
    const clients = await Promise.all([
      createThreadClient(sender, recipient, chooseOrigin),
      createThreadClient(recipient, sender, chooseOrigin),
    ]);
    const acknowledgedMessages = await Promise.all(clients.map(sendMessages));
    for (const client of clients) {
      await expect.poll(() => client.receivedMessages.length).toBe(2 * MESSAGES_PER_CLIENT);
      client.stopReconnecting();
    }
    return { clients, acknowledgedMessages };
  }

  const threads = await Promise.all(Array.from({ length: THREAD_COUNT }, runThread));

  for (const { clients, acknowledgedMessages } of threads) {
    for (const { receivedMessages, deliveryCounts } of clients) {
      const messagesBySender = clients.map(({ memberId }) =>
        receivedMessages.filter(({ senderId }) => senderId === memberId),
      );
      expect(messagesBySender).toEqual(acknowledgedMessages);
      expect(deliveryCounts.event).toBeGreaterThan(0);
      expect(deliveryCounts.catchUp).toBeGreaterThan(0);
    }
  }
}, 180_000);
