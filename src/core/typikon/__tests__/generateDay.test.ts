import type { IsoDate } from '../../date/isoDate';
import type { Section } from '../../day/dayEntry';
import { applyOrder } from '../../day/orders';
import { generateDay } from '../generateDay';
import { stripMarkup } from './typikonFixtures';

function listSections(date: IsoDate): Section[] {
  const day = generateDay('ru', date);
  return day ? applyOrder(day, null).sections : [];
}

function generateText(date: IsoDate): string {
  return stripMarkup(listSections(date));
}

describe('the services around the Nativity', () => {
  it.each([
    ['a weekday eve', '2027-01-06', 'vespers matins hours+typika vespers+liturgy'],
    ['the Friday before a weekend eve', '2024-01-05', 'vespers matins hours+typika liturgy'],
    ['a Saturday eve', '2024-01-06', 'vespers matins hours liturgy vespers'],
    ['the feast', '2027-01-07', 'vespers compline matins hours liturgy'],
  ])('are in order on %s', (_name, date, expected) => {
    expect(
      listSections(date)
        .map(({ kinds }) => kinds.join('+'))
        .join(' '),
    ).toBe(expected);
  });

  it('state why the Friday of the Royal Hours has no Liturgy', () => {
    expect(generateText('2024-01-05')).toContain(
      'Литургии в этот день не положено: навечерие праздника приходится на субботу',
    );
  });

  it('link the feast to the eve on which its Vespers is served', () => {
    expect(listSections('2027-01-07')[0]?.html).toContain('<a data-date="2027-01-06">24 декабря</a>');
  });

  it('replace the Trisagion on the feast', () => {
    expect(generateText('2027-01-07')).toContain('Вместо Трисвятого – «Елицы во Христа крестистеся...»');
  });

  it('have the great prokeimenon on the evening of the feast', () => {
    expect(generateText('2027-01-08')).toContain('Прокимен великий, глас 7-й: «Кто Бог велий...»');
  });
});

describe('the kathisma at Vespers', () => {
  it.each([
    ['an ordinary autumn day', '2025-10-21', 'На вечерне кафизма 18-я.'],
    ['a polyeleos, whose Matins left out a kathisma', '2025-10-24', 'На вечерне кафизма 15-я.'],
    ['a vigil', '2025-10-15', 'На вечерне кафизмы нет.'],
  ])('follows from %s the day before', (_name, date, expected) => {
    expect(generateText(date)).toContain(expected);
  });
});

it('sings "Alleluia" instead of "God is the Lord" on the memorial Saturday', () => {
  expect(generateText('2025-11-01')).toContain('На утрене вместо «Бог Господь» – «Аллилуия»');
});

it('gives each order its own sign', () => {
  expect(generateDay('ru', '2025-12-25')?.orders).toMatchObject({ A: { feastSign: 1 }, B: { feastSign: 3 } });
});

it('returns null on Pascha', () => {
  expect(generateDay('ru', '2027-05-02')).toBeNull();
});

it.each(['0001-01-01', '9999-12-31'])('generates the limit date %s', (date) => {
  expect(generateDay('ru', date)?.date).toBe(date);
});

it('rejects a date that does not exist', () => {
  expect(() => generateDay('ru', '2027-02-30')).toThrow('received "2027-02-30"');
});

it('does not mark as served a saint whom the instructions omit', () => {
  const saint = generateDay('ro', '2026-12-26')?.saints.find(({ id }) => id === '12-26-nicodim-cel-sfintit');
  expect(saint?.served).toBe(false);
});

it('sings St Stephen on the Romanian Sunday after the Nativity', () => {
  expect(generateDay('ro', '2026-12-27')?.sections[0]?.html).toContain('4 ale Sfântului Ștefan');
});
