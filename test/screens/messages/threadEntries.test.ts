import { buildThreadEntries } from '../../../src/screens/messages/threadEntries';
import type { Message } from '../../../src/services/api';
import type { OutboxMessage } from '../../../src/stores/outboxStore';
import { buildMember } from '../../support/account';
import { buildMessage } from '../../support/messages';

const OUTBOX_MESSAGE: OutboxMessage = {
  clientId: 'client-9',
  recipient: buildMember(),
  text: 'Unsent',
  status: 'sending',
  retryCount: 0,
  createdAt: '2027-01-09T23:55:00',
};

const buildEntries = (messages: Message[], outboxMessages: OutboxMessage[] = []) =>
  buildThreadEntries({ userId: 'member-1', messages, outboxMessages, peerReadSequence: 1 });

it('starts a day at local midnight', () => {
  const times = ['2027-01-09T23:59:00', '2027-01-10T00:00:00', '2027-01-10T18:00:00'];

  const entries = buildEntries(times.map((createdAt, index) => buildMessage(index + 1, { createdAt })));

  expect(entries.map(({ isFirstOfDay }) => isFirstOfDay)).toEqual([true, true, false]);
});

it('marks own messages as read up to peerReadSequence', () => {
  const entries = buildEntries([1, 2].map((sequence) => buildMessage(sequence, { senderId: 'member-1' })));

  expect(entries.map(({ status }) => status)).toEqual(['read', 'sent']);
});

it('puts an outbox message last, in the same day, when the device clock is slow', () => {
  const entries = buildEntries([buildMessage(1, { createdAt: '2027-01-10T00:02:00' })], [OUTBOX_MESSAGE]);

  expect(entries).toMatchObject([{ text: 'm1' }, { text: 'Unsent', isFirstOfDay: false }]);
});

it('shows a message once while it is in both the history and the outbox', () => {
  const entries = buildEntries([buildMessage(9, { senderId: 'member-1' })], [OUTBOX_MESSAGE]);

  expect(entries).toMatchObject([{ status: 'sent' }]);
});
