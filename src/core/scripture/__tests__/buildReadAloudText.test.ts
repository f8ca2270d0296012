import { buildReadAloudText } from '../buildReadAloudText';

const VERSES = [
  { book: 'PRO', chapter: 31, verse: 31, slavonic: 'пе́рвый', russian: 'первый' },
  { book: 'PRO', chapter: 31, verse: 32, slavonic: 'вторы́й', russian: null },
];

describe('buildReadAloudText', () => {
  it('announces the Slavonic text and adds no opening words to it', () => {
    expect(buildReadAloudText(VERSES, 'slavonic', 'church')).toEqual({
      script: 'church',
      announcement: 'При́тчей чте́нїе.',
      verses: [
        { label: '31', text: 'пе́рвый' },
        { label: '32', text: 'вторы́й' },
      ],
    });
  });

  it('announces the Russian text in civil script', () => {
    expect(buildReadAloudText(VERSES, 'russian', 'church')).toMatchObject({
      script: 'civil',
      announcement: 'При́тчей чте́ние.',
    });
  });

  it('omits a verse that the selected text lacks', () => {
    expect(buildReadAloudText(VERSES, 'russian', 'church').verses).toEqual([{ label: '31', text: 'первый' }]);
  });
});
