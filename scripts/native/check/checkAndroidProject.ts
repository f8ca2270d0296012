import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { getShortcutIconName, SHORTCUT_IDS } from '../../../src/core/links/shortcuts';
import { WIDGET_FONTS } from '../../../widgets/android/widgetFonts';
import { assertEqual, assertIncludes, assertTrue } from './assertions';

export async function checkAndroidProject(projectRoot: string): Promise<void> {
  const getPath = (filePath: string) => path.join(projectRoot, 'android/app/src/main', filePath);
  const readText = (filePath: string) => readFileSync(getPath(filePath), 'utf8');
  const listBaseNames = (directory: string) =>
    readdirSync(getPath(directory)).map((fileName) => path.parse(fileName).name);
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(getPath('AndroidManifest.xml'));
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(document);
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(document);

  function listPermissions(mergeRule: 'remove' | undefined): string[] {
    return (document.manifest['uses-permission'] ?? [])
      .filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  }

  assertEqual('Android: the app manifest requests only INTERNET', listPermissions(undefined), ['INTERNET']);
  assertIncludes("Android: the libraries' unused permissions are removed", listPermissions('remove'), [
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'VIBRATE',
  ]);
  assertEqual(
    'Android: three widget receivers are declared',
    application.receiver?.map(({ $ }) => $['android:name']),
    ['.widget.SmallDayWidget', '.widget.MediumDayWidget', '.widget.BedsideWidget'],
  );
  assertIncludes(
    'Android: the alarm module receives boot, update, time and time-zone changes',
    readFileSync(path.join(projectRoot, 'modules/widget-alarm/android/src/main/AndroidManifest.xml'), 'utf8'),
    [
      'RECEIVE_BOOT_COMPLETED',
      'action.BOOT_COMPLETED',
      'action.MY_PACKAGE_REPLACED',
      'action.TIME_SET',
      'action.TIMEZONE_CHANGED',
    ],
  );
  assertIncludes(
    'Android: each widget font is an asset',
    listBaseNames('assets/fonts'),
    Object.values(WIDGET_FONTS).map(({ family }) => family),
  );
  assertIncludes(
    'Android: each shortcut has an icon',
    listBaseNames('res/mipmap-anydpi-v26'),
    SHORTCUT_IDS.map(getShortcutIconName),
  );
  assertEqual(
    'Android: a shortcut or link reuses the running activity',
    activity.$['android:launchMode'],
    'singleTask',
  );
  assertTrue('Android: the link scheme is registered', AndroidConfig.Scheme.hasScheme('canonarch', document));
  assertIncludes(
    'Android: the activity stores its latest intent',
    readText('java/org/canonarch/app/MainActivity.kt'),
    ['setIntent(intent)', 'if (savedInstanceState != null)'],
  );
  assertIncludes(
    'Android: the view that receives page keys has no focus highlight',
    readText('java/org/canonarch/app/MainActivity.kt'),
    ['defaultFocusHighlightEnabled = false'],
  );
  assertIncludes(
    'Android: folding, rotation and a pedal do not recreate the activity',
    activity.$['android:configChanges']?.split('|') ?? [],
    [
      'orientation',
      'screenSize',
      'smallestScreenSize',
      'screenLayout',
      'density',
      'uiMode',
      'keyboard',
      'keyboardHidden',
      'navigation',
    ],
  );
  assertEqual(
    'Android: cloud backup is off',
    [application.$['android:allowBackup'], application.$['android:dataExtractionRules']],
    ['false', '@xml/data_extraction_rules'],
  );
  assertTrue(
    "Android: device transfer includes the user's files",
    /<device-transfer>\s*<include domain="file"/.test(readText('res/xml/data_extraction_rules.xml')),
  );
  assertIncludes(
    'Android: the icon is adaptive and monochrome',
    readText('res/mipmap-anydpi-v26/ic_launcher.xml'),
    ['<background', '<foreground', '<monochrome'],
  );
  assertIncludes(
    'Android: the display name and the widget picker are localised',
    readText('res/values-b+ru/strings.xml') + readText('res/values-b+ro/strings.xml'),
    ['Канонарх', 'Canonarh', 'Ночной экран', 'Ecran de noapte'],
  );
  assertIncludes(
    'Android: widget descriptions refer to strings that have a default',
    readText('res/values/strings.xml'),
    ['>@string/widget_picker_bedside_description<', 'name="widget_picker_bedside_description"'],
  );
}
