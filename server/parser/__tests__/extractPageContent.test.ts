import { extractPageContent } from '../extractPageContent';

const NAVIGATION = `<div align='center'><a href='/1'>&larr; предыдущий день</a> <a href='/2'>следующий день &rarr;</a></div>`;

function extractText(sectionHtml: string): string {
  const pageHtml =
    '<div>Меню</div><div class="main" id="main"><div class="section"><h1>Указания</h1>' +
    `<div><a class="a_print" href="/print">Версия для печати</a></div>${sectionHtml}</div></div>` +
    '<div class="sidebar"><div class="section">Новости</div></div>';
  return extractPageContent(pageHtml).replace(/<[^>]*>/g, '');
}

describe('extractPageContent', () => {
  it('omits the title, the print link, the navigation and the sidebar', () => {
    expect(extractText(`<p>Текст</p>${NAVIGATION}`)).toBe('Текст');
  });

  it('ends with the main element on a page without navigation', () => {
    expect(extractText('<div><p>Текст</p></div>')).toBe('Текст');
  });

  it('includes the text after unbalanced end tags', () => {
    expect(extractText(`<p>Раз </p></div></div><p>два</p>${NAVIGATION}`)).toBe('Раз два');
  });

  it('rejects another kind of page', () => {
    expect(() => extractPageContent('<p>Текст</p>')).toThrow('malformed page: it has no <div id="main">');
  });

  it('rejects a truncated page', () => {
    expect(() => extractPageContent('<div id="main"><p>Текст')).toThrow('<div id="main"> is not closed');
  });
});
