import type { PracticeArea } from '../../db/schema/columns.js';

/** Terms that are common in one area's judgments and rare elsewhere. Each matches at the start of a word. */
const AREA_TERMS: Record<PracticeArea, string> = {
  Administrative:
    'natural justice|show.cause notice|judicial review|ultra vires|mandamus|delegated legislation|licensing authority|legitimate expectation|tenderer|blacklist|public service commission|administrative tribunal|seniority|disciplinary authority|departmental (?:en|in)quiry|government servant|right to information',
  Arbitration: 'arbitra(?:tion|tor|l)',
  Civil:
    'plaintiff|plaint\\b|decree|civil procedure|cpc\\b|specific performance|res judicata|limitation act|written statement|contract act|motor accident|claims tribunal',
  Constitutional:
    'fundamental right|unconstitutional|constitutional validity|basic structure|art(?:icle|\\.) ?(?:14|15|16|19|21|22|25|368)\\b|legislative competence|seventh schedule|freedom of speech|preventive detention|election petition|representation of the people',
  Consumer:
    'consumer (?:protection|forum|dispute|commission|complaint)|deficiency (?:in|of) service|unfair trade practice|national commission\\b|district (?:forum|commission\\b)',
  Corporate:
    'companies act|shareholder|board of directors|sebi\\b|oppression and mismanagement|amalgamation|share capital|competition (?:act|commission)|company law board|stock exchange',
  Criminal:
    'accused|prosecution|penal code|i\\.?p\\.?c\\b|cr\\.? ?p\\.?c\\b|criminal procedure|bail\\b|acquitt|convict|f\\.?i\\.?r\\b|detenu|nyaya sanhita|suraksha sanhita',
  Environment: 'pollut|environmental|ecolog|effluent|forest \\(?conservation|wild ?life|green tribunal|wetland',
  Family:
    'divorce|matrimonial|marriage act|conjugal|alimony|custody of the (?:child|minor)|guardianship|family court|hindu succession|coparcen|joint family|domestic violence',
  Insolvency:
    'insolven|bankruptcy|corporate debtor|resolution (?:plan|professional)|liquidator|winding.up|committee of creditors|ibc\\b|sarfaesi',
  'Intellectual property': 'trade ?mark|copyright|patent(?:s act|ee|ed)|passing.off|deceptively similar|designs act',
  Labour:
    'workm[ae]n|industrial (?:dispute|tribunal)|labour court|retrench|wages\\b|gratuity|provident fund|trade union|reinstate|pay scale|pension|seniority|disciplinary (?:authority|proceeding)',
  Property:
    'land acquisition|landlord|tenan(?:t|cy)|eviction|sale deed|mortgage|transfer of property|adverse possession|rent control|lessee|easement|title to the (?:land|property)',
  Tax: 'assessee|income.tax|sales.tax|excise (?:duty|act)|central excise|customs (?:duty|act)|assessment year|assessing officer|[cis]?gst\\b|input tax|taxable|service tax',
  Technology:
    'information technology|intermediar(?:y|ies) (?:liability|guidelines)|personal data|data protection|cyber|internet|electronic record|social media|computer resource|telecom',
};

const AREA_PATTERNS = Object.entries(AREA_TERMS).map(([area, terms]) => ({
  area: area as PracticeArea,
  pattern: new RegExp(`\\b(?:${terms})`, 'g'),
}));

const MAX_AREA_COUNT = 3;
const MIN_MATCH_COUNT = 2;
const MAX_CHARACTERS_PER_MATCH = 8000;
/** A secondary area needs this share of the leading area's matches. */
const MIN_SHARE_OF_LEADER = 0.35;

/** Returns the practice areas whose terms are frequent in `text`, most frequent first. It can return none. */
export function inferPracticeAreas(text: string): PracticeArea[] {
  const lowerCaseText = text.toLowerCase();
  const counts = AREA_PATTERNS.map(({ area, pattern }) => ({ area, count: lowerCaseText.match(pattern)?.length ?? 0 }));
  const minCount = Math.max(
    MIN_MATCH_COUNT,
    text.length / MAX_CHARACTERS_PER_MATCH,
    ...counts.map(({ count }) => count * MIN_SHARE_OF_LEADER),
  );
  return counts
    .filter(({ count }) => count >= minCount)
    .sort((first, second) => second.count - first.count)
    .slice(0, MAX_AREA_COUNT)
    .map(({ area }) => area);
}
