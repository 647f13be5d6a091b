import { splitWords } from './words.js';

/** Words that editions of one case title add or omit freely. */
const IGNORED_WORDS = new Set(
  `v vs versus and of the in re by ors others anr anrs another etc ms mr mrs dr smt shri sri sh dead lrs through thr
  alias ltd limited pvt private co company case judgment`.split(/\s+/),
);

const ABBREVIATIONS = new Map(
  Object.entries({
    ap: 'andhra pradesh',
    assn: 'association',
    cbi: 'central bureau investigation',
    cit: 'commissioner income tax',
    commr: 'commissioner',
    corp: 'corporation',
    corpn: 'corporation',
    dept: 'department',
    govt: 'government',
    hp: 'himachal pradesh',
    ito: 'income tax officer',
    jk: 'jammu kashmir',
    lic: 'life insurance corporation',
    mohd: 'mohammad',
    mp: 'madhya pradesh',
    rbi: 'reserve bank india',
    sbi: 'state bank india',
    secy: 'secretary',
    tn: 'tamil nadu',
    uoi: 'union india',
    up: 'uttar pradesh',
    wb: 'west bengal',
  }),
);

const SEPARATOR_PATTERN = /\s(?:v|vs|v\/s|versus)(?:\.\s*|\s+)(?=\S)/i;

export function hasPartySeparator(text: string): boolean {
  return SEPARATOR_PATTERN.test(text);
}

function getSideWords(side: string): string[] {
  const words = splitWords(side.replace(/\bm\/s\b|['’]s\b/gi, ' ')).map(({ text }) => text);
  const wordsWithJoinedInitials = words.join(' ').replace(/(?<=(?:^| )[a-z]) (?=[a-z](?: |$))/g, '');
  return wordsWithJoinedInitials.split(' ').flatMap((word) => ABBREVIATIONS.get(word)?.split(' ') ?? word);
}

/** The distinct identifying words of a title: `D.K. Rao & Ors. vs State of U.P.` gives `dk rao state uttar pradesh`. */
export function getPartyWords(title: string): string[] {
  const words = title.split(SEPARATOR_PATTERN).flatMap(getSideWords);
  return [...new Set(words)].filter((word) => word && !IGNORED_WORDS.has(word));
}
