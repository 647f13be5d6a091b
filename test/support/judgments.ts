import type { Judgment, Paragraph } from '../../src/services/api';

export function buildJudgment(overrides: Partial<Judgment> = {}): Judgment {
  return {
    id: 'judgment-1',
    title: 'Test Traders v. Test Authority',
    court: 'Sample Court',
    decidedOn: '2020-01-01',
    citation: '2020 SMPL 9',
    practiceAreas: ['Civil'],
    isFree: true,
    isLandmark: false,
    isLocked: false,
    citedByCount: 0,
    textHash: 'hash-1',
    summaryStatus: 'unavailable',
    summary: null,
    bookmarks: [],
    ...overrides,
  };
}

export function buildParagraph(overrides: Partial<Paragraph> = {}): Paragraph {
  return {
    id: 'paragraph-1',
    position: 0,
    kind: 'body',
    label: '1',
    isLabelGenerated: false,
    isContinuation: false,
    opinionIndex: 0,
    opinionTitle: null,
    text: 'The appeal is allowed.',
    citationLinks: [],
    ...overrides,
  };
}
