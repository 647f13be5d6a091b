export type CitationParts = Partial<Record<string, string>>;

export interface CitationFormat {
  pattern: RegExp;
  /** Receives the pattern's named groups in upper case, without punctuation or leading zeros. */
  getKeyParts(parts: CitationParts): (string | undefined)[];
}

const REPORTERS = 'SCC SCR SCALE SCJ JT ITR STC ELT LLJ MLJ KLT DLT CriLJ CrLJ WLR AllER AC QB KB'.split(' ');

/** Each court's abbreviation in AIR and SCC OnLine, then its other spellings. */
const COURT_SPELLINGS = [
  ['SC', 'SUPREMECOURT'],
  ['PC', 'PRIVYCOUNCIL'],
  ['FC', 'FEDERALCOURT'],
  ['ALL', 'ALLAHABAD'],
  ['AP', 'ANDHRAPRADESH', 'ANDHPRA'],
  ['BOM', 'BOMBAY'],
  ['CAL', 'CALCUTTA'],
  ['CHH', 'CHHATTISGARH'],
  ['DEL', 'DELHI'],
  ['GAU', 'GAUHATI'],
  ['GUJ', 'GUJARAT'],
  ['HP', 'HIMACHALPRADESH'],
  ['JHAR', 'JHARKHAND'],
  ['KAR', 'KARNATAKA', 'KANT'],
  ['KER', 'KERALA'],
  ['LAH', 'LAHORE'],
  ['MAD', 'MADRAS'],
  ['MANI', 'MANIPUR'],
  ['MEGH', 'MEGHALAYA'],
  ['MP', 'MADHYAPRADESH', 'MADHPRA'],
  ['MYS', 'MYSORE'],
  ['NAG', 'NAGPUR'],
  ['ORI', 'ORISSA'],
  ['PAT', 'PATNA'],
  ['PUNJ', 'PUNJAB'],
  ['RAJ', 'RAJASTHAN'],
  ['SIKK', 'SIKKIM'],
  ['TRI', 'TRIPURA'],
  ['TS', 'TELANGANA'],
  ['UTT', 'UTTARAKHAND'],
  ['HYD', 'HYDERABAD'],
  ['ASSAM'],
  ['JK'],
  ['NCLAT'],
  ['NCLT'],
  ['OUDH'],
  ['PH'],
  ['SCW'],
];

/** Upper-case words that occur between a year and a number without being a court code. */
const NON_COURT_WORDS = `ACT AD AIR AND ART ARTICLE ARTICLES AT BETWEEN BNS BNSS BSA BY CHAPTER CLAUSE COVID CPC
  CRPC DATED DT DW EUR FIR FOR FORM FROM FY GBP GST ILR IN INR IPC IS ISO ITEM JUDGMENT LR NO NOS OF ON OR ORDER
  PAGE PARA PART PW RF RS RULE RULES SEC SECTION SECTIONS SUPP SUPPL THE TILL TO TOP USD VOL WAS WITH JAN JANUARY
  FEB FEBRUARY MAR MARCH APR APRIL MAY JUN JUNE JUL JULY AUG AUGUST SEP SEPT OCT OCTOBER NOV NOVEMBER DEC DECEMBER`.split(
  /\s+/,
);

/** Matches any of `names`, longest first, with any full stops, spaces or ampersands between its letters. */
function buildAbbreviationPattern(names: string[]): string {
  const patterns = names
    .toSorted((first, second) => second.length - first.length)
    .map((name) => [...name].join(String.raw`[.\s&]*`));
  return String.raw`(?:${patterns.join('|')})\.?`;
}

function buildPattern(flags: string, ...elements: string[]): RegExp {
  return new RegExp(String.raw`(?<![A-Za-z\d])${elements.join('')}(?![A-Za-z\d]|[./]\d+[./]\d)`, flags);
}

