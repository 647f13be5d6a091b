import { findParagraphIndexes, listOpinions } from '../../src/utils/judgmentOutline';
import { buildParagraph } from '../support/judgments';

const PARAGRAPHS = [
  buildParagraph({ kind: 'headnote', label: null }),
  buildParagraph({ label: '1', opinionTitle: 'Rao, J.' }),
  buildParagraph({ label: '1', opinionTitle: 'Rao, J.', isContinuation: true }),
  buildParagraph({ label: '1-A', opinionTitle: 'Rao, J.' }),
  buildParagraph({ label: '1.1', opinionTitle: 'Rao, J.' }),
  buildParagraph({ label: '1', opinionIndex: 1 }),
];

it('starts the first opinion after the headnote', () => {
  expect(listOpinions(PARAGRAPHS)).toEqual([
    { title: 'Rao, J.', startIndex: 1 },
    { title: 'Opinion 2', startIndex: 5 },
  ]);
});

it('lists no opinions when there is only one', () => {
  expect(listOpinions(PARAGRAPHS.slice(0, 5))).toEqual([]);
});

it.each([
  ['1', [1, 5]],
  [' 1. ', [1, 5]],
  ['1a', [3]],
  ['1.1', [4]],
  ['11', []],
])('resolves the typed number %j to indexes %j', (typedLabel, expectedIndexes) => {
  expect(findParagraphIndexes(PARAGRAPHS, typedLabel)).toEqual(expectedIndexes);
});
