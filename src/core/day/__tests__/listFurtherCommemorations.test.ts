import { createDaySaintFixture } from '../../../../test/fixtures/createDayFixture';
import { listFurtherCommemorations } from '../listFurtherCommemorations';

describe('listFurtherCommemorations', () => {
  it('omits each commemoration that the title names, also in other words', () => {
    const saints = ['Мучеников Ониси́фора и Порфирия', 'Прп. Матроны', 'Прп. Феоктисты'].map((name) =>
      createDaySaintFixture(name),
    );
    expect(
      listFurtherCommemorations({ feastTitle: 'Мчч. Онисифора и Порфирия. Прп. Матроны', saints }),
    ).toEqual(['Прп. Феоктисты']);
  });

  it('omits the commemoration of a Romanian title', () => {
    const saints = [createDaySaintFixture('Sf. Ier. Nicolae'), createDaySaintFixture('Sf. Mc. Filofteia')];
    expect(listFurtherCommemorations({ feastTitle: 'Sf. Ier. Nicolae', saints })).toEqual([
      'Sf. Mc. Filofteia',
    ]);
  });

  it('lists the served ones first, then by rank', () => {
    const saints = [
      createDaySaintFixture('Мч. Антония'),
      createDaySaintFixture('Свт. Тихона', { feastSign: 3 }),
      createDaySaintFixture('Прп. Матроны', { served: true }),
    ];
    expect(listFurtherCommemorations({ feastTitle: 'Пасха', saints })).toEqual([
      'Прп. Матроны',
      'Свт. Тихона',
      'Мч. Антония',
    ]);
  });

  it('removes years and nested remarks', () => {
    const saints = [createDaySaintFixture('Прпп. Евстолии (610) и Сосипатры (память (625))')];
    expect(listFurtherCommemorations({ feastTitle: 'Пасха', saints })).toEqual([
      'Прпп. Евстолии и Сосипатры',
    ]);
  });
});