/** Unbounded, because V8 unrolls bounded repetitions and then takes seconds to compile these patterns. */
const GAP = String.raw`\s*`;
const YEAR = String.raw`(?:[(\[](?=\d{4}[)\]]))?(?<year>(?:18|19|20)\d\d)(?!\d)[)\]]?${GAP}`;
const SUPPLEMENT = String.raw`(?:\(?(?<supplement>Sup(?:pl|p|l)?)\.?\)?${GAP})?`;
const VOLUME = String.raw`(?:[(\[]?(?<volume>\d{1,3})(?!\d)[)\]]?${GAP})?`;
const BRACKETED_VOLUME = String.raw`(?:\(\s?(?<volume>\d{1,3})\s?\)${GAP})?`;
const REPORTER = `(?<reporter>${buildAbbreviationPattern(REPORTERS)})${GAP}`;
const SERIES = String.raw`(?:\(?\s?(?<series>Cri|Crl|Civ|Tax|L\s?&\s?S)\.?\)?${GAP})?`;
const AIR = `${buildAbbreviationPattern(['AIR'])}${GAP}`;
const ONLINE = String.raw`On[\s-]?Line${GAP}`;
const COURT_NAME = buildAbbreviationPattern(COURT_SPELLINGS.flat());
const COURT = String.raw`(?:\(?(?<court>${COURT_NAME})\)?${GAP})`;
const PAGE = String.raw`(?<page>\d{1,6})`;
const COLON = `(?::${GAP})?`;
const BENCH_SUFFIX = '(?:-[DF]B)?';
const DIVISION = String.raw`(?:(?<division>Civ|Crim)${GAP})?`;

function getCourtAbbreviation(court: string): string {
  return COURT_SPELLINGS.find((spellings) => spellings.includes(court))?.[0] ?? court;
}

const getReportKeyParts: CitationFormat['getKeyParts'] = ({ year, supplement, volume, reporter, series, page }) => [
  year,
  supplement && 'SUPP',
  volume,
  reporter === 'CRLJ' ? 'CRILJ' : reporter,
  series === 'CRL' ? 'CRI' : series,
  page,
];

/** The Supreme Court's own records omit the court: `1962 AIR 605`. */
const getAirKeyParts: CitationFormat['getKeyParts'] = ({ online, year, court = 'SC', series, page }) => [
  online ? 'AIRONLINE' : 'AIR',
  year,
  getCourtAbbreviation(court),
  series,
  page,
];

const getNeutralKeyParts: CitationFormat['getKeyParts'] = ({ year, code, division, page }) => [
  year,
  code,
  division,
  page,
];

/** Where two matches overlap, the earlier format has priority. */
export const CITATION_FORMATS: CitationFormat[] = [
  {
    // AIR 1973 SC 1461, AIRONLINE 2019 Pat 1563
    pattern: buildPattern('gi', AIR, `(?<online>${ONLINE})?`, YEAR, COURT, SERIES, PAGE),
    getKeyParts: getAirKeyParts,
  },
  {
    // 1962 AIR 605, 2003 AIR SCW 6105
    pattern: buildPattern('gi', YEAR, AIR, `${COURT}?`, PAGE),
    getKeyParts: getAirKeyParts,
  },
  {
    // 2023 SCC OnLine SC 344
    pattern: buildPattern(
      'gi',
      YEAR,
      `${buildAbbreviationPattern(['SCC'])}${GAP}`,
      ONLINE,
      String.raw`(?<court>${COURT_NAME}|[A-Z]{2,8}\.?)${GAP}`,
      PAGE,
    ),
    getKeyParts: ({ year, court = '', page }) => [year, 'SCCONLINE', getCourtAbbreviation(court), page],
  },
  {
    // (2015) 17 SCC 324, 2003 (2) SCC 412, [1962] Supp. 3 S.C.R. 235, 1994 SCC (Cri) 46
    pattern: buildPattern('gi', YEAR, SUPPLEMENT, VOLUME, REPORTER, SERIES, PAGE),
    getKeyParts: getReportKeyParts,
  },
  {
    // 1980 SCR (3) 383, 1962 SCR Supl. (1) 567
    pattern: buildPattern('gi', YEAR, REPORTER, SUPPLEMENT, BRACKETED_VOLUME, PAGE),
    getKeyParts: getReportKeyParts,
  },
  {
    // 2024 INSC 449, 2022:DHC:5591, [2021] EWCA Crim 1412
    pattern: buildPattern(
      'gi',
      YEAR,
      COLON,
      `(?<code>${buildAbbreviationPattern(['INSC'])}|UK(?:SC|HL|PC)|EWCA|[A-Z]{1,4}HC(?:-[A-Z]{1,4})?)${GAP}`,
      DIVISION,
      COLON,
      PAGE,
      BENCH_SUFFIX,
    ),
    getKeyParts: getNeutralKeyParts,
  },
  {
    // Any other court code. Only upper case separates `2023 SMPL 41` from `2023 about 41`.
    pattern: buildPattern(
      'g',
      String.raw`(?<!\d[./-])`,
      YEAR,
      COLON,
      String.raw`\b(?!(?:${NON_COURT_WORDS.join('|')})\b)(?<code>[A-Z]{2,8})\b${GAP}`,
      COLON,
      PAGE,
      BENCH_SUFFIX,
      String.raw`(?!/\d)`,
    ),
    getKeyParts: getNeutralKeyParts,
  },
];
