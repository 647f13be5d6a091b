import { describe, expect, it } from 'vitest';
import { parseParagraphs } from '../../../../src/modules/judgment-import/paragraphs/parser.js';

function parseBody(...lines: string[]) {
  return parseParagraphs(lines.join('\n')).filter(({ kind }) => kind === 'body');
}

function getLabels(...lines: string[]) {
  return parseBody(...lines).map(({ label, isLabelGenerated }) => (isLabelGenerated ? `generated ${label}` : label));
}

describe('numbers inside a paragraph', () => {
  it("keeps sub-items and another judgment's number inside paragraph 2", () => {
    const secondParagraph = [
      'Two questions arise:',
      '1. Whether the notice was served.',
      '2. Whether the reply was considered.',
      'An earlier judgment said:',
      '"45. A notice must be read as a whole."',
    ].join('\n');

    expect(parseBody('1. Leave granted.', `2. ${secondParagraph}`, '3. The appeal is allowed.')).toMatchObject([
      { label: '1', text: 'Leave granted.' },
      { label: '2', text: secondParagraph },
      { label: '3', text: 'The appeal is allowed.' },
    ]);
  });

  it.each([
    [
      'a list with no introduction',
      ['2. There are two grounds.', '1. It was late.', '2. It was vague.', '45. This is quoted.'],
    ],
    [
      'a list longer than the judgment',
      ['2. The steps are these:', ...[1, 2, 3, 4, 5, 6, 7, 8].map((number) => `${number}. A step was taken.`)],
    ],
    [
      'a quotation of the next number',
      ['2. The tribunal said:', '“2. The claim is late.', '3. The claim is rejected.”'],
    ],
    [
      'a quotation that never closes',
      ['2. The tribunal said:', '“25. It is late.', '26. It is vague.', '27. It is rejected.'],
    ],
    [
      'a citation wrapped before its number',
      [
        '2. The power is conferred on the board by Section',
        '3. It was used for a purpose that',
        'the statute does not allow.',
      ],
    ],
    ['decimal sub-paragraphs', ['2. The facts are short.', '2.1 A notice was issued.', '2.2 A reply was sent.']],
  ])('finds paragraph 3 after %s', (_, lines) => {
    const paragraphs = parseBody('1. Leave granted.', ...lines, '3. The appeal is allowed.');

    expect(paragraphs).toMatchObject([{ label: '1' }, { label: '2' }, { label: '3', text: 'The appeal is allowed.' }]);
  });

  it.each([
    ['indented', ['    1. Pay the wages.', '    2. Pay the costs.', '    3. File a report.']],
    ['joined by semicolons', ['1. pay the wages;', '2. pay the costs; and', '3. file a report.']],
  ])('keeps final directions that are %s inside the last paragraph', (_, directions) => {
    expect(getLabels('1. Leave granted.', '2. We direct as follows:', ...directions)).toEqual(['1', '2']);
  });
});

describe("the court's numbers", () => {
  it.each(['#. ', '#.', '#) ', '(#) ', '[#] ', '# ', '#.\n', '0#. '])('reads the style %j', (style) => {
    const lines = ['1', '2', '3'].map((number) => `${style.replace('#', number)}The notice was served in time.`);

    expect(getLabels(...lines)).toEqual(['1', '2', '3']);
  });

  it.each([
    ['a skipped number', ['1', '2', '4', '5']],
    ['several skipped numbers', ['1', '2', '5', '9']],
    ['a repeated number', ['1', '2', '3', '3', '4', '5']],
    ['an inserted number', ['1', '2', '2A', '3']],
    ['an extract', ['41', '42', '43']],
  ])('keeps %s as printed', (_, labels) => {
    expect(getLabels(...labels.map((label) => `${label}. The notice was served in time.`))).toEqual(labels);
  });

  it('reads Devanagari numbers', () => {
    expect(getLabels('१. अपील सुनी गई।', '२. अपील स्वीकार की जाती है।')).toEqual(['१', '२']);
  });

  it('finds a number that the publisher ran into the previous paragraph', () => {
    const lines = [
      '1. Leave granted.',
      '2. A notice was sent. 3. A reply was filed.',
      '4. It was read.',
      '5. It is allowed.',
    ];

    expect(getLabels(...lines)).toEqual(['1', '2', '3', '4', '5']);
  });

  it('finds the numbers of a text with no line breaks', () => {
    expect(getLabels('1. Leave granted. 2. The notice was late. 3. The appeal is allowed.')).toEqual(['1', '2', '3']);
  });

  it('does not take a year for a paragraph number', () => {
    expect(getLabels('1. Leave granted.', '2. The lease ended in March', '2019. It was not renewed.')).toEqual([
      '1',
      '2',
    ]);
  });
});

describe('generated numbers', () => {
  it('marks the numbers of an unnumbered judgment', () => {
    expect(getLabels('The notice was late.', '', 'The appeal is allowed.')).toEqual(['generated 1', 'generated 2']);
  });

  it('marks an unnumbered paragraph before paragraph 2', () => {
    expect(getLabels('Leave granted.', '2. The notice was late.', '3. It is allowed.')).toEqual([
      'generated 1',
      '2',
      '3',
    ]);
  });

  it('does not take guidelines for paragraphs', () => {
    const labels = getLabels(
      'The petition asks for rules on the safety of those who work in the quarries of the district.',
      'We lay down these guidelines:',
      '1. Every worker shall have a helmet.',
      '2. Every quarry shall have drinking water.',
      'The petition is disposed of.',
    );

    expect(labels).toEqual(['generated 1', 'generated 2', 'generated 3']);
  });
});

describe('separate opinions', () => {
  const majority = ['A. Rao, J.', '1. Leave granted.', '2. The notice was late.', '3. The appeal is allowed.'];

  it.each([
    'B. Sen, J. (dissenting)',
    'SEN, J.',
    'Sen J., concurring',
    'JUSTICE SEN (dissenting)',
    'DISSENTING OPINION',
    'Separate opinion of Judge Sen',
  ])('starts a second opinion at %j', (opinionTitle) => {
    const paragraphs = parseBody(...majority, opinionTitle, '1. I have read the draft.', '2. The notice was in time.');

    expect(paragraphs.filter(({ label }) => label === '2')).toMatchObject([
      { opinionIndex: 0, opinionTitle: 'A. Rao, J.', text: 'The notice was late.' },
      { opinionIndex: 1, opinionTitle, text: 'The notice was in time.' },
    ]);
  });

  it('starts an opinion whose numbers continue', () => {
    const paragraphs = parseBody(...majority, 'B. Sen, J.', '4. I agree with the order.');

    expect(paragraphs.at(-1)).toMatchObject({ label: '4', opinionIndex: 1, opinionTitle: 'B. Sen, J.' });
  });

  it('starts an untitled opinion where the numbers restart without a heading', () => {
    const paragraphs = parseBody(...majority, '1. I have read the draft.', '2. The notice was in time.');

    expect(paragraphs.at(-1)).toMatchObject({ label: '2', opinionIndex: 1, opinionTitle: null });
  });

  it("does not start an opinion at the judges' signatures", () => {
    const paragraphs = parseParagraphs([...majority, 'A. RAO, J.', 'B. SEN, J.', 'MAY 4, 2021'].join('\n'));

    expect(paragraphs.at(-1)).toMatchObject({
      kind: 'end_matter',
      opinionIndex: 0,
      text: 'A. RAO, J.\nB. SEN, J.\nMAY 4, 2021',
    });
  });
});
