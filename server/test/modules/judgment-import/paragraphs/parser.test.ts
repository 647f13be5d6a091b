import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_ROW_LENGTH } from '../../../../src/modules/judgment-import/paragraphs/blocks.js';
import { parseParagraphs } from '../../../../src/modules/judgment-import/paragraphs/parser.js';

const PROPERTY_OPTIONS = { seed: 20_230_314, numRuns: 300 };

function parseLines(...lines: string[]) {
  return parseParagraphs(lines.join('\n'));
}

describe('kinds', () => {
  it('separates the front matter, the headnote, headings and signatures from the body', () => {
    const paragraphs = parseLines(
      'IN THE SAMPLE COURT',
      'HEADNOTE',
      '1. Held, that the notice was bad.',
      '2. A reply must be read.',
      'JUDGMENT',
      '1. Leave granted.',
      'THE FACTS',
      '2. The appeal is allowed.',
      '..........J.',
      '(A. Rao)',
    );

    expect(paragraphs.map(({ kind, label }) => [kind, label])).toEqual([
      ['front_matter', null],
      ['headnote', null],
      ['front_matter', null],
      ['body', '1'],
      ['heading', null],
      ['body', '2'],
      ['end_matter', null],
    ]);
  });

  it('keeps the text after a quoted signature in the body', () => {
    const order = 'That letter was not a notice under the rules, and the appeal is allowed.';

    const paragraphs = parseLines(
      'The letter reads:',
      'Your licence is cancelled.',
      'Sd/-',
      'Secretary',
      'Port Board',
      order,
    );

    expect(paragraphs.at(-1)).toMatchObject({ kind: 'body', text: order });
  });

  it('keeps numbered parties in the front matter', () => {
    const parties = ['Asha Stores', 'Versus', '1. THE STATE', '2. THE COLLECTOR', '3. THE INSPECTOR', 'ORDER'];

    expect(parseLines(...parties, '1. The petition is allowed.')).toMatchObject([
      { kind: 'front_matter', text: parties.join('\n') },
      { kind: 'body', label: '1' },
    ]);
  });
});

describe('text from printed pages', () => {
  it.each([
    ['a line break', []],
    ['double spacing', ['']],
    ['a page number', ['', 'Page 1 of 2', '']],
    [
      'a signature stamp',
      ['Signature Not Verified', 'Digitally signed by', 'Asha Rao', 'Date: 2021.05.04', '16:49:47 IST', 'Reason:'],
    ],
  ])('joins a sentence across %s', (_, interruption) => {
    const paragraphs = parseLines('1. The notice was served on the', ...interruption, 'holder of the licence.');

    expect(paragraphs).toMatchObject([{ text: 'The notice was served on the holder of the licence.' }]);
  });

  it('joins a sentence that breaks before a capital letter', () => {
    expect(parseLines('1. It was sent by the', 'Port Board.')).toMatchObject([
      { text: 'It was sent by the Port Board.' },
    ]);
  });

  it('keeps the text that shares a line with a signature stamp', () => {
    const [paragraph] = parseLines(
      '1. The notice was',
      'Signature Not Verified served on the',
      'Digitally signed by',
      'holder in time.',
    );

    expect(paragraph.text).toBe('The notice was served on the holder in time.');
  });

  it('keeps a sentence about a signature', () => {
    const text = 'The portal showed Signature Not Verified on Page 2 of 9 of the bid.';

    expect(parseLines(`1. ${text}`)).toMatchObject([{ text }]);
  });

  it('moves a footnote out of the sentence that it interrupts', () => {
    const paragraphs = parseLines(
      '1. The Act1 was applied to the',
      '',
      '1',
      'Ports Act, 1990',
      '',
      'holder of the licence.',
    );

    expect(paragraphs).toMatchObject([
      { text: 'The Act1 was applied to the holder of the licence.' },
      { kind: 'end_matter', text: 'Footnotes\n1 Ports Act, 1990' },
    ]);
  });

  it("removes a law report's headers from inside sentences", () => {
    const [paragraph] = parseLines(
      '1. It was [2099] 8 S.C.R. 473 Asha v. The Board served on [2099] 8 S.C.R. 475 Asha v. The Board her.',
    );

    expect(paragraph.text).toBe('It was served on her.');
  });

  it('keeps a number that a hyperlink put on its own line', () => {
    const [paragraph] = parseLines('1. It is founded on Articles 14 and', '21', 'of the Constitution.');

    expect(paragraph.text).toBe('It is founded on Articles 14 and 21 of the Constitution.');
  });
});

