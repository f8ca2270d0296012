import { load } from 'cheerio/slim';

const NAVIGATION_LINK_TEXT = /^(?:←?\s*предыдущий день|следующий день\s*→?|Версия для печати)$/;

/**
 * The instructions of a page saved from the earlier official site, as the API's `content` has them:
 * without the page's title, print link and links to the adjacent days.
 */
export function extractPageContent(pageHtml: string): string {
  const select = load(pageHtml, { xml: { xmlMode: false, encodeEntities: 'utf8' } });
  const section = select('#main > .section').first();
  if (section.length === 0) throw new Error('malformed page: no element matches "#main > .section"');

  section.children('h1').first().remove();
  section
    .find('a')
    .filter((_, link) => NAVIGATION_LINK_TEXT.test(select(link).text().trim()))
    .remove();
  return (section.html() ?? '').trim();
}
