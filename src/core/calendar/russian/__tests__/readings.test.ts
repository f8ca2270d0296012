import type { ServiceKind } from '../../../day/dayEntry';
import { computeDay } from '../../computeDay';

function listReferences(date: string, service: ServiceKind = 'liturgy'): string[] {
  return computeDay('ru', date)
    .readings.filter((reading) => reading.service === service)
    .map(({ ref }) => ref);
}

function listLabels(date: string): (string | null)[] {
  return [...new Set(computeDay('ru', date).readings.map(({ label }) => label))];
}

describe('ordinary readings', () => {
  it('jumps to Luke, but not in the Epistle, after the Sunday after an Exaltation that is a Sunday', () => {
    expect(listReferences('2026-10-05').slice(0, 2)).toEqual(['Флп. 1:1–7', 'Лк. 3:19–22']);
  });

  it('repeats the 11th week of Matthew until the Lukan jump', () => {
    expect(listReferences('2026-09-28').slice(0, 2)).toEqual(['Еф. 4:25–32', 'Мф. 23:13–22']);
  });

  it('repeats weeks 30, 31, 17 and 32 before a late Triodion', () => {
    const sundays = ['2024-01-28', '2024-02-04', '2024-02-11', '2024-02-18'];
    expect(sundays.map((date) => listReferences(date)[1])).toEqual([
      'Лк. 18:18–27',
      'Лк. 18:35–43',
      'Мф. 15:21–28',
      'Лк. 19:1–10',
    ]);
  });

  it('reads the same pericopes on every Sunday of the Forefathers', () => {
    expect(listReferences('2024-12-29')).toEqual(['Кол. 3:4–11', 'Лк. 14:16–24']);
  });

  it('gives the 28th Sunday of the Gospel cycle the Gospel that the Forefathers displace', () => {
    expect(listReferences('2024-12-15')[1]).toBe('Лк. 18:18–27');
  });

  it('omits the ordinary readings on a great feast', () => {
    expect(listReferences('2026-08-19')).toEqual(['2 Пет. 1:10–19', 'Мф. 17:1–9']);
  });

  it('moves the ordinary readings of a great feast to the day before', () => {
    expect(listLabels('2026-08-18')).toEqual(['Рядовое', 'За среду']);
  });

  it('moves them to Tuesday when the feast is a Monday', () => {
    expect(listLabels('2026-09-22').slice(0, 2)).toEqual(['За понедельник', 'Рядовое']);
  });
});

describe('proper readings', () => {
  it('reads the Sunday before Theophany on 1 January when the year has no such Sunday', () => {
    expect(listLabels('2025-01-14')).toContain('Недели пред Богоявлением');
  });

  it('marks the readings of an optional service', () => {
    expect(computeDay('ru', '2026-11-18').readings[0]).toMatchObject({
      service: 'matins',
      pericopeNumber: 36,
      note: 'Читается, если совершается эта служба.',
    });
  });

  it('lists once a pericope that two saints share', () => {
    expect(listReferences('2026-01-02').filter((ref) => ref === 'Евр. 4:14–5:6')).toHaveLength(1);
  });

  it('replaces the readings of a minor saint on a memorial Saturday', () => {
    expect(listLabels('2026-11-07')).toEqual(['Рядовое', 'За упокой']);
  });
});

describe('Matins Gospel', () => {
  it('is the resurrection Gospel on a Sunday with a vigil', () => {
    expect(listReferences('2026-07-12', 'matins')).toEqual(['Лк. 24:36–53']);
  });

  it('is that of one of the Twelve Feasts on a Sunday', () => {
    expect(listReferences('2026-02-15', 'matins')).toEqual(['Лк. 2:25–32']);
  });

  it('is that of the Annunciation on Great Tuesday', () => {
    expect(listReferences('2026-04-07', 'matins')).toEqual(['Лк. 1:39–49, 56']);
  });

  it('is read twelve times on Great Friday', () => {
    expect(listReferences('2026-04-10', 'matins')).toHaveLength(12);
  });
});

describe('days without a Liturgy', () => {
  it('reads Isaiah at the Sixth Hour, and Genesis and Proverbs at Vespers, in Lent', () => {
    expect(computeDay('ru', '2024-04-08').readings.map(({ service, ref }) => `${service} ${ref}`)).toEqual([
      'hours Ис. 14:24–32',
      'vespers Быт. 8:21–9:7',
      'vespers Притч. 11:19–12:6',
    ]);
  });

  it('reads only the Royal Hours on the Friday before an Eve that is a Saturday', () => {
    expect(computeDay('ru', '2025-01-17').readings.map(({ service }) => service)).toEqual(
      Array(12).fill('hours'),
    );
  });
});

describe('the Annunciation', () => {
  it.each([
    ['after the fourth Sunday of Lent', '2019-04-07', 'Евр. 6:13–20'],
    ['after Great Saturday', '2029-04-07', 'Рим. 6:3–11'],
    ['after Pascha', '2075-04-07', 'Деян. 1:1–8'],
    ['before the Sunday of the Cross', '2024-04-07', 'Евр. 2:11–18'],
    ['before Palm Sunday', '2058-04-07', 'Евр. 2:11–18'],
  ])('is read %s', (_, date, expectedFirstReference) => {
    expect(listReferences(date)[0]).toBe(expectedFirstReference);
  });
});

it('lists the Old Testament readings at Vespers of the Dormition', () => {
  expect(listReferences('2027-08-28', 'vespers')).toEqual([
    'Быт. 28:10–17',
    'Иез. 43:27–44:4',
    'Притч. 9:1–11',
  ]);
});
