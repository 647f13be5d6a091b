import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { parseParagraphs } from '../../../src/modules/judgment-import/paragraphs/parser.js';
import { summarizeJudgment } from '../../../src/modules/summaries/summarizer.js';
import { trainedModel } from '../../../src/modules/summaries/trained-model.js';

const RATIO = 'A licence cannot be cancelled on a ground that the notice never put to its holder.';
const FINAL_ORDER = 'The appeal is allowed and the order of cancellation is set aside.';
const CONTRARY_RULE =
  'a warehousing licence is a privilege which the statute permits the Authority to withdraw without any hearing.';

const createRow = (text, overrides = {}) => ({
  kind: 'body',
  text,
  isContinuation: false,
  opinionIndex: 0,
  opinionTitle: null,
  ...overrides,
});
const listSentences = (summary) => [...summary.ratio, ...summary.holdings];

const sampleRows = parseParagraphs(
  readFileSync(new URL('../../../dev/seed/judgments/varun-mills.txt', import.meta.url), 'utf8'),
);
const sampleSummary = summarizeJudgment(trainedModel, sampleRows);

it('includes the rule of the sample judgment in its ratio', () => {
  expect(sampleSummary.ratio.map(({ text }) => text)).toContain(RATIO);
});

it('gives three to six holdings', () => {
  expect([3, 4, 5, 6]).toContain(sampleSummary.holdings.length);
});

it('quotes each sentence verbatim from the paragraph that it links to', () => {
  for (const { text, paragraphIndex } of listSentences(sampleSummary)) {
    expect(sampleRows[paragraphIndex].text).toContain(text);
  }
});

it('ends with the order on the appeal, not the order on pending applications', () => {
  const rows = [RATIO, FINAL_ORDER, 'Pending applications, if any, stand disposed of.'].map((text) => createRow(text));

  expect(summarizeJudgment(trainedModel, rows).holdings.at(-1).text).toBe(FINAL_ORDER);
});

it('prefers a sentence that states a rule to one that only approves', () => {
  const rows = [
    RATIO,
    'We are of the considered view that the view taken by the High Court is correct.',
    FINAL_ORDER,
  ].map((text) => createRow(text));

  expect(summarizeJudgment(trainedModel, rows).ratio.map(({ text }) => text)).toEqual([RATIO]);
});

it.each([
  ["counsel's submission", createRow(`Learned counsel submitted that ${CONTRARY_RULE}`)],
  ["a lower court's view", createRow(`The High Court held that ${CONTRARY_RULE}`)],
  ['a quotation', createRow(`“We hold that ${CONTRARY_RULE}”`)],
  ['a headnote', createRow(`We hold that ${CONTRARY_RULE}`, { kind: 'headnote' })],
  [
    'a titled dissent',
    createRow(`I hold that ${CONTRARY_RULE}`, { opinionIndex: 1, opinionTitle: 'Rao, J. (dissenting)' }),
  ],
  [
    'an announced dissent',
    createRow(`I am unable to agree with my learned brother. I hold that ${CONTRARY_RULE}`, {
      opinionIndex: 1,
      opinionTitle: 'Rao, J.',
    }),
  ],
])('selects nothing from %s', (_description, row) => {
  const summary = summarizeJudgment(trainedModel, [createRow(RATIO), createRow(FINAL_ORDER), row]);

  expect(listSentences(summary).map(({ text }) => text)).toEqual([RATIO, FINAL_ORDER]);
});

it.each([[[]], [[createRow('List on Monday.')]]])('returns null for a text without reasons', (rows) => {
  expect(summarizeJudgment(trainedModel, rows)).toBeNull();
});
