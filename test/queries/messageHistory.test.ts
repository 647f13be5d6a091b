import {
  EMPTY_HISTORY,
  getLoadedMessages,
  getReadableSequence,
  hasMissingChanges,
  mergeChanges,
  mergeMessages,
  mergePage,
} from '../../src/queries/messageHistory';
import { buildMessage } from '../support/messages';

const buildMessages = (...sequences: number[]) => sequences.map((sequence) => buildMessage(sequence));
const getTexts = (history) => getLoadedMessages(history).map(({ text }) => text);

function loadNewestPage(sequences: number[], history = EMPTY_HISTORY) {
  const items = buildMessages(...sequences);
  return mergeChanges(mergePage(history, { items, nextCursor: null }), items);
}

it('holds m1 to m5 once each when m5 arrives before the catch-up response', () => {
  const history = mergeChanges(mergeMessages(loadNewestPage([1]), buildMessages(5)), buildMessages(2, 3, 4));

  expect(getTexts(history)).toEqual(['m1', 'm2', 'm3', 'm4', 'm5']);
  expect(history.syncedRevision).toBe(5);
});

it('detects a gap until the missing event arrives', () => {
  const history = mergeMessages(loadNewestPage([1]), buildMessages(3));

  expect(hasMissingChanges(history)).toBe(true);
  expect(hasMissingChanges(mergeMessages(history, buildMessages(2)))).toBe(false);
});

it('does not mark a message after a gap as read', () => {
  expect(getReadableSequence(mergeMessages(loadNewestPage([1]), buildMessages(3)), 'member-2')).toBe(1);
});

it('keeps an event that arrives before the newest page', () => {
  expect(getTexts(loadNewestPage([2, 1], mergeMessages(EMPTY_HISTORY, buildMessages(3))))).toEqual(['m1', 'm2', 'm3']);
});

it('does not restore a deleted message from a late event', () => {
  const tombstone = buildMessage(1, { kind: 'deleted', text: '', revision: 2 });

  expect(mergeMessages(loadNewestPage([1]), [tombstone, buildMessage(1)]).messages).toEqual([tombstone]);
});

it('omits a deletion that precedes the loaded pages', () => {
  const tombstone = buildMessage(1, { kind: 'deleted', revision: 10 });

  expect(getTexts(mergeMessages(loadNewestPage([9, 8]), [tombstone]))).toEqual(['m8', 'm9']);
});
