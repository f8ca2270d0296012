// Gesture Handler binds to the worklets UI runtime, which the Jest build of react-native-worklets lacks.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));
// Metro loads the sheet's sources. Worklets in its CommonJS build would capture every react-native export.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

const { configureReanimatedLogger, ReanimatedLogLevel } = require('react-native-reanimated');

configureReanimatedLogger({ level: ReanimatedLogLevel.error });
