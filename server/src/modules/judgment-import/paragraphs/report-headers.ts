const EVEN_PAGE_HEADER = /\b\d{1,4} \[\d{4}\] \d{1,2} S\.C\.R\.\s+Digital Supreme Court Reports/g;
const ODD_PAGE_REFERENCE = /\[\d{4}\] \d{1,2} S\.C\.R\. (\d{1,4})\s+/g;
const MAX_TITLE_LENGTH = 250;

/** The case title that both texts start with, if they do. */
function findSharedTitle(firstText: string, secondText: string): string | undefined {
  const secondWords = secondText.split(' ');
  const firstWords = firstText.split(' ');
  const sharedCount = firstWords.findIndex((word, index) => word !== secondWords[index]);
  const sharedWords = firstWords.slice(0, Math.max(sharedCount, 0));
  const titleWordCount = sharedWords.findLastIndex((word) => /^\(?\p{Lu}/u.test(word) && word !== 'The') + 1;
  const title = sharedWords.slice(0, titleWordCount).join(' ');
  return title.includes(' v. ') ? title : undefined;
}

/**
 * Removes the page headers of the Supreme Court Reports from text in which they run into the sentences. An odd
 * page's header looks like a citation, and is recognised by the title that repeats after different page numbers.
 */
export function removeReportHeaders(text: string): string {
  const references = [...text.matchAll(ODD_PAGE_REFERENCE)].map(({ 0: reference, 1: page, index }) => {
    const end = index + reference.length;
    return { reference, page, followingText: text.slice(end, end + MAX_TITLE_LENGTH).replaceAll('\n', ' ') };
  });
  const [title] = references
    .flatMap(({ page, followingText }, index) => {
      const next = references[index + 1];
      return (next && next.page !== page && findSharedTitle(followingText, next.followingText)) || [];
    })
    .sort((first, second) => first.length - second.length);
  const oddPageHeaders = title ? references.map(({ reference }) => reference + title) : [];
  return oddPageHeaders.reduce((result, header) => result.replace(header, ''), text).replace(EVEN_PAGE_HEADER, '');
}
