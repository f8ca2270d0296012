import type { DaySaint } from '../dayEntry';
import { listFurtherCommemorations } from '../listFurtherCommemorations';

function createSaint(name: string, overrides: Partial<DaySaint> = {}): DaySaint {
  return { id: name, name, served: false, personIds: [], feastSign: 0, printedSign: null, ...overrides };
}

describe('listFurtherCommemorations', () => {
  it('omits each commemoration that the title names, also in other words', () => {
    const saints = ['Мучеников Ониси́фора и Порфирия', 'Прп. Матроны', 'Прп. Феоктисты'].map((name) =>
      createSaint(name),
    );
    expect(
      listFurtherCommemorations({ feastTitle: 'Мчч. Онисифора и Порфирия. Прп. Матроны', saints }),
    ).toEqual(['Прп. Феоктисты']);
  });

  it('omits the commemoration of a Romanian title', () => {
    const saints = [createSaint('Sf. Ier. Nicolae'), createSaint('Sf. Mc. Filofteia')];
    expect(listFurtherCommemorations({ feastTitle: 'Sf. Ier. Nicolae', saints })).toEqual([
      'Sf. Mc. Filofteia',
    ]);
  });

  it('lists the served ones first, then by rank', () => {
    const saints = [
      createSaint('Мч. Антония'),
      createSaint('Свт. Тихона', { feastSign: 3 }),
      createSaint('Прп. Матроны', { served: true }),
    ];
    expect(listFurtherCommemorations({ feastTitle: 'Пасха', saints })).toEqual([
      'Прп. Матроны',
      'Свт. Тихона',
      'Мч. Антония',
    ]);
  });

  it('removes years and nested remarks', () => {
    const saints = [createSaint('Прпп. Евстолии (610) и Сосипатры (память (625))')];
    expect(listFurtherCommemorations({ feastTitle: 'Пасха', saints })).toEqual([
      'Прпп. Евстолии и Сосипатры',
    ]);
  });
});
