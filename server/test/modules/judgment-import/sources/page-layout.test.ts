import { expect, it } from 'vitest';
import { convertPagesToDocument } from '../../../../src/modules/judgment-import/sources/page-layout.js';
import type { TextRun } from '../../../../src/modules/judgment-import/sources/printed-lines.js';

function createRun(text: string, baseline: number, overrides: Partial<TextRun> = {}): TextRun {
  return { text, baseline, left: 72, width: text.length * 6, fontSize: 12, ...overrides };
}

function getLines(...pages: TextRun[][]) {
  return convertPagesToDocument(pages).text.split('\n').filter(Boolean);
}

it('removes the header and the footer of each page', () => {
  const bodyLines = ['The notice was', 'served on the', 'holder.'];
  const pages = bodyLines.map((text, index) => [
    createRun('Asha v. Port Board', 30),
    createRun(text, 100),
    createRun(`Appeal 4 of 2020 Page ${index + 1} of 3`, 800),
  ]);

  expect(getLines(...pages)).toEqual(bodyLines);
});

it('orders runs by position, not by their order in the file', () => {
  const page = [createRun('holder.', 120), createRun('The', 100, { left: 100 }), createRun('1.', 100)];

  expect(getLines(page)).toEqual(['1. The', 'holder.']);
});

it('moves footnotes after the last page', () => {
  const firstPage = [
    createRun('The Act', 100),
    createRun('1', 96, { left: 114, fontSize: 7 }),
    createRun('1 Ports Act, 1990', 780, { fontSize: 9 }),
  ];

  expect(getLines(firstPage, [createRun('applies.', 100)])).toEqual([
    'The Act1',
    'applies.',
    'Footnotes',
    '1 Ports Act, 1990',
  ]);
});

it("removes a law report's margin letters", () => {
  const letters = ['A', 'B', 'C', 'D'].map((letter, index) => createRun(letter, 100 + index * 80, { left: 40 }));

  expect(getLines([...letters, createRun('A notice was served.', 100)])).toEqual(['A notice was served.']);
});
