import { commonMessages } from '../src/core/i18n/messages/commonMessages';
import { widgetMessages } from '../src/core/i18n/messages/widgetMessages';
import { LANGUAGES } from '../src/core/settings/settings';
import type { Language } from '../src/core/settings/settings';

/** What the widget picker shows on a device in any other language, like the app's own default. */
export const DEFAULT_PICKER_TEXTS = widgetMessages.ru.picker;

export type PickerId = keyof typeof DEFAULT_PICKER_TEXTS;
type PickerField = 'title' | 'description';

const PICKER_FIELDS: PickerField[] = ['title', 'description'];
const PICKER_IDS = Object.keys(DEFAULT_PICKER_TEXTS) as PickerId[];

export function getAndroidStringName(id: PickerId, field: PickerField): string {
  return `widget_picker_${id}_${field}`;
}

export function getPickerStrings(
  language: Language,
  getKey: (id: PickerId, field: PickerField) => string,
): Record<string, string> {
  const { picker } = widgetMessages[language];
  return Object.fromEntries(
    PICKER_IDS.flatMap((id) => PICKER_FIELDS.map((field) => [getKey(id, field), picker[id][field]])),
  );
}

/** The text that the system shows outside the app, in the device's language. */
export const NATIVE_LOCALES = Object.fromEntries(
  LANGUAGES.map((language) => {
    const { appName } = commonMessages[language];
    const ios = {
      CFBundleDisplayName: appName,
      // SwiftUI uses the default text as the key.
      'Localizable.strings': getPickerStrings(language, (id, field) => DEFAULT_PICKER_TEXTS[id][field]),
    };
    return [
      language,
      { ios, android: { app_name: appName, ...getPickerStrings(language, getAndroidStringName) } },
    ];
  }),
);
