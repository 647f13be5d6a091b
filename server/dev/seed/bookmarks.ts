import type { Context } from '../../src/context.js';
import { saveBookmark } from '../../src/modules/bookmarks/service.js';
import { getSeedParagraphId } from './judgments.js';
import { getSeedMemberId } from './members.js';

const BOOKMARKS = [
  { mailbox: 'anika', citation: '2017 SMPL 6', label: '9', note: '' },
  {
    mailbox: 'anika',
    citation: '2023 SMPL 41',
    label: '26',
    note: 'Answers the “no prejudice” point. Use in the rejoinder.',
  },
  { mailbox: 'rohan', citation: '2023 SMPL 41', label: '27', note: 'Reasons cannot be supplied by affidavit.' },
  { mailbox: 'rohan', citation: '2019 SMPL 118', label: '7', note: 'For the associates’ note on natural justice.' },
];

export async function seedBookmarks(context: Context): Promise<void> {
  for (const { mailbox, citation, label, note } of BOOKMARKS) {
    const paragraphId = await getSeedParagraphId(context, citation, label);
    await saveBookmark(context, await getSeedMemberId(context, mailbox), paragraphId, note);
  }
}