it('splits a long paragraph into rows that repeat its number', () => {
  const text = Array(200).fill('The notice was served on the holder.').join(' ');

  const rows = parseLines(`1. ${text}`);

  expect(rows).toMatchObject([
    { label: '1', isContinuation: false },
    { label: '1', isContinuation: true },
  ]);
  expect(rows.map((row) => row.text).join(' ')).toBe(text);
});

describe('properties', () => {
  const sentence = fc
    .array(fc.constantFrom('the notice', 'was served', 'in 2019', 'under Section 4', 'on the holder'), {
      minLength: 1,
      maxLength: 12,
    })
    .map((phrases) => `We find that ${phrases.join(' ')}.`);
  const sentences = fc.array(sentence, { minLength: 1, maxLength: 6 });
  const numberLines = (lines: string[], firstNumber: number) =>
    lines.map((line, index) => `${firstNumber + index}. ${line}`).join('\n');
  const paragraph = fc.oneof(
    sentence,
    sentences.map((items) => `The grounds are as follows:\n${numberLines(items, 1)}`),
    fc
      .tuple(sentences, fc.integer({ min: 1, max: 12 }))
      .map(([items, number]) => `It was held:\n“${numberLines(items, number)}”`),
  );
  const opinion = fc
    .tuple(fc.array(paragraph, { maxLength: 8 }), sentence)
    .map(([paragraphs, order]) => [...paragraphs, order]);
  const wrapLines = (text: string, width: number) =>
    text.replace(new RegExp(`(?=.{${width + 1}})(.{1,${width}}) `, 'g'), '$1\n');

  it('recovers the numbers, opinions and text of a generated judgment at any line width', () => {
    const width = fc.oneof(fc.integer({ min: 50, max: 120 }), fc.constant(1000));
    const property = fc.property(fc.array(opinion, { minLength: 1, maxLength: 3 }), width, (opinions, lineWidth) => {
      const text = opinions.map((paragraphs) => `A. Rao, J.\n${numberLines(paragraphs, 1)}`).join('\n');

      const rows = parseParagraphs(wrapLines(text, lineWidth));

      expect(rows.map((row) => [row.opinionIndex, row.label, row.text.replaceAll('\n', ' ')])).toEqual(
        opinions.flatMap((paragraphs, opinionIndex) =>
          paragraphs.map((paragraphText, index) => [
            opinionIndex,
            String(index + 1),
            paragraphText.replaceAll('\n', ' '),
          ]),
        ),
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  const prefix = fc.constantFrom(
    '',
    '1. ',
    '2. ',
    '3 ',
    '(a) ',
    '“',
    '    ',
    'JUDGMENT\n',
    'HEADNOTE\n',
    'Rao, J.\n',
    '......J.\n',
    '7\n',
  );

  it('keeps every word, whatever the structure', () => {
    const suffix = fc.constantFrom('', '.', ':', ';', '”', '\n');
    const property = fc.property(fc.array(fc.tuple(prefix, suffix), { maxLength: 30 }), (lines) => {
      const text = lines.map(([start, end], index) => `${start}It is w${index}w${end}`).join('\n');

      const words = parseParagraphs(text).flatMap((row) => row.text.match(/w\d+w/g) ?? []);

      expect(words.toSorted()).toEqual(lines.map((_, index) => `w${index}w`).toSorted());
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns rows that are not empty, fit the size limit and can be stored', () => {
    const line = fc.tuple(prefix, fc.string({ unit: 'grapheme' }), fc.constantFrom(1, 1, 900));
    const property = fc.property(fc.array(line), (lines) => {
      const rows = parseLines(...lines.map(([start, text, count]) => start + text.repeat(count)));

      expect(rows.filter(({ text }) => !text || text.length > MAX_ROW_LENGTH || !text.isWellFormed())).toEqual([]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
