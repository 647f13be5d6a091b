/** The functions here derive queries without the server's parsers, so that they can expose a fault in them. */

export const KEYWORD_QUERIES = [
  'bail',
  'murder',
  'appeal',
  'anticipatory bail',
  'high court',
  'dying declaration',
  'circumstantial evidence last seen',
  'land acquisition compensation',
  'arbitration award interference',
  'seniority promotion quota',
  'income tax reassessment',
  'preventive detention grounds',
  'natural justice',
  'specific performance of contract',
  'supreme court appeal order',
  'dowry death presumption',
  '498A',
  'u/s 302 IPC',
  'Art. 19 (1) (a)',
  'section 482 Cr.P.C. quashing',
];

export const PHRASE_QUERIES = [
  '"basic structure"',
  '"not guilty"',
  '"the will"',
  '"right to be heard"',
  '"rarest of rare"',
  '"beyond reasonable doubt"',
  '"show-cause notice" licence',
  '"res judicata"',
  '"high court"',
  '"audi alteram partem"',
  '"procedure established by law"',
  '"benefit of doubt" acquittal',
  '"equal pay for equal work"',
  '"pith and substance"',
  '"mens rea" "strict liability"',
  '"in the facts and circumstances of the case"',
  '"legitimate expectation"',
  '"balance of convenience"',
  '"bail is the rule"',
  '"lifting the corporate veil"',
];

/** As printed; in lower case without punctuation; and in another publisher's style. */
export function getCitationSpellings(citation: string): string[] {
  const plainCitation = citation.replace(/[.()[\]]/g, '');
  const restyledCitation = plainCitation
    .replace(/^(\d{4}) (SUPP )?(\d+) (SC[CR])/, '$1 $2($3) $4')
    .replace(/^(\d{4}) INSC /, '$1:INSC:')
    .replace(/^(\d{4}) AIR /, 'AIR $1 SC ')
    .replace(/^AIR (\d{4}) (?:SC|SUPREME COURT)/, 'A.I.R. $1 S.C.');
  return [citation, plainCitation.toLowerCase(), restyledCitation];
}

/** `A & Ors. versus B and Another` becomes `a vs b`. */
export function shortenTitle(title: string): string {
  return title
    .toLowerCase()
    .replace(/(?:\band|&) (?:ors|others|anr|another)\b|\betc\b|[.,]/g, ' ')
    .replace(/\s(?:v|versus)\s/, ' vs ')
    .replace(/\s+/g, ' ');
}

/** Deletes, doubles, replaces or transposes a letter of the longest word. `seed` selects the edit and the letter. */
export function addTypo(text: string, seed: number): string {
  const [word = ''] = text.split(/[^a-z]+/).sort((first, second) => second.length - first.length);
  const index = Math.floor(seed / 4) % (word.length - 1);
  const [letter, nextLetter] = [word.charAt(index), word.charAt(index + 1)];
  const edits = [nextLetter, letter + letter + nextLetter, `x${nextLetter}`, nextLetter + letter];
  return text.replace(word, word.slice(0, index) + edits[seed % edits.length] + word.slice(index + 2));
}
