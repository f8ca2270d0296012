import { fitFeastTitle } from '../fitFeastTitle';

describe('fitFeastTitle', () => {
  it('sets an ordinary title in full, at the full size', () => {
    expect(fitFeastTitle({ feastTitle: 'Святителя Николая', shortTitle: 'Свт. Николая' }, 320)).toEqual({
      title: 'Святителя Николая',
      baseSize: 21,
      maxScale: 1.4,
    });
  });

  it('reduces the size of a long title', () => {
    expect(fitFeastTitle({ feastTitle: 'Имя, '.repeat(20), shortTitle: null }, 320).baseSize).toBe(18);
  });

  it('replaces a list of companions with the short title', () => {
    expect(fitFeastTitle({ feastTitle: 'Имя, '.repeat(50), shortTitle: 'Имя и иных' }, 320).title).toBe(
      'Имя и иных',
    );
  });

  it('does not enlarge a title that already fills four lines', () => {
    expect(fitFeastTitle({ feastTitle: 'Имя, '.repeat(14), shortTitle: null }, 250).maxScale).toBe(1);
  });

  it('limits the growth of a title whose longest word would break', () => {
    expect(fitFeastTitle({ feastTitle: 'Константинопольского', shortTitle: null }, 286).maxScale).toBeCloseTo(
      1,
    );
  });
});
