import fc from 'fast-check';
import { expect, it } from 'vitest';
import { splitSentences } from '../../../src/modules/summaries/sentences.js';

const splitTexts = (text) => splitSentences(text).map((sentence) => sentence.text);

it.each([
  'Varun Mills v. Port Authority decides the point.',
  'Respondent No. 2 Harbour Bank did not appear.',
  'He was charged under S. 302 Penal Code.',
  'Mira Talwalkar and Ors. Filed the suit.',
  'Mr. A.K. Menon and Dr. R. Iyer appeared.',
  'M/s. Juniper Tools Pvt. Ltd. paid Rs. 4.5 Lakh.',
  'The offence falls under the I.P.C.',
  'The witness said “I saw nothing.”',
  'अपील स्वीकार की जाती है।',
])('keeps %j as one sentence', (sentence) => {
  expect(splitTexts(`${sentence} We agree.`)).toEqual([sentence, 'We agree.']);
});

it('removes list markers', () => {
  expect(splitTexts('(i) The appeal is allowed. (ii) The order is set aside.')).toEqual([
    'The appeal is allowed.',
    'The order is set aside.',
  ]);
});

it('marks the sentences inside a quotation', () => {
  const sentences = splitSentences('The Bench spoke plainly. “Notice is essential. It cannot be implied.” We agree.');

  expect(sentences.map(({ isQuoted }) => isQuoted)).toEqual([false, true, true, false]);
});

it('returns only substrings of its input', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom('We ', 'hold', '. ', 'v. ', '“', '”', '"', '\n', '(a) ', '2. ', 'आदेश', '। '),
    maxLength: 40,
  });

  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(splitTexts(text).filter((sentence) => !text.includes(sentence))).toEqual([]);
    }),
    { seed: 20270110, numRuns: 500 },
  );
});
