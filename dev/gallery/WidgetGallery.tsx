import iconFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/FontAwesome5_Solid.ttf';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';

import { createDefaultSettings, settingsSchema } from '../../src/core/settings/settings';
import { buildWidgetTimeline } from '../../src/core/widget/buildWidgetTimeline';
import { getDayFeastContent, getWeekFeastsContent } from '../../src/core/widget/lockScreenContent';
import { FONTS } from '../../src/presentation/theme/fonts';
import { renderCurrentEntry } from '../../widgets/android/renderCurrentEntry';
import { WIDGET_FONTS } from '../../widgets/android/widgetFonts';
import { HomeScreenLayout } from '../../widgets/ios/HomeScreenLayout';
import { LockScreenLayout } from '../../widgets/ios/LockScreenLayout';
import { ANDROID_WIDGET_NAMES } from '../../widgets/widgetNames';
import { AndroidView } from './AndroidView';
import { renderIosLayout } from './renderIosLayout';
import { SWIFT_UI_CSS } from './swiftUiStandIns';

const SMALL = { width: 158, height: 158 };
const MEDIUM = { width: 338, height: 158 };
const LARGE = { width: 338, height: 354 };
const LOCK_SCREEN = { width: 160, height: 72, borderRadius: 0 };
const ANDROID_SIZES = {
  SmallDayWidget: { width: 160, height: 180 },
  MediumDayWidget: { width: 338, height: 180 },
  BedsideWidget: { width: 338, height: 310 },
};

const FONT_SOURCES = {
  [WIDGET_FONTS.regular.family]: FONTS.regular.assetModule,
  [WIDGET_FONTS.semiBold.family]: FONTS.semiBold.assetModule,
  [WIDGET_FONTS.thin.family]: FONTS.thin.assetModule,
  [WIDGET_FONTS.serifBold.family]: FONTS.serifBold.assetModule,
  [WIDGET_FONTS.icons.family]: iconFont,
};

const GALLERY_CSS = `${SWIFT_UI_CSS}
  main { flex: 1; display: flex; flex-wrap: wrap; gap: 32px; padding: 24px; overflow: auto; color: white;
    background: linear-gradient(#46536e, #1f2533); font-family: ${WIDGET_FONTS.regular.family} }
  section { display: flex; flex-wrap: wrap; align-content: start; gap: 14px; width: 338px }
  h2 { width: 100%; margin: 0; font-size: 16px }
  .overlap { display: grid; grid-template: 100% / 100%; min-height: 0 } .overlap > * { grid-area: 1 / 1 }`;

function Frame({ name, size, children }: { name: string; size: typeof SMALL; children: ReactNode }) {
  return (
    <figure
      aria-label={name}
      className="overlap"
      style={{ margin: 0, borderRadius: 22, overflow: 'hidden', ...size }}
    >
      {children}
    </figure>
  );
}

interface WidgetGalleryProps {
  currentTime: Date;
  deviceLocale: string;
  /** `theme` selects the theme, and `prompt=1` shows the request to open the app. */
  parameters: URLSearchParams;
}

/** The real widget layouts of both platforms, for the computed day, drawn by the browser. */
export function WidgetGallery({ currentTime, deviceLocale, parameters }: WidgetGalleryProps) {
  const [areFontsLoaded] = useFonts(FONT_SOURCES);
  if (!areFontsLoaded) return null;

  const settings = {
    ...createDefaultSettings(deviceLocale),
    theme: settingsSchema.shape.theme.parse(parameters.get('theme') ?? 'light'),
    welcomeDone: parameters.get('prompt') !== '1',
  };
  const timeline = buildWidgetTimeline({ currentTime, dayCount: 1, settings, cachedDays: [] });
  const { content } = timeline.standard[0];
  return (
    <main>
      <style>{GALLERY_CSS}</style>
      <section>
        <h2>iOS</h2>
        <Frame name="systemSmall" size={SMALL}>
          {renderIosLayout(HomeScreenLayout, content, 'systemSmall')}
        </Frame>
        <div>
          <Frame name="DayFeastWidget" size={LOCK_SCREEN}>
            {renderIosLayout(LockScreenLayout, getDayFeastContent(content), 'accessoryRectangular')}
          </Frame>
          <Frame name="WeekFeastsWidget" size={LOCK_SCREEN}>
            {renderIosLayout(LockScreenLayout, getWeekFeastsContent(content), 'accessoryRectangular')}
          </Frame>
        </div>
        <Frame name="systemMedium" size={MEDIUM}>
          {renderIosLayout(HomeScreenLayout, content, 'systemMedium')}
        </Frame>
        <Frame name="systemLarge" size={LARGE}>
          {renderIosLayout(HomeScreenLayout, timeline.bedside[0].content, 'systemLarge')}
        </Frame>
      </section>
      <section>
        <h2>Android</h2>
        {ANDROID_WIDGET_NAMES.map((widgetName) => (
          <Frame key={widgetName} name={widgetName} size={ANDROID_SIZES[widgetName]}>
            <AndroidView
              element={renderCurrentEntry(timeline, { widgetName, ...ANDROID_SIZES[widgetName] })}
            />
          </Frame>
        ))}
      </section>
    </main>
  );
}
