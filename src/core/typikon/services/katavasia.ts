import type { MenaionDay } from '../../calendar/calendarStyle';
import type { FixedFeastId } from '../../calendar/dayFacts';
import type { FeastTextId, Hymn } from '../hymn';
import type { ServiceDay } from '../serviceDay';
import type { PlannedParagraph } from '../servicePlan';
import { createHymnStep, createRubrics } from './steps';

/** Typikon, chapter 19. Outside these dates the irmoi are those of the Annunciation, "I shall open my mouth". */
const KATAVASIA_SEASONS: { firstDay: MenaionDay; lastDay: MenaionDay; feast: FixedFeastId }[] = [
  { firstDay: '01-01', lastDay: '01-14', feast: 'theophany' },
  { firstDay: '01-15', lastDay: '02-09', feast: 'meeting' },
  { firstDay: '08-01', lastDay: '08-06', feast: 'exaltation' },
  { firstDay: '08-07', lastDay: '08-12', feast: 'transfiguration' },
  // The leavetaking of the Transfiguration repeats the feast, and so its katavasia.
  { firstDay: '08-13', lastDay: '08-13', feast: 'exaltation' },
  { firstDay: '08-14', lastDay: '08-23', feast: 'dormition' },
  { firstDay: '08-24', lastDay: '09-21', feast: 'exaltation' },
  { firstDay: '11-21', lastDay: '12-31', feast: 'nativity' },
];

/** Chapter 48 appoints the irmoi of both canons of the season's feast on these dates. */
const DAYS_WITH_TWO_KATAVASIAE = ['01-01', '01-06', '01-07', '08-15', '12-25', '12-26'];
/** The canon of Saint Sabbas takes the irmoi of the second canon of the Nativity. */
const DAY_OF_SAINT_SABBAS = '12-05';

function listTextIds({ menaionDay, isSunday }: ServiceDay): FeastTextId[] {
  if (DAYS_WITH_TWO_KATAVASIAE.includes(menaionDay)) return ['katavasia', 'secondKatavasia'];
  return menaionDay === DAY_OF_SAINT_SABBAS && !isSunday ? ['secondKatavasia'] : ['katavasia'];
}

export function buildKatavasia(day: ServiceDay): PlannedParagraph {
  if (!day.hasGreatDoxology) return { steps: createRubrics('dailyKatavasia') };
  const season = KATAVASIA_SEASONS.find(
    ({ firstDay, lastDay }) => day.menaionDay >= firstDay && day.menaionDay <= lastDay,
  );
  const feast = season?.feast ?? 'annunciation';
  const hymns = listTextIds(day).map((id): Hymn => ({ text: { table: 'feast', id, feast } }));
  return { steps: [createHymnStep('katavasia', ...hymns)], citation: { chapter: 19 } };
}
