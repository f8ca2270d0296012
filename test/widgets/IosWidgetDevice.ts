import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';
import type { Context } from 'node:vm';

import type { WidgetFamily } from 'expo-widgets';

import type { IosWidgetName } from '../../widgets/widgetNames';
import { readViewTree } from './widgetDevice';
import type { DrawnWidget, WidgetDevice } from './widgetDevice';

interface StoredEntry {
  timestamp: number;
  props: object;
}

interface StoredWidget {
  layout: string;
  initialProps: object | undefined;
  entries: StoredEntry[];
}

const PROJECT_ROOT = path.join(__dirname, '../..');
const FAMILIES = { small: 'systemSmall', medium: 'systemMedium', bedside: 'systemLarge' } as const;

let runtime: Context | undefined;

/** Builds the JavaScript runtime of the widget extension with the script that Xcode runs. */
function buildRuntime(): Context {
  const bundlePath = path.join(PROJECT_ROOT, 'build/ExpoWidgets.bundle');
  execFileSync(
    process.execPath,
    ['node_modules/expo-widgets/scripts/build-bundle.mjs', PROJECT_ROOT, 'ios', bundlePath],
    {
      cwd: PROJECT_ROOT,
      stdio: 'pipe',
      env: {
        ...process.env,
        NODE_ENV: 'production',
        APP_VARIANT: 'development',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
  const context = createContext();
  runInContext(readFileSync(bundlePath, 'utf8'), context);
  return context;
}

function renderLayout(layout: string, props: object | undefined, environment: object): DrawnWidget {
  runtime ??= buildRuntime();
  const script = `__expoWidgetLayout = ${layout}; __expoWidgetRender(...${JSON.stringify([props, environment])})`;
  return readViewTree(runInContext(script, runtime));
}

/** The App Group's storage, and WidgetKit's choice of the entry to show. */
export class IosWidgetDevice implements WidgetDevice {
  private readonly storage = new Map<string, StoredWidget>();

  constructor() {
    const Widget = jest.fn((name: string, layout: string, initialProps?: object) => ({
      updateTimeline: (entries: StoredEntry[]) => this.storage.set(name, { layout, initialProps, entries }),
    }));
    jest.doMock('expo', () => ({ requireNativeModule: () => ({ Widget }) }));
  }

  observeWidget(size: keyof typeof FAMILIES, localTime: string): Promise<DrawnWidget> {
    return Promise.resolve(
      this.renderWidget(size === 'bedside' ? 'BedsideWidget' : 'DayWidget', FAMILIES[size], localTime),
    );
  }

  renderWidget(
    name: IosWidgetName,
    widgetFamily: WidgetFamily,
    localTime: string,
    widgetRenderingMode = 'fullColor',
  ): DrawnWidget {
    const widget = this.storage.get(name);
    const entry = widget?.entries.findLast(({ timestamp }) => timestamp <= Date.parse(localTime));
    if (!widget || !entry) throw new Error(`timeline of ${name} has no entry at ${localTime}`);
    return renderLayout(widget.layout, entry.props, { widgetFamily, widgetRenderingMode });
  }

  renderPlaceholder(name: IosWidgetName, widgetFamily: WidgetFamily): DrawnWidget {
    const widget = this.storage.get(name);
    if (!widget) throw new Error(`layout of ${name} has not been stored`);
    return renderLayout(widget.layout, widget.initialProps, { widgetFamily });
  }
}
