import { createFakeServiceDependencies } from '../../../test/fakes/createFakeServiceDependencies';
import { createDayFixture } from '../../../test/fixtures/createDayFixture';
import { createServices } from '../createServices';
import { runBackgroundRefresh } from '../runBackgroundRefresh';

async function runRefresh({ isOffline }: { isOffline: boolean }) {
  const dependencies = createFakeServiceDependencies({
    days: [createDayFixture({ date: '2026-12-04', feastTitle: 'Опубликованный день' })],
    settings: { welcomeDone: true },
    currentTime: '2026-12-04T03:00',
  });
  dependencies.setOffline(isOffline);
  const widgetTitles: string[] = [];
  const isComplete = await runBackgroundRefresh(createServices(dependencies), {
    timelineDayCount: 14,
    showTimeline: ({ standard }) => void widgetTitles.push(standard[0].content.title),
  });
  return { isComplete, widgetTitles };
}

it('shows the day that it has downloaded on the widgets', async () => {
  expect(await runRefresh({ isOffline: false })).toEqual({
    isComplete: true,
    widgetTitles: ['Опубликованный день'],
  });
});

it('shows the computed day on the widgets when no server answers', async () => {
  expect(await runRefresh({ isOffline: true })).toEqual({
    isComplete: false,
    widgetTitles: ['Введение во храм Богородицы'],
  });
});
