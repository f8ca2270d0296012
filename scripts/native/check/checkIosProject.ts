import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import { assertEqual, assertIncludes, assertTrue } from './assertions';

const APP_GROUP = 'group.org.canonarch.app';

export function checkIosProject(projectRoot: string): void {
  const readText = (filePath: string) => readFileSync(path.join(projectRoot, 'ios', filePath), 'utf8');
  const readPlist = (filePath: string) => plist.parse(readText(filePath)) as Record<string, unknown>;
  const project = readText('Canonarch.xcodeproj/project.pbxproj');
  const info = readPlist('Canonarch/Info.plist');
  const privacy = readPlist('Canonarch/PrivacyInfo.xcprivacy');

  assertIncludes('iOS: the app embeds the widget target', project, [
    'com.apple.product-type.app-extension',
    'ExpoWidgetsTarget.appex in Embed Foundation Extensions',
    'org.canonarch.app.widgets',
  ]);
  assertTrue(
    'iOS: the widgets are embedded before the script phases',
    /Resources \*\/,\s+\w+ \/\* Embed Foundation Extensions/.test(project),
  );
  assertIncludes('iOS: the widget target has four widgets', readText('ExpoWidgetsTarget/index.swift'), [
    'DayWidget()',
    'BedsideWidget()',
    'DayFeastWidget()',
    'WeekFeastsWidget()',
  ]);
  for (const target of ['Canonarch', 'ExpoWidgetsTarget']) {
    assertEqual(
      `iOS: the App Group is the only entitlement of ${target}`,
      { ...readPlist(`${target}/${target}.entitlements`) },
      { 'com.apple.security.application-groups': [APP_GROUP] },
    );
  }
  assertEqual('iOS: processing is the only background mode', info.UIBackgroundModes, ['processing']);
  assertEqual('iOS: the background task is permitted', info.BGTaskSchedulerPermittedIdentifiers, [
    'com.expo.modules.backgroundtask.processing',
  ]);
  assertEqual(
    'iOS: screen options control the status bar',
    info.UIViewControllerBasedStatusBarAppearance,
    true,
  );
  assertEqual('iOS: Live Activities are not declared', info.NSSupportsLiveActivities, undefined);
  // A build phase of the development client removes its local network prompt from release builds.
  assertEqual(
    'iOS: only the development client has a permission prompt',
    Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
    ['NSLocalNetworkUsageDescription'],
  );
  assertIncludes('iOS: the link scheme is registered', JSON.stringify(info.CFBundleURLTypes), [
    '"canonarch"',
  ]);
  assertEqual(
    'iOS: no static shortcut displaces the four localised ones',
    info.UIApplicationShortcutItems,
    undefined,
  );
  assertEqual(
    'iOS: the privacy manifest declares no tracking and no collection',
    [privacy.NSPrivacyTracking, privacy.NSPrivacyCollectedDataTypes],
    [false, []],
  );
  assertIncludes(
    'iOS: the display name is localised',
    readText('Canonarch/Supporting/ru.lproj/InfoPlist.strings') +
      readText('Canonarch/Supporting/ro.lproj/InfoPlist.strings'),
    ['"Канонарх"', '"Canonarh"'],
  );
  assertIncludes(
    'iOS: the widget picker is localised',
    readText('Canonarch/Supporting/ro.lproj/Localizable.strings'),
    ['"Ночной экран" = "Ecran de noapte"'],
  );
}
