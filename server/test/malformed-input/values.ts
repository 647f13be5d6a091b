import fc from 'fast-check';
import { encodeCursor } from '../../src/utils/pagination.js';
import type { Field } from './operations.js';

const SEED = 20_240_615;
const UNKNOWN_ID = '3f2b8c1e-5a4d-4e6f-9b7a-0c1d2e3f4a5b';

const WRONG_TYPES = { path: ['text'], query: ['', 1.5], body: [undefined, null, 1.5, '', [null], {}] };
const INVALID_IDS = ['a\0b', UNKNOWN_ID, '00000000-0000-0000-0000-000000000000'];
const INVALID_NUMBERS = [-1, 0, 2 ** 31 - 1, 2 ** 31, -(2 ** 53), 1e308];
const INVALID_DATES = ['0000-01-01', '0001-01-01', '2023-02-30', '9999-12-31', 'infinity'];
const INVALID_TIMESTAMPS = INVALID_DATES.map((date) => `${date}T00:00:00.000Z`);

/** The operators of tsquery, LIKE, regular expressions and array literals, and characters that change when normalized. */
const TEXT_FRAGMENTS = [...'\'"\\%_&|!():*{}[],-? ', '<->', ' OR ', ' v. ', 'notice', '2020', 'İ', 'ﷺ', '\u0301', '𝕏'];

const INVALID_TEXTS = [
  'Notice\0of appeal, in full',
  'Notice \ud800 of appeal, in full',
  'Notice of appeal, in full\\',
  ' \n\t ',
  '\u0301\u0301\u0301',
  ...fc.sample(fc.string({ unit: fc.constantFrom(...TEXT_FRAGMENTS), minLength: 12 }), { seed: SEED, numRuns: 3 }),
];

/** Each has the shape of some list's cursor, with one invalid part. */
const INVALID_CURSORS = [
  null,
  {},
  ...INVALID_NUMBERS,
  '\0',
  '\ud800',
  ...[...INVALID_TIMESTAMPS, ...INVALID_DATES, '\0', '\ud800', 2 ** 31].map((sortKey) => [sortKey, UNKNOWN_ID]),
  [`2020-01-01T00:00:00.${'1'.repeat(200)}Z`, UNKNOWN_ID],
  ['2020-01-01T00:00:00.000Z', 'id'],
  [2 ** 31, 'name', UNKNOWN_ID],
  [0, '\0', UNKNOWN_ID],
].map(encodeCursor);

/** Does not compress, so it also tests the size limit of an index entry. */
const LONG_TEXT = String.fromCodePoint(
  ...fc.sample(fc.noBias(fc.integer({ min: 0x4e00, max: 0x9fff })), { seed: SEED, numRuns: 10_000 }),
);

function listValuesOfType({ name, schema }: Field): unknown[] {
  if (name === 'cursor') {
    return INVALID_CURSORS;
  }
  if (schema.enum) {
    return [];
  }
  switch (schema.format ?? schema.type) {
    case 'boolean':
      return [];
    case 'uuid':
      return INVALID_IDS;
    case 'date':
      return INVALID_DATES;
    case 'integer':
      return INVALID_NUMBERS;
    case 'array':
      return [...INVALID_IDS.map((id) => [id]), Array(1000).fill(UNKNOWN_ID)];
    default: {
      const { maxLength = 1000 } = schema;
      return [...INVALID_TEXTS, LONG_TEXT.slice(0, maxLength), 'ﷺ'.repeat(maxLength), 'a'.repeat(maxLength + 1)];
    }
  }
}

/** Values that the server must either refuse or handle in `field`. */
export function listMalformedValues(field: Field) {
  return [...WRONG_TYPES[field.location], ...listValuesOfType(field)];
}

export const MALFORMED_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '{"__proto__":{"isStaff":true}}',
  '['.repeat(40_000) + ']'.repeat(40_000),
  JSON.stringify({ text: 'a'.repeat(200_000) }),
];
