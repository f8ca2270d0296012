import { serializeChapters } from '../../../src/core/scripture/scriptureFile';
import { parseRussianBook, parseSlavonicBook } from '../parseSourceBooks';

describe('parseSlavonicBook', () => {
  it('removes pericope marks, glosses and editorial signs', () => {
    const sourceText = '#2\n1| **(Заⷱ҇ 5)** пе́рвое {и҆но́е (сло́во)}, **(Заⷱ҇)** второ́е [же] (꙳тре́тїе). \n';
    expect(serializeChapters(parseSlavonicBook(sourceText))).toBe('#2\n1 пе́рвое, второ́е же (тре́тїе).\n');
  });

  it('skips a colophon', () => {
    expect(serializeChapters(parseSlavonicBook('#1\n1|сло́во\n Коне́цъ 50\n'))).toBe('#1\n1 сло́во\n');
  });
});

describe('parseRussianBook', () => {
  it('joins a verse that continues after a paragraph break', () => {
    const sourceText = '#6:9#Первая часть:\n#p#\n#6:9#вторая часть.\n';
    expect(serializeChapters(parseRussianBook(sourceText))).toBe('#6\n9 Первая часть: вторая часть.\n');
  });

  it('removes italics and decodes entities', () => {
    const sourceText = '#1:1#<i>это</i> &mdash; сло&#769;во [в скобках]\n';
    expect(serializeChapters(parseRussianBook(sourceText))).toBe('#1\n1 это — сло́во [в скобках]\n');
  });
});
