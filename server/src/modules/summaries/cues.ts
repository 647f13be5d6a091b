/** Phrases that show what a sentence does. The ranker uses them as features, and the selection as rules. */
export const CUES = {
  submission:
    /\b(?:learned (?:\w+ ){0,3}(?:counsel|advocate|solicitor|attorney|amicus|ASG)|counsel (?:for|appearing)|(?:submit(?:s|ted)?|contend(?:s|ed)?|argue[sd]?|urge[sd]?|plead(?:s|ed)|allege[sd])(?: \w+){0,6},? that|(?:submission|contention|argument|grievance|case|stand)s? (?:of|on behalf of) the (?:appellant|respondent|petitioner|prosecution|accused)|(?:submission|contention|argument) (?:is|was) that|according to (?:him|her|them|the (?:appellant|respondent|petitioner)))/i,
  lowerCourtView:
    /\b(?:high court|trial court|tribunal|courts? below|(?:single|sessions|trial|district|learned) judges?|division bench|appellate (?:court|authority)|commission|court of appeal|magistrate|NCLA?T)\b(?:,? \w+){0,4},? (?:held|found|observed|concluded|opined|noted|took the view|was of the (?:view|opinion)|came to the conclusion|dismissed|allowed|rejected|relied|directed|upheld|did not (?:find|accept))\b/i,
  precedent:
    /\b(?:vs?\.|versus|supra|SCC|AIR|SCR|it was (?:\w+ )?(?:held|observed)|(?:this court|bench|lordships?) (?:\w+ ){0,2}(?:held|observed|said|stated|took the view)|in that case)/i,
  ownView:
    /\b(?:(?:we|I)(?:,? \w+,?){0,2} (?:hold|conclude|find|declare|clarify|answer)|(?:we are|I am)(?:,? \w+,?){0,2} (?:of (?:the )?(?:\w+ )?(?:view|opinion)|satisfied)|in (?:our|my) (?:\w+ )?(?:view|opinion|judgment)|no hesitation|it (?:follows|must be held|is held))\b/i,
  principle:
    /\b(?:well[- ]settled|settled (?:law|position|principle)|trite|cannot be|must be|sine qua non|does not (?:apply|amount|mean))\b/i,
  issue:
    /\b(?:(?:question|issue|point)s? (?:\w+ ){0,6}(?:is|arises?|for (?:our )?(?:consideration|determination))\b.{0,60}\bwhether|we (?:shall|will|may) (?:now|first|next)|we (?:now|have heard)|let us|leave granted)|\?$/i,
  disposition:
    /\b(?:(?:appeal|petition|application|suit|revision|reference)s?(?:\(s\))?\b.{0,120}?\b(?:is|are|stands?|be|fails? and|succeeds? and)\b.{0,40}?\b(?:allowed|dismissed|disposed|answered|decreed)|(?:we|I)\b.{0,60}?\b(?:allow|dismiss|dispose of)\b.{0,40}?\b(?:appeal|petition|application)|(?:appeal|petition)s?(?:,? \w+){0,2},? (?:fails?|succeeds?)\b|^(?:appeal|petition)s? (?:partly )?(?:allowed|dismissed|disposed))/i,
  relief:
    /\b(?:set aside|quash(?:ed)?|acquit(?:ted)?|restored?|remand(?:ed)?|remit(?:ted)?|affirm(?:ed)?|upheld|we direct)\b/i,
  formality:
    /\b(?:pending (?:\w+ )?application|interlocutory application|as to costs|no costs|own costs|bail bonds?|registry|copy of this|our appreciation)/i,
};

/** A sentence that leans on its neighbours does not make sense alone. */
const DEPENDENT_OPENING_PATTERN =
  /^(?:(?:Thus|Therefore|Hence|However|Accordingly|Further|Moreover),? )?(?:this(?! court)|that|these|those|such|he|she|they|his|her|their|its|but|and|or|nor|so|also|similarly|likewise|secondly|thirdly|otherwise|instead|additionally|on the (?:contrary|one hand|other hand)|to put it|the (?:same|said|latter|former)|it (?:also|further|was|has|had|does|is (?:no doubt )?true))\b/i;
const BACK_REFERENCE_PATTERN =
  /\b(?:aforesaid|afore-?mentioned|above|the said|the same|as follows|as under|the following|(?:this|that|these|such) (?:view|contention|submission|argument|aspect|regard|finding|question|decision|provision|section|ground|point|principle|reason)s?)\b/i;

export function isCompleteSentence(text: string): boolean {
  return /^[\p{Lu}\p{Lo}]/u.test(text) && /[.।]["”’')]*$/.test(text);
}

export const hasDependentOpening = (text: string): boolean => DEPENDENT_OPENING_PATTERN.test(text);
export const hasBackReference = (text: string): boolean => BACK_REFERENCE_PATTERN.test(text);

/** Function words, and the words with which any appellate court approves or rejects any decision. */
const GENERIC_WORD_PATTERN = new RegExp(
  `^(?:${`that this these those there which what when where with without from into upon under have been being were would
    could should shall will must cannot does also only such said same than then thus hence therefore accordingly however
    case fact circumstance matter present instant view opinion reason merit error erred correct justified cogent
    court high trial tribunal judge learned single division bench below judgment order impugned finding concurrent appeal
    appellant respondent petitioner petition record evidence find found hold held take taken given passed considered
    carefully examined sustained restored aside interfere interference called seem substance force submission contention`
    .split(/\s+/)
    .join('|')})s?$`,
);

/** The number of words that say what a sentence is about. "We find no error in the view taken" has none. */
export function countSpecificWords(text: string): number {
  return [...new Set(text.toLowerCase().match(/[\p{L}\p{M}]{4,}/gu))].filter((word) => !GENERIC_WORD_PATTERN.test(word))
    .length;
}

/** An order on something other than the main case. */
export function isAncillaryOrder(text: string): boolean {
  return /\b(?:pending|interlocutory|miscellaneous|impleadment|intervention)\b.{0,20}\bapplication|application.{0,30}\b(?:if any|pending|impleadment|intervention)/i.test(
    text,
  );
}
