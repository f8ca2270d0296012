/** The fixed feasts among the Twelve and the five other great feasts, as days of the Menaion, in date order. */
export const GREAT_FEAST_DAY = {
  circumcision: '01-01',
  theophany: '01-06',
  meeting: '02-02',
  annunciation: '03-25',
  nativityOfForerunner: '06-24',
  peterAndPaul: '06-29',
  transfiguration: '08-06',
  dormition: '08-15',
  beheading: '08-29',
  nativityOfTheotokos: '09-08',
  exaltation: '09-14',
  protection: '10-01',
  entryOfTheotokos: '11-21',
  nativity: '12-25',
} as const;

export type GreatFeastId = keyof typeof GREAT_FEAST_DAY;
