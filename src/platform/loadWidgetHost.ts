import { Platform } from 'react-native';

import type { WidgetHost } from '../core/dependencies/widgetHost';

/** Each host imports a native module that only its own platform has. */
export function loadWidgetHost(): WidgetHost {
  return Platform.OS === 'ios'
    ? (require('../../widgets/ios/iosWidgetHost') as typeof import('../../widgets/ios/iosWidgetHost'))
        .iosWidgetHost
    : (
        require('../../widgets/android/androidWidgetHost') as typeof import('../../widgets/android/androidWidgetHost')
      ).androidWidgetHost;
}
