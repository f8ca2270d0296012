import { getAnnouncement } from '../announcements';
import { BOOKS } from '../books';

describe('getAnnouncement', () => {
  it('announces a Gospel in church script', () => {
    expect(getAnnouncement('LUK', 'church')).toBe('Ѿ лꙋкѝ ст҃а́гѡ є҆ѵⷢ҇лїа чте́нїе.');
  });

  it('announces an Epistle without its ordinal number', () => {
    expect(getAnnouncement('2CO', 'civil')).toBe('К Кори́нфяном посла́ния свята́го апо́стола Па́вла чте́ние.');
  });

  it('has no announcement only for the books that are read under another title', () => {
    const bookCodes = BOOKS.map(({ code }) => code);
    expect(bookCodes.filter((code) => getAnnouncement(code, 'church') === null)).toEqual(['LEV', 'BAR']);
  });
});
