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

export const loadWelcomeScreen = () =>
  (
    require('../presentation/screens/welcome/WelcomeScreen') as typeof import('../presentation/screens/welcome/WelcomeScreen')
  ).WelcomeScreen;

export const loadRegionScreen = () =>
  (
    require('../presentation/screens/region/RegionScreen') as typeof import('../presentation/screens/region/RegionScreen')
  ).RegionScreen;

export const loadMyChurchScreen = () =>
  (
    require('../presentation/screens/tools/MyChurchScreen') as typeof import('../presentation/screens/tools/MyChurchScreen')
  ).MyChurchScreen;

export const loadDownloadsScreen = () =>
  (
    require('../presentation/screens/tools/DownloadsScreen') as typeof import('../presentation/screens/tools/DownloadsScreen')
  ).DownloadsScreen;

export const loadAboutScreen = () =>
  (
    require('../presentation/screens/tools/AboutScreen') as typeof import('../presentation/screens/tools/AboutScreen')
  ).AboutScreen;

export const loadSaintsScreen = () =>
  (
    require('../presentation/screens/saints/SaintsScreen') as typeof import('../presentation/screens/saints/SaintsScreen')
  ).SaintsScreen;

export const loadSaintDetailScreen = () =>
  (
    require('../presentation/screens/saints/SaintDetailScreen') as typeof import('../presentation/screens/saints/SaintDetailScreen')
  ).SaintDetailScreen;

export const loadSaintGroupScreen = () =>
  (
    require('../presentation/screens/saints/SaintGroupScreen') as typeof import('../presentation/screens/saints/SaintGroupScreen')
  ).SaintGroupScreen;

export const loadNameDaysScreen = () =>
  (
    require('../presentation/screens/saints/NameDaysScreen') as typeof import('../presentation/screens/saints/NameDaysScreen')
  ).NameDaysScreen;

export const loadMySaintsScreen = () =>
  (
    require('../presentation/screens/saints/MySaintsScreen') as typeof import('../presentation/screens/saints/MySaintsScreen')
  ).MySaintsScreen;

export const loadMySaintFormScreen = () =>
  (
    require('../presentation/screens/saints/MySaintFormScreen') as typeof import('../presentation/screens/saints/MySaintFormScreen')
  ).MySaintFormScreen;

export const loadBaptismalNameScreen = () =>
  (
    require('../presentation/screens/saints/BaptismalNameScreen') as typeof import('../presentation/screens/saints/BaptismalNameScreen')
  ).BaptismalNameScreen;

export const loadCalendarScreen = () =>
  (
    require('../presentation/screens/calendar/CalendarScreen') as typeof import('../presentation/screens/calendar/CalendarScreen')
  ).CalendarScreen;

export const loadPaschalionScreen = () =>
  (
    require('../presentation/screens/paschalion/PaschalionScreen') as typeof import('../presentation/screens/paschalion/PaschalionScreen')
  ).PaschalionScreen;

export const loadDayScreen = () =>
  (require('../presentation/screens/day/DayScreen') as typeof import('../presentation/screens/day/DayScreen'))
    .DayScreen;

export const loadBedsideScreen = () =>
  (
    require('../presentation/screens/bedside/BedsideScreen') as typeof import('../presentation/screens/bedside/BedsideScreen')
  ).BedsideScreen;
