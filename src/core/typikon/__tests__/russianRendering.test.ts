import { SATURDAY, SUNDAY, WEDNESDAY } from '../../date/dayNumber';
import { FEAST_SIGN } from '../../day/dayEntry';
import { renderServicePlan } from '../render/renderServicePlan';
import { createPlan, createSaint, renderText } from './typikonFixtures';

const KNOWN_SAINT = {
  saint: {
    lordIHaveCried: { tones: [8], glory: { tone: 6, incipit: 'Начальные слова' } },
    troparion: { tone: 4 },
  },
};

describe('Vespers', () => {
  it('states the stichera in the customary formula', () => {
    expect(renderText({ weekday: SUNDAY, menaion: KNOWN_SAINT })).toContain(
      'На «Господи, воззвах» стихиры на 10: воскресные, глас 3-й – 7, и мученика, глас 8-й – 3. ' +
        '«Слава» – мученика, глас 6-й: «Начальные слова...», «И ныне» – догматик, глас 3-й: «Како не дивимся...».',
    );
  });

  it('points to the Menaion for an unknown tone', () => {
    expect(renderText()).toContain('и мученика (глас см. в Минее) – 3');
  });

  it('does not assert a doxastikon that may not exist', () => {
    expect(renderText()).toContain('«Слава» – мученика (если есть в Минее)');
  });

  it('joins "Glory" and "Both now" when the saint has no doxastikon', () => {
    const menaion = { saint: { lordIHaveCried: { glory: null } } };
    expect(renderText({ weekday: SATURDAY, menaion })).toContain('«Слава, и ныне» – догматик, глас 3-й');
  });

  it('takes the dogmatikon in the tone of the doxastikon on a festive weekday', () => {
    const commemorations = [createSaint({ feastSign: FEAST_SIGN.polyeleos })];
    expect(renderText({ commemorations, menaion: KNOWN_SAINT })).toContain(
      'догматик, глас 6-й: «Кто Тебе не ублажит...»',
    );
  });

  it('closes with a stavrotheotokion in the tone of the troparion on Wednesday', () => {
    expect(renderText({ weekday: WEDNESDAY, menaion: KNOWN_SAINT })).toContain(
      'Крестобогородичен от меньших, глас 4-й: «Дево Пренепорочная...»',
    );
  });
});

describe('Matins', () => {
  it.each([
    [{ month: 9, day: 22 }, 'Кафизмы 7-я, 8-я и 9-я.'],
    [{ month: 12, day: 19 }, 'Кафизмы 7-я, 8-я и 9-я.'],
    [{ month: 7, day: 9 }, 'Кафизмы 7-я и 8-я.'],
  ])('reads the kathismata of the season on %j', (menaionDate, expected) => {
    expect(renderText({ menaionDate })).toContain(expected);
  });

  it.each([
    [{ month: 8, day: 25 }, 'Крест начертав'],
    [{ month: 11, day: 19 }, 'Отверзу уста моя'],
    [{ month: 11, day: 26 }, 'Христос раждается'],
    [{ month: 1, day: 15 }, 'Сушу глубородительную'],
  ])('sings the katavasia of the season on Sunday %j', (menaionDate, expected) => {
    expect(renderText({ weekday: SUNDAY, menaionDate })).toContain(`Катавасия «${expected}...».`);
  });

  it('names the resurrection Gospel', () => {
    expect(renderText({ weekday: SUNDAY })).toContain('Евангелие воскресное 6-е.');
  });

  it('ends a Sunday of an even tone with "Having risen from the tomb"', () => {
    expect(renderText({ weekday: SUNDAY, tone: 2 })).toContain('тропарь воскресный: «Воскрес из гроба...»');
  });
});

it('takes the prokeimenon of tone 6 on the Sunday before the Exaltation', () => {
  expect(renderText({ weekday: SUNDAY, specialDays: ['sundayBeforeExaltation'] })).toContain(
    'Прокимен дня, глас 6-й: «Спаси, Господи, люди Твоя...»',
  );
});

describe('dedications', () => {
  const listBranchOpenings = (text: string) => text.match(/^В храме [^–]*–(?= тропарь)/gm);

  it('merges churches that sing the same hymns', () => {
    expect(listBranchOpenings(renderText())).toEqual([
      'В храме Господском и Богородицы –',
      'В храме святого –',
    ]);
  });

  it('closes the Sunday kontakia with that of the resurrection in a church of the Lord', () => {
    expect(renderText({ weekday: SUNDAY, menaion: { saint: { kontakion: {} } } })).toContain(
      '\nВ храме Господском – тропарь воскресный, тропарь мученика. «Слава» – кондак мученика, «И ныне» – кондак воскресный.\n',
    );
  });

  it('has no branches on a great feast', () => {
    expect(
      listBranchOpenings(renderText({ festalPeriod: { feast: 'dormition', phase: 'feast' } })),
    ).toBeNull();
  });
});

describe('names', () => {
  it('agrees with the gender and number of the saints', () => {
    expect(renderText({ commemorations: [createSaint({ gender: 'female', isPlural: true })] })).toContain(
      'тропарь мучениц',
    );
  });

  it('tells two saints of one class apart', () => {
    expect(renderText({ commemorations: [createSaint(), createSaint({ id: 'second' })] })).toContain(
      'первого мученика на 4 и второго мученика на 4',
    );
  });

  it('escapes markup in a title', () => {
    const plan = createPlan({ commemorations: [createSaint({ title: '<b>Имя' })] });
    expect(renderServicePlan(plan, 'ru').preambleHtml).toContain('&lt;b&gt;Имя');
  });
});

it('cites the chapter of the case in the first footnote', () => {
  const plan = createPlan({
    weekday: SUNDAY,
    commemorations: [createSaint({ feastSign: FEAST_SIGN.polyeleos })],
  });
  expect(renderServicePlan(plan, 'ru').footnotes[0]).toEqual({
    id: '1',
    html: '<p>Типикон, гл. 4 (святой с полиелеем в воскресенье).</p>',
  });
});

it('says that the text is generated and unofficial', () => {
  expect(renderServicePlan(createPlan(), 'ru').preambleHtml).toContain(
    'составлено программой по Типикону и не является официальными',
  );
});
