import { createDayFixture } from '../../../test/fixtures/createDayFixture';
import { setUpTemporaryOutput } from '../../../test/server/temporaryOutput';
import { publishGeneratedDays } from '../publishGeneratedDays';
import { runPublisher } from '../publishRun';

const RANGE = { firstDate: '2026-12-30', lastDate: '2027-01-01' };
const output = setUpTemporaryOutput('ro');

function publishDays(generateDay: Parameters<typeof publishGeneratedDays>[2]): Promise<void> {
  return runPublisher(output, (run) => publishGeneratedDays(run, RANGE, generateDay));
}

it('publishes the dates that have a service plan', async () => {
  await publishDays((edition, date) => (date < '2027' ? createDayFixture({ edition, date }) : null));
  expect(output.readManifest()).toMatchObject({
    edition: 'ro',
    firstDate: '2026-12-30',
    lastDate: '2026-12-31',
  });
});

it('fails only the date on which the generator throws', async () => {
  const result = publishDays((edition, date) => {
    if (date === '2026-12-31') throw new Error('no tone');
    return createDayFixture({ edition, date });
  });
  await expect(result).rejects.toThrow('1 of the dates failed');
  expect(output.listDates()).toEqual(['2026-12-30', '2027-01-01']);
});
