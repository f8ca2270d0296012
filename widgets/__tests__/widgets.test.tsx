import { Platform } from 'react-native';

import { createServices } from '../../src/domain/createServices';
import { refreshWidgets } from '../../src/domain/widgetRefresh';
import { createFakeServiceDependencies } from '../../test/fakes/createFakeServiceDependencies';
import type { FakeServiceDependencies } from '../../test/fakes/createFakeServiceDependencies';
import { setUpTimeZone } from '../../test/setUpTimeZone';
import { AndroidWidgetDevice } from '../../test/widgets/AndroidWidgetDevice';
import { IosWidgetDevice } from '../../test/widgets/IosWidgetDevice';
import type { WidgetDevice } from '../../test/widgets/widgetDevice';

const BLUE_SWATCH = '#3F8FDB';
const NIGHT_RED = '#E5372F';

let dependencies: FakeServiceDependencies;

/** Does what the app does for its widgets at launch. */
async function openApp(localTime: string): Promise<void> {
  const { loadWidgetHost } =
    require('../../src/platform/loadWidgetHost') as typeof import('../../src/platform/loadWidgetHost');
  dependencies.setCurrentTime(localTime);
  const services = createServices(dependencies);
  await refreshWidgets(services, loadWidgetHost(), await services.settings.load());
}

// Clocks in this zone go back on 2026-10-25.
setUpTimeZone('Europe/Bucharest');

beforeEach(() => {
  jest.resetModules();
  dependencies = createFakeServiceDependencies({ settings: { welcomeDone: true } });
});

describe('home-screen widgets', () => {
  let device: WidgetDevice;

  beforeEach(async () => {
    device = Platform.OS === 'ios' ? new IosWidgetDevice() : new AndroidWidgetDevice(dependencies);
    await openApp('2026-10-24T12:00');
  });

  it.each(['small', 'medium'] as const)(
    "acceptance check 12: at 19:00 the %s widget shows tomorrow's feast and colour",
    async (size) => {
      const { texts, json } = await device.observeWidget(size, '2026-10-25T19:00');
      expect(texts[0]).toMatch(/^ЗАВТРА/);
      expect(texts).toEqual(expect.arrayContaining(['Иверской иконы Божией Матери', 'Голубой']));
      expect(json).toContain(BLUE_SWATCH);
    },
  );

  it.each([
    ['2026-10-24T17:59', 'СЕГОДНЯ · 24 ОКТЯБРЯ / 11 ОКТЯБРЯ', '2026-10-24'],
    ['2026-10-24T18:00', 'ЗАВТРА · 25 ОКТЯБРЯ / 12 ОКТЯБРЯ', '2026-10-25'],
    ['2026-10-25T00:01', 'СЕГОДНЯ · 25 ОКТЯБРЯ / 12 ОКТЯБРЯ', '2026-10-25'],
    ['2026-10-25T17:59', 'СЕГОДНЯ · 25 ОКТЯБРЯ / 12 ОКТЯБРЯ', '2026-10-25'],
    ['2026-10-25T18:00', 'ЗАВТРА · 26 ОКТЯБРЯ / 13 ОКТЯБРЯ', '2026-10-26'],
  ])(
    'with the app closed, at %s shows "%s" and opens %s',
    async (localTime, expectedHeader, expectedDate) => {
      const { texts, url } = await device.observeWidget('medium', localTime);
      expect([texts[0], url]).toEqual([expectedHeader, `canonarch://day/${expectedDate}`]);
    },
  );

  it.each([
    ['2026-10-24T21:59', false],
    ['2026-10-24T22:00', true],
    ['2026-10-25T05:59', true],
    ['2026-10-25T06:00', false],
  ])('at %s the bedside widget is red: %s', async (localTime, isRed) => {
    const { json } = await device.observeWidget('bedside', localTime);
    expect(json.includes(NIGHT_RED)).toBe(isRed);
  });

  it('shows the fast and the readings on the medium widget', async () => {
    await openApp('2026-12-04T09:00');
    const { texts } = await device.observeWidget('medium', '2026-12-04T09:00');
    expect(texts.slice(-2)).toEqual(['Пост, рыба', 'Евр. 9:1–7 · Лк. 10:38–42; 11:27–28']);
  });

  it('shows the fast and the readings on the small widget', async () => {
    await openApp('2026-12-04T09:00');
    const { texts } = await device.observeWidget('small', '2026-12-04T09:00');
    expect(texts.slice(-3)).toEqual(['Пост, рыба', 'Евр. 9:1–7', 'Лк. 10:38–42; 11:27–28']);
  });
});

