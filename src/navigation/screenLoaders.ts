// Each screen is evaluated when it is first opened, which keeps its data out of start-up.

export const loadAppearanceScreen = () =>
  (
    require('../presentation/screens/tools/AppearanceScreen') as typeof import('../presentation/screens/tools/AppearanceScreen')
  ).AppearanceScreen;

export const loadReadingsScreen = () =>
  (
    require('../presentation/screens/readings/ReadingsScreen') as typeof import('../presentation/screens/readings/ReadingsScreen')
  ).ReadingsScreen;

export const loadLecternScreen = () =>
  (
    require('../presentation/screens/lectern/LecternScreen') as typeof import('../presentation/screens/lectern/LecternScreen')
  ).LecternScreen;
