export interface Sentence {
  text: string;
  /** True when most of the sentence lies inside quotation marks. */
  isQuoted: boolean;
}

const ABBREVIATIONS = new Set(
  `v vs no nos ors anr sec secs ss art arts cl cls ch sch para paras pp vol ed edn mr mrs ms dr sr jr smt sh shri km kum prof
   hon ld addl asst dy supdt col capt lt maj gen rs re co corp corpn ltd pvt inc bros govt dept deptt distt dist mohd md st
   ex exh ext exs exts viz cf crl cri cr civ misc supp suppl reg regn rep dt sl pw dw cw assn commr cent jj cj sub-s sub-cl`.split(
    /\s+/,
  ),
);

/** Terminal punctuation, any closing marks or footnote number, then white space before a capital. */
const BOUNDARY_PATTERN =
  /(?:[.?!।]["”’')\]]*|(?<=[a-z]{4})\.\d{1,3})\s+(?=["“‘'(]*[\p{Lu}\p{Lo}]|\(\w{1,4}\)\s\p{Lu}|\d+(?:\.\d+)*\.?\s+\p{Lu}\p{Ll})|\n+/gu;
const LIST_MARKER_PATTERN = /^(?:\(\w{1,4}\)|\d{1,3}(?:\.\d+)+\.?|(?:\d{1,3}|[ivx]{1,4}|[a-z])[.)])\s+/;

function endsWithAbbreviation(precedingText: string): boolean {
  const lastWord = /[\p{L}.-]*$/u.exec(precedingText.slice(-20))?.[0] ?? '';
  const isInitial = /(?:^|\.)\p{L}$/u.test(lastWord);
  return isInitial || ABBREVIATIONS.has(lastWord.replace(/^.*\./, '').toLowerCase());
}

/** Words that start a sentence and never continue an abbreviation, as in "… of the I.P.C. We agree". */
const SENTENCE_OPENER_PATTERN = /^(?:We|It|In|This|There|However|Therefore|Thus|Hence|If|But|Accordingly)\b/;

function findBoundaries(text: string): number[] {
  const boundaries = [...text.matchAll(BOUNDARY_PATTERN)].flatMap(({ 0: separator, index }) => {
    const end = index + separator.length;
    const isAbbreviation = /^\.[ \t]+$/.test(separator) && endsWithAbbreviation(text.slice(0, index));
    return isAbbreviation && !SENTENCE_OPENER_PATTERN.test(text.slice(end, end + 12)) ? [] : [end];
  });
  return [...boundaries, text.length];
}

/** A quotation that the paragraph does not close runs to its end, and one that it does not open runs from its start. */
const QUOTATION_PATTERN = /^[^“"]*”|^[^"“]*[.?]"(?!\w)|“[^”]*(?:”|$)|(?<![\w.,])"[^"]*(?:"|$)/g;

/** Splits a paragraph into verbatim sentences, without their list markers. */
export function splitSentences(text: string): Sentence[] {
  const quotations = [...text.matchAll(QUOTATION_PATTERN)];
  return findBoundaries(text)
    .map((end, index, boundaries) => {
      const start = boundaries[index - 1] ?? 0;
      const quotedLength = quotations.reduce(
        (sum, quotation) =>
          sum + Math.max(0, Math.min(end, quotation.index + quotation[0].length) - Math.max(start, quotation.index)),
        0,
      );
      return {
        text: text.slice(start, end).trim().replace(LIST_MARKER_PATTERN, ''),
        isQuoted: quotedLength > (end - start) / 2,
      };
    })
    .filter((sentence) => /\p{L}{2}/u.test(sentence.text));
}
