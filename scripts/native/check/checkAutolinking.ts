import { assertIncludes, assertTrue } from './assertions';
import { PROJECT_ROOT, runExpo } from './runExpo';

function resolveModules(platform: 'android' | 'apple'): string {
  return runExpo(PROJECT_ROOT, ['resolve', '--platform', platform, '--json'], 'autolinking');
}

export function checkAutolinking(): void {
  const androidModules = resolveModules('android');
  assertIncludes('Android: the local modules and shortcuts are autolinked', androidModules, [
    'org.canonarch.foldposture.FoldPostureModule',
    'org.canonarch.incominglink.IncomingLinkModule',
    'org.canonarch.widgetalarm.WidgetAlarmModule',
    '"name":"expo-quick-actions"',
    'expo.modules.quickactions.ExpoQuickActionsModule',
  ]);
  assertTrue('Android: the iOS widget library is not linked', !androidModules.includes('"expo-widgets"'));
  assertIncludes('iOS: the local module, shortcuts and widgets are autolinked', resolveModules('apple'), [
    '"IncomingLinkModule"',
    '"IncomingLinkSubscriber"',
    '"ExpoQuickActionsModule"',
    '"ExpoQuickActionsAppDelegate"',
    '"ExpoWidgets"',
  ]);
}
