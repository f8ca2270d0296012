import type { IsoDate } from '../../src/core/date/isoDate';
import type { Language, Settings } from '../../src/core/settings/settings';
import type { LaunchOptions } from '../../test/e2e/support/PreviewApp';
import type { Device } from './devices';
import type { SceneDriver } from './SceneDriver';

/** One screen in one state. */
export interface Scene extends Pick<LaunchOptions, 'files' | 'parameters'> {
  name: string;
  /** The device's date. `SCENE_DATES.twoOrders` by default. */
  date?: IsoDate;
  /** The device's time as HH:MM. */
  time?: string;
  settings?: Partial<Settings>;
  network?: 'offline' | 'stalled';
  /** True when other scenes have the same kinds of control and text, so the accessibility test omits it. */
  isVariant?: true;
  /** Returns a text that the screenshot scrolls to when the window is too small to show it. */
  getScrollTarget?: (language: Language) => string;
  transformDevice?: (device: Device) => Device;
  /** Leads from the launch to the state, and waits for an element that only this state shows. */
  open: (driver: SceneDriver, language: Language) => Promise<void>;
}

export type Appearance = Pick<Settings, 'theme' | 'language' | 'textScale'>;
