import { computeDay, computeDayFacts, describeDay } from '../../computeDay';

describe('titles', () => {
  it.each([
    ['2026-11-18', 'Седмица 25-я по Пятидесятнице'],
    ['2026-09-20', 'Неделя 16-я по Пятидесятнице, пред Воздвижением'],
    ['2026-02-17', 'Седмица сырная (масленица)'],
    ['2026-03-11', 'Седмица 3-я Великого поста'],
    ['2026-04-28', 'Седмица 3-я по Пасхе'],
  ])('names the week of %s', (date, expectedTitle) => {
    expect(computeDay('ru', date).weekTitle).toBe(expectedTitle);
  });

  it('does not repeat the name of a Sunday in the week title', () => {
    expect(computeDay('ru', '2026-05-03')).toMatchObject({
      weekTitle: 'Неделя 4-я по Пасхе',
      feastTitle: 'Неделя о расслабленном',
    });
  });
});

describe('serviceRank', () => {
  it.each([
    ['2026-11-13', 'Без знака'],
    ['2026-11-15', 'Воскресная служба'],
    ['2026-03-11', 'Великопостная служба'],
    ['2026-11-27', 'Полиелей'],
    ['2026-12-19', 'Бдение'],
    ['2026-10-14', 'Великий праздник'],
    ['2026-12-04', 'Двунадесятый праздник'],
    ['2026-04-12', 'Праздников праздник'],
  ])('of %s is «%s»', (date, expectedRank) => {
    expect(computeDay('ru', date).serviceRank).toBe(expectedRank);
  });
});

describe('tone', () => {
  it.each([
    ['a Saturday, which ends the week', '2026-11-21', 7],
    ['the following Sunday', '2026-11-22', 8],
    ['Holy Week', '2026-04-08', null],
    ['Bright Saturday', '2026-04-18', 8],
  ])('of %s', (_, date, expectedTone) => {
    expect(computeDay('ru', date).tone).toBe(expectedTone);
  });
});

describe('liturgyType', () => {
  it.each([
    ['Cheesefare Wednesday', '2026-02-18', 'none'],
    ['a Lenten Monday', '2024-04-08', 'none'],
    ['a Lenten Monday with a polyeleos', '2026-03-09', 'presanctified'],
    ['the Thursday of the Great Canon', '2026-03-26', 'presanctified'],
    ['the Annunciation on a Lenten weekday', '2025-04-07', 'chrysostom'],
    ['the Eve of the Nativity on a weekday', '2026-01-06', 'basil'],
    ['the Nativity on a Sunday', '2024-01-07', 'basil'],
  ])('of %s', (_, date, expectedType) => {
    expect(computeDay('ru', date).liturgyType).toBe(expectedType);
  });
});

describe('fast', () => {
  it.each([
    ['an ordinary Friday', '2026-11-13', 'fast'],
    ['a Friday of a fast-free week', '2026-02-06', 'none'],
    ['Cheesefare Wednesday', '2026-02-18', 'dairy'],
    ['the Annunciation in Lent', '2025-04-07', 'fish'],
    ['the Annunciation in Holy Week', '2026-04-07', 'fast'],
    ['the Dormition on a Friday', '2026-08-28', 'fish'],
    ['Theophany on a Friday', '2024-01-19', 'none'],
    ['the Exaltation on a Sunday', '2026-09-27', 'fast'],
    ['a Sunday of the forefeast of the Nativity', '2026-01-04', 'fast'],
  ])('of %s', (_, date, expectedFast) => {
    expect(computeDay('ru', date).fast).toBe(expectedFast);
  });

  it('says that dry food is the monastic rule', () => {
    expect(computeDay('ru', '2026-03-11').fastNote).toBe(
      'Великий пост. По монастырскому уставу — сухоядение.',
    );
  });

  it("has the Apostles' Fast of 2024 from 1 to 11 July", () => {
    const dates = ['2024-06-30', '2024-07-01', '2024-07-11', '2024-07-12'];
    expect(dates.filter((date) => computeDay('ru', date).fastNote?.includes('Петров пост'))).toEqual([
      '2024-07-01',
      '2024-07-11',
    ]);
  });
});

describe('colour', () => {
  it.each([
    ['a martyr on a weekday', '2026-11-18', 'red'],
    ['a minor martyr on a Sunday', '2026-11-15', 'gold'],
    ['a martyr on a Sunday in the afterfeast of the Dormition', '2026-08-30', 'blue'],
    ['an icon of the Theotokos with a polyeleos on a Sunday', '2027-07-25', 'blue'],
    ['martyrs with a polyeleos on the Sunday of the Forefathers', '2027-12-26', 'gold'],
    ['a monastic saint', '2026-10-08', 'green'],
    ['the Circumcision', '2026-01-14', 'white'],
    ['the Beheading of the Forerunner', '2026-09-11', 'red'],
    ['a Lenten weekday', '2026-03-11', 'black'],
    ['a Lenten Sunday', '2026-03-15', 'violet'],
    ['the Annunciation in Lent', '2025-04-07', 'blue'],
    ['Pentecost', '2026-05-31', 'green'],
  ])('of %s', (_, date, expectedColour) => {
    expect(computeDay('ru', date).colour).toBe(expectedColour);
  });

  it('notes the change of vestments on Great Saturday', () => {
    expect(computeDay('ru', '2026-04-11').colourNote).toContain('меняют на белые');
  });
});

describe('describeDay', () => {
  it('describes another order of the day from its served ids', () => {
    const facts = { ...computeDayFacts('ru', '2026-11-18'), servedIds: ['11-05-tikhon-moskovskiy'] };
    expect(describeDay(facts)).toMatchObject({ serviceRank: 'Полиелей', feastSign: 3, colour: 'gold' });
  });
});
