// Gesture Handler binds to the worklets UI runtime, which the Jest build of react-native-worklets lacks.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));
// Metro loads the sheet's sources. Worklets in its CommonJS build would capture every react-native export.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const { configure } = require('@testing-library/react-native');
const { configureReanimatedLogger, ReanimatedLogLevel } = require('react-native-reanimated');

configureReanimatedLogger({ level: ReanimatedLogLevel.error });
// A screen is transformed when it is first opened, which takes seconds with a cold cache.
configure({ asyncUtilTimeout: 20_000 });
