import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { AppState, Dimensions, Linking } from 'react-native';

import { createFakeAppDependencies } from '../../../../../test/fakes/createFakeAppDependencies';
import { createDayFixture } from '../../../../../test/fixtures/createDayFixture';
import { App } from '../../../../App';
import type { DayEntry, Section } from '../../../../core/day/dayEntry';
import type { DocumentViewProps } from '../../../../core/dependencies/documentView';
import { createLayoutFixture } from '../../../../core/document/__tests__/createLayoutFixture';
import type { DocumentMessage, HostMessage } from '../../../../core/document/protocol';
import * as heroCardModule from '../../../components/HeroCard';

/** Four sections of one paragraph, 1000 dp apart. */
const LAYOUT = {
  ...createLayoutFixture([33, 33, 33, 33]),
  sections: [0, 1, 2, 3].map((index) => ({ top: index * 1000, paragraphIndex: index })),
};

/** Renders the app on `day` with a document that has reported `LAYOUT`. */
async function openDay(day: DayEntry = createDayFixture()) {
  const hostMessages: HostMessage[] = [];
  const DocumentView = jest.fn(function RecordingDocumentView({ ref }: DocumentViewProps) {
    useImperativeHandle(ref, () => ({
      postMessage: (data) => hostMessages.push(JSON.parse(data) as HostMessage),
    }));
    return null;
  });
  const sendMessage = (message: DocumentMessage) =>
    act(() => DocumentView.mock.lastCall?.[0].onMessage(JSON.stringify(message)));

  const dependencies = {
    ...createFakeAppDependencies({ days: [day], settings: { welcomeDone: true } }),
    DocumentView,
  };
  await render(<App dependencies={dependencies} />);
  await screen.findByRole('heading', { name: day.feastTitle });
  await sendMessage({ type: 'ready' });
  const contentId = hostMessages.findLast((message) => message.type === 'content')?.contentId ?? 0;
  await sendMessage({ type: 'layout', contentId, layout: LAYOUT, pageHeight: 0 });
  return dependencies;
}

function scrollTo(y: number) {
  return fireEvent.scroll(screen.getByTestId('day-scroll-view'), {
    nativeEvent: { contentOffset: { y }, contentSize: { height: 5000 }, layoutMeasurement: { height: 700 } },
  });
}

beforeAll(() => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
});

afterEach(() => {
  jest.clearAllMocks();
});

describe('DayScreen', () => {
  it('re-renders neither the body nor the essentials while scrolling through every section', async () => {
    const HeroCard = jest.spyOn(heroCardModule, 'HeroCard');
    const { DocumentView } = await openDay();
    const countRenders = () => [HeroCard.mock.calls.length, DocumentView.mock.calls.length];
    const expectedCounts = countRenders();

    for (const offset of [300, 1300, 2300, 3300]) await scrollTo(offset);

    expect(screen.getByRole('tab', { name: 'Литургия' })).toBeSelected();
    expect(expectedCounts).not.toContain(0);
    expect(countRenders()).toEqual(expectedCounts);
  });

  it('has a chip for each occurrence of a service, and highlights those that share the current section', async () => {
    const html = '<p>Текст.</p>';
    const sections: Section[] = [
      { kinds: ['vespers'], servedOn: 'eve', html },
      { kinds: ['vespers', 'liturgy'], servedOn: 'day', html },
    ];
    await openDay(createDayFixture({ sections }));

    await userEvent.press(screen.getByRole('tab', { name: 'Литургия' }));

    const [eveChip, dayChip] = screen.getAllByRole('tab', { name: 'Вечерня' });
    expect(eveChip).not.toBeSelected();
    expect(dayChip).toBeSelected();
  });

  it('saves the position at once when the app goes to the background', async () => {
    const addEventListener = jest.spyOn(AppState, 'addEventListener');
    const { fileStore } = await openDay();
    await scrollTo(1300);

    await act(() => {
      for (const [, listener] of addEventListener.mock.calls) listener('background');
    });

    expect(fileStore.files.get('readingPositions.json')).toContain('"section":"matins"');
  });

  it('releases the wake lock when another tab is opened', async () => {
    const { acquireWakeLock } = await openDay();
    const releaseWakeLock: unknown = jest.mocked(acquireWakeLock).mock.results[0]?.value;
    expect(releaseWakeLock).not.toHaveBeenCalled();

    await userEvent.press(screen.getByRole('tab', { name: 'Инструменты' }));

    await waitFor(() => expect(releaseWakeLock).toHaveBeenCalledTimes(1));
  });

  it('shows a skeleton under the computed essentials while a slow server loads the day', async () => {
    const dependencies = createFakeAppDependencies({
      days: [createDayFixture()],
      settings: { welcomeDone: true, server: 'europe' },
    });
    const resumeRequests = dependencies.servers.europe.suspendRequests(/days/);
    await render(<App dependencies={dependencies} />);

    expect(await screen.findByLabelText('Загрузка')).toBeOnTheScreen();
    expect(screen.getByText('Неделя 25-я по Пятидесятнице')).toBeOnTheScreen();

    resumeRequests();
    await waitFor(() => expect(screen.queryByLabelText('Загрузка')).not.toBeOnTheScreen());
  });

  it('labels a generated text', async () => {
    await openDay(createDayFixture({ sourceType: 'generated', sourceUrl: null }));

    expect(screen.getByText('Составлено программой, не официальный текст')).toBeOnTheScreen();
  });

  it('opens the official source', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await openDay();

    await userEvent.press(screen.getByRole('link', { name: 'Официальный источник' }));

    expect(openUrl).toHaveBeenCalledWith('https://source.example/2026-11-22');
  });
});
