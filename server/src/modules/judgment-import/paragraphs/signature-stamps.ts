import type { Line } from './lines.js';

/** Text extraction interleaves a stamp with up to this many lines of the page under it. */
const STAMP_LINE_COUNT = 12;

const STAMP_START = /Signature Not Verified|^Signature (?:in)?valid\b|^Digitally [Ss]igned(?: [Bb]y\b|$)/;
const STAMP_FIELD = new RegExp(
  [
    'Signature Not Verified',
    '^Signature (?:in)?valid',
    '^Digitally [Ss]igned(?: [Bb]y:?(?:[A-Z .]+$)?)?',
    '^(?:Signed )?By: ?[A-Z][A-Za-z .]{0,40}$',
    '^Signing Date: ?[\\d.]{10}(?: [\\d:]{5,8})?',
    '^Date: \\d{4}\\.\\d\\d\\.\\d\\d(?: [\\d:]{8}(?: IST)?)?',
    "^\\d\\d:\\d\\d:\\d\\d(?: IST| \\+05'?30'?|$)",
    '^Reason:',
  ].join('|'),
);
const ENDS_BEFORE_SIGNER = /^Digitally signed by(?![A-Z .]+$)|^(?:Signed )?By:/;
const SIGNER_NAME = /^(?:[A-Z][A-Za-z.]*)(?: [A-Z][A-Za-z.]*){0,3}(?<!\.)$/;

/** Removes the fields of digital signature stamps and keeps any page text that shares a line with them. */
export function removeSignatureStamps(lines: Line[]): Line[] {
  let stampEndIndex = 0;
  return lines.flatMap((line, index) => {
    if (STAMP_START.test(line.text)) {
      const nextLines = lines.slice(index + 1, index + STAMP_LINE_COUNT);
      const isStamp = !line.text.replace(STAMP_FIELD, '') || nextLines.some(({ text }) => STAMP_FIELD.test(text));
      stampEndIndex = isStamp ? index + STAMP_LINE_COUNT : stampEndIndex;
    }
    if (index >= stampEndIndex) {
      return [line];
    }
    const isSignerName = ENDS_BEFORE_SIGNER.test(lines[index - 1]?.text ?? '') && SIGNER_NAME.test(line.text);
    const text = isSignerName ? '' : line.text.replace(STAMP_FIELD, '').replace('  ', ' ').trim();
    return text ? [{ ...line, text }] : [];
  });
}
