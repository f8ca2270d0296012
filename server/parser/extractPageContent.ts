const MAIN_START = /<div\s[^<>]*\bid=["']main["'][^<>]*>/i;
const DIV_TAG = /<(\/?)div\b/gi;
const TITLE = /<h1\b[^<>]*>[^<]*<\/h1>/i;
const PRINT_LINK = /<a\b[^<>]*>\s*Версия для печати\s*<\/a>/i;
const ADJACENT_DAY_LINK = /<a\b[^<>]*>[^<]{0,20}(?:предыдущий|следующий) день/i;

/** The index of the end tag of the `<div>` that `html` starts with. */
function findElementEnd(html: string): number {
  let depth = 0;
  for (const { 1: slash, index } of html.matchAll(DIV_TAG)) {
    depth += slash ? -1 : 1;
    if (depth === 0) return index;
  }
  throw new Error('malformed page: <div id="main"> is not closed');
}

/**
 * The instructions of a page saved from the earlier official site, without its title and navigation.
 * They end at the links to the adjacent days, so an unbalanced tag in them neither truncates them
 * nor includes the sidebar.
 */
export function extractPageContent(pageHtml: string): string {
  const startIndex = pageHtml.search(MAIN_START);
  if (startIndex < 0) throw new Error('malformed page: it has no <div id="main">');
  const html = pageHtml.slice(startIndex);
  const endIndex = ADJACENT_DAY_LINK.exec(html)?.index ?? findElementEnd(html);
  return html.slice(0, endIndex).replace(TITLE, '').replace(PRINT_LINK, '');
}
