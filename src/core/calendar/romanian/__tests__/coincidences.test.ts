import { listDates } from '../../../date/isoDate';
import { listLiturgyReferences } from '../../__tests__/yearInvariants';
import { computeDay, computeDayFacts } from '../../computeDay';

it('moves the Liturgy of the Great Canon to Tuesday when the Annunciation is on Wednesday', () => {
  expect(['2026-03-24', '2026-03-26'].map((date) => computeDay('ro', date).liturgyType)).toEqual([
    'presanctified',
    'none',
  ]);
});

it('reads only the Gospel of the Annunciation on the fourth Saturday of Lent', () => {
  expect(listLiturgyReferences(computeDay('ro', '2028-03-25'), 'gospel')).toEqual(['Luca 1, 24-38']);
});

it('moves the Third Finding of the Head from the Monday of the Holy Spirit to Tuesday', () => {
  expect(computeDayFacts('ro', '2037-05-26').servedIds).toContain('05-25-third-finding-of-forerunner');
});

it('does not move a Romanian saint from the day of the Great Canon by analogy', () => {
  expect(computeDayFacts('ro', '2030-04-11').servedIds).toEqual(['04-11-calinic']);
});

it.each([
  [2027, ['2027-06-28']],
  [2040, []],
])("has in %i an Apostles' Fast on %j", (year, expectedDates) => {
  const fastDates = listDates(`${year}-06-01`, `${year}-07-15`).filter((date) => {
    const { fast, fastNote } = computeDay('ro', date);
    return fast !== 'none' && fastNote?.includes('Petru și Pavel');
  });
  expect(fastDates).toEqual(expectedDates);
});
