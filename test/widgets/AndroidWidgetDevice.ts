import type { FakeServiceDependencies } from '../fakes/createFakeServiceDependencies';
import { readViewTree } from './widgetDevice';
import type { DrawnWidget, WidgetDevice } from './widgetDevice';

const WIDGETS = {
  small: { widgetName: 'SmallDayWidget', widgetId: 1, width: 160, height: 180 },
  medium: { widgetName: 'MediumDayWidget', widgetId: 2, width: 338, height: 180 },
  bedside: { widgetName: 'BedsideWidget', widgetId: 3, width: 338, height: 310 },
};

/** A home screen with one widget of each kind, and the alarm manager. */
export class AndroidWidgetDevice implements WidgetDevice {
  widgets = Object.values(WIDGETS);
  alarmTimeMs: number | null = null;
  private readonly treesByWidgetId = new Map<number, unknown>();
  private runHeadlessTask?: (data: object) => Promise<void>;

  constructor(private readonly dependencies: FakeServiceDependencies) {
    const scheduleUpdate = (timeMs: number) => (this.alarmTimeMs = timeMs);
    jest.doMock('expo', () => ({ requireNativeModule: () => ({ scheduleUpdate }) }));

    const { AppRegistry, NativeModules } = require('react-native') as typeof import('react-native');
    NativeModules.AndroidWidget = {
      getWidgetInfo: (name: string) => this.widgets.filter(({ widgetName }) => widgetName === name),
      drawWidgetById: (tree: unknown, _name: string, widgetId: number) =>
        this.treesByWidgetId.set(widgetId, tree),
    };
    jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((_name, getTask) => {
      this.runHeadlessTask = getTask();
    });
    (
      require('../../widgets/android/androidWidgetHost') as typeof import('../../widgets/android/androidWidgetHost')
    ).defineWidgetTask(dependencies);
  }

  /** What `WidgetUpdateReceiver` causes on an alarm, a boot or a change of time. */
  async broadcastUpdate(): Promise<void> {
    for (const widget of this.widgets)
      await this.runHeadlessTask?.({ ...widget, widgetAction: 'WIDGET_UPDATE' });
  }

  async observeWidget(size: keyof typeof WIDGETS, localTime: string): Promise<DrawnWidget> {
    while (this.alarmTimeMs !== null && this.alarmTimeMs <= Date.parse(localTime)) {
      this.dependencies.setCurrentTime(new Date(this.alarmTimeMs).toISOString());
      this.alarmTimeMs = null;
      await this.broadcastUpdate();
    }
    return readViewTree(this.treesByWidgetId.get(WIDGETS[size].widgetId));
  }
}
