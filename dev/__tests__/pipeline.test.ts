import { createDayServer } from '../../server/http/createDayServer';
import { publishEdition } from '../../server/publisher/publishEdition';
import { dayEntrySchema } from '../../src/core/day/dayEntry';
import type { DayEntry } from '../../src/core/day/dayEntry';
import { applyOrder } from '../../src/core/day/orders';
import { setUpFakeDate } from '../../test/server/setUpFakeDate';
import { setUpTemporaryOutput } from '../../test/server/temporaryOutput';
import { createFakeOfficialApi } from '../officialApi/createFakeOfficialApi';

// The reference data has no day of 2030, so every reply is a sample.
setUpFakeDate(new Date(2030, 10, 13, 12));
const output = setUpTemporaryOutput();

/** Publishes the range from the fake official API, and returns the days that the server then serves. */
async function runPipeline(firstDate: string, lastDate = firstDate): Promise<DayEntry[]> {
  const officialApi = createFakeOfficialApi();
  const dayServer = await createDayServer(output.outputDirectory);
  try {
    const sourceUrl = await officialApi.listen({ host: '127.0.0.1', port: 0 });
    const serverUrl = await dayServer.listen({ host: '127.0.0.1', port: 0 });
    await publishEdition({ ...output, sourceUrl, requestIntervalMs: 0, range: { firstDate, lastDate } });

    const days: DayEntry[] = [];
    for (const date of output.listDates()) {
      const response = await fetch(`${serverUrl}/v1/ru/days/${date}`);
      days.push(dayEntrySchema.parse(await response.json()));
    }
    return days;
  } finally {
    await Promise.all([officialApi.close(), dayServer.close()]);
  }
}

it('serves a sample with its four services', async () => {
  const days = await runPipeline('2030-11-13');
  const sections = days.flatMap((day) => applyOrder(day, null).sections);
  expect(sections.flatMap((section) => section.kinds)).toEqual(['vespers', 'matins', 'hours', 'liturgy']);
});

it('serves the Typika and the vesperal Liturgy of a Royal Hours sample', async () => {
  const [day] = await runPipeline('2030-01-18');
  expect(day?.sections.slice(-2).map(({ kinds }) => kinds)).toEqual([['typika'], ['vespers', 'liturgy']]);
});

it('publishes up to 48 days ahead', async () => {
  const days = await runPipeline('2030-12-30', '2031-01-02');
  expect(days.map((day) => day.date)).toEqual(['2030-12-30', '2030-12-31']);
});

it('marks every day of a year as a sample', async () => {
  const days = await runPipeline('2030-01-01', '2030-12-31');
  expect(days.filter((day) => day.preambleHtml?.includes('Образец для разработки'))).toHaveLength(365);
});

it('links a sample to the day a week earlier', async () => {
  const [day] = await runPipeline('2030-11-23');
  expect(day?.preambleHtml).toContain('<a data-date="2030-11-16">3 ноября</a>');
});

it.each([
  ['orders', (day: DayEntry) => day.hasOrders],
  ['footnotes', (day: DayEntry) => day.footnotes.length > 0],
])('gives some samples of a month %s', async (_description, hasFeature) => {
  const days = await runPipeline('2030-10-01', '2030-10-31');
  expect(days.some(hasFeature)).toBe(true);
});