if (Platform.OS === 'ios') {
  describe('iOS widgets', () => {
    let device: IosWidgetDevice;

    beforeEach(async () => {
      device = new IosWidgetDevice();
      await openApp('2026-12-03T12:00');
    });

    it.each([
      ['accessoryRectangular', ['Завтра', 'Введение во храм Богородицы']],
      ['accessoryInline', ['Завтра: Введение во храм Богородицы']],
    ] as const)('shows the feast of the day on the lock screen as %s', (family, expectedTexts) => {
      expect(device.renderWidget('DayFeastWidget', family, '2026-12-03T19:00').texts).toEqual(expectedTexts);
    });

    it("shows a great feast's sign on the lock screen", () => {
      const { json } = device.renderWidget('DayFeastWidget', 'accessoryRectangular', '2026-12-03T19:00');
      expect(json).toContain('"plus.circle"');
    });

    it.each([
      ['DayWidget', 'systemSmall'],
      ['DayFeastWidget', 'accessoryRectangular'],
    ] as const)('draws the placeholder of %s', (name, family) => {
      expect(device.renderPlaceholder(name, family).texts).not.toEqual([]);
    });

    it('shows the feasts of the week on the lock screen', () => {
      const { texts } = device.renderWidget('WeekFeastsWidget', 'accessoryRectangular', '2026-12-03T19:00');
      expect(texts.slice(0, 3)).toEqual([
        'Праздники недели',
        'Пт · Введение во храм Богородицы',
        'Вс · Блгв. кн. Александра Невского',
      ]);
    });

    it.each([
      ['DayWidget', 'systemSmall'],
      ['DayWidget', 'systemMedium'],
      ['BedsideWidget', 'systemLarge'],
      ['DayFeastWidget', 'accessoryRectangular'],
      ['WeekFeastsWidget', 'accessoryRectangular'],
    ] as const)('after the timeline has ended, %s as %s only asks to open the app', (name, family) => {
      const { texts } = device.renderWidget(name, family, '2026-12-17T00:00');
      expect(texts).toEqual([expect.stringMatching(/^канонарх$/i), 'Откройте приложение, чтобы обновить']);
    });

    it('draws no card on a tinted home screen', () => {
      expect(
        device.renderWidget('DayWidget', 'systemMedium', '2026-12-03T19:00', 'accented').json,
      ).not.toContain('RectangleView');
    });
  });
} else {
  describe('Android widgets', () => {
    let device: AndroidWidgetDevice;

    beforeEach(async () => {
      device = new AndroidWidgetDevice(dependencies);
      await openApp('2026-12-03T12:00');
    });

    it('stays current when the app has been closed for three weeks', async () => {
      expect((await device.observeWidget('small', '2026-12-24T12:00')).url).toBe(
        'canonarch://day/2026-12-24',
      );
    });

    it('follows a clock that is set back', async () => {
      dependencies.setCurrentTime('2026-11-20T12:00');
      await device.broadcastUpdate();
      expect((await device.observeWidget('small', '2026-11-20T18:00')).url).toBe(
        'canonarch://day/2026-11-21',
      );
    });

    it('sets no alarm when the home screen has no widget', async () => {
      device.widgets = [];
      device.alarmTimeMs = null;
      await openApp('2026-12-03T13:00');
      expect(device.alarmTimeMs).toBeNull();
    });
  });
}
