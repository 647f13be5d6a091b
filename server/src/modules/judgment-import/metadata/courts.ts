/** Each Indian High Court, with the states and seats that identify it. The first match applies. */
const HIGH_COURTS: [name: string, pattern: RegExp][] = [
  ['High Court of Punjab and Haryana', /punjab and haryana|\bp and h\b|chandigarh/],
  ['High Court of Jammu & Kashmir and Ladakh', /jammu|\bj and k\b|srinagar/],
  ['High Court for the State of Telangana', /telangana/],
  ['High Court of Andhra Pradesh', /andhra|amaravati/],
  ['High Court of Judicature at Allahabad', /allahabad|lucknow/],
  ['High Court of Judicature at Bombay', /bombay|mumbai/],
  ['High Court at Calcutta', /calcutta|kolkata/],
  ['High Court of Chhattisgarh', /chh?att?isgarh/],
  ['High Court of Delhi', /delhi/],
  ['Gauhati High Court', /gauhati|guwahati/],
  ['High Court of Gujarat', /gujarat/],
  ['High Court of Himachal Pradesh', /himachal|shimla/],
  ['High Court of Jharkhand', /jharkhand/],
  ['High Court of Karnataka', /karnataka/],
  ['High Court of Kerala', /kerala/],
  ['High Court of Madhya Pradesh', /madhya pradesh|\bm ?p\b/],
  ['High Court of Judicature at Madras', /madras|chennai/],
  ['High Court of Manipur', /manipur/],
  ['High Court of Meghalaya', /meghalaya/],
  ['High Court of Orissa', /orissa|odisha/],
  ['High Court of Judicature at Patna', /patna/],
  ['High Court of Rajasthan', /rajasthan/],
  ['High Court of Sikkim', /sikkim/],
  ['High Court of Tripura', /tripura/],
  ['High Court of Uttarakhand', /uttarakhand|uttaranchal/],
];

const OTHER_COURTS: [name: string, pattern: RegExp][] = [
  ['Supreme Court of India', /^(?:supreme court (?:of )?india|indian supreme court|supreme court daily orders|sci$)/],
  [
    'Supreme Court of the United Kingdom',
    /^(?:(?:united kingdom|uk) supreme court|supreme court of the u(?:nited kingdom|k)|uksc$)/,
  ],
  ['National Company Law Appellate Tribunal', /^(?:national company law appellate tribunal|nclat\b)/],
  ['National Company Law Tribunal', /^(?:national company law tribunal|nclt\b)/],
  ['National Green Tribunal', /^(?:national green tribunal|ngt\b)/],
  ['National Consumer Disputes Redressal Commission', /^(?:national consumer disputes? redressal|ncdrc\b)/],
  ['Income Tax Appellate Tribunal', /^(?:income tax appellate tribunal|itat\b)/],
  ['Central Administrative Tribunal', /^central administrative tribunal/],
];

const LEADING_FORMULA = /^(?:(?:in|before) )?(?:the )?(?:hon['’]?ble |honou?rable )?/i;
const MINOR_WORDS = new Set(['of', 'and', 'at', 'for', 'the', 'in']);

/** Keeps the capitals of an abbreviation, unless every word of `name` is in capitals. */
function convertToTitleCase(name: string): string {
  const words = name === name.toUpperCase() && name.includes(' ') ? name.toLowerCase() : name;
  return words.replace(/[\p{L}'’]+/gu, (word) =>
    MINOR_WORDS.has(word.toLowerCase()) ? word.toLowerCase() : word.charAt(0).toUpperCase() + word.slice(1),
  );
}

/** Returns the standard name of the court that `name` spells, if the court is a listed one. */
export function findKnownCourt(name: string): string | undefined {
  const key = name
    .replace(LEADING_FORMULA, '')
    .toLowerCase()
    .replaceAll('&', ' and ')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
  const courts = /\b(?:high court|h ?c)\b/.test(key) ? HIGH_COURTS : OTHER_COURTS;
  return courts.find(([, pattern]) => pattern.test(key))?.[0];
}

/** Maps the spellings of one court's name to one string. */
export function normalizeCourtName(name: string): string {
  const singleSpacedName = name.replace(/\s+/g, ' ').trim();
  const bareName = singleSpacedName
    .replace(LEADING_FORMULA, '')
    .replaceAll(' & ', ' and ')
    .replace(/(?<=\p{L}{3})[.,:]$/u, '');
  return findKnownCourt(singleSpacedName) ?? convertToTitleCase(bareName);
}
