import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { defineHeadlessTasks } from './src/platform/headlessTasks';

/** The system also runs this file for a background task, so the interface is evaluated only when it is shown. */
function Root() {
  const { PhoneApp } = require('./src/platform/PhoneApp') as typeof import('./src/platform/PhoneApp');
  return createElement(PhoneApp);
}

defineHeadlessTasks();
void preventAutoHideAsync();
registerRootComponent(Root);
