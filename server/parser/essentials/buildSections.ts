import type { DayFacts } from '../../../src/core/calendar/dayFacts';
import { MOVABLE_DAY } from '../../../src/core/calendar/movableDays';
import { SUNDAY } from '../../../src/core/date/dayNumber';
import { FEAST_SIGN } from '../../../src/core/day/dayEntry';
import type { Section, ServiceKind } from '../../../src/core/day/dayEntry';
import { renderParagraphs } from '../markup/renderParagraphs';
import type { SourceSection } from '../structure/sections';
import { parseWeekday, WEEKDAY_SOURCE } from '../structure/weekdayNames';

const STATED_EVENING = new RegExp(`^[^.]{0,200}? \\(?во? ${WEEKDAY_SOURCE} вечер(?:ом|а)`, 'i');
const EVENING_KINDS: ServiceKind[] = ['vespers', 'compline'];

/** «На великом повечерии во вторник вечером…» */
function readStatedTime({ paragraphs }: SourceSection, { weekday }: DayFacts): Section['servedOn'] | null {
  const weekdayName = STATED_EVENING.exec(paragraphs[0]?.wording ?? '')?.[1];
  if (!weekdayName) return null;
  const statedWeekday = parseWeekday(weekdayName);
  if (statedWeekday === weekday) return 'day';
  return (statedWeekday + 1) % 7 === weekday ? 'eve' : null;
}

/** The services that are held on the eve when the day's instructions begin with them. */
function listEveKinds({ paschaOffset, weekday }: DayFacts, feastSign: number): ServiceKind[] {
  if (paschaOffset === MOVABLE_DAY.pascha) return ['midnightOffice'];
  const hasVigil = weekday === SUNDAY || feastSign >= FEAST_SIGN.vigil;
  return hasVigil ? [...EVENING_KINDS, 'matins'] : EVENING_KINDS;
}

/** Renders one order's sections and decides when each is served. */
export function buildSections(sections: SourceSection[], facts: DayFacts, feastSign: number): Section[] {
  const eveKinds = listEveKinds(facts, feastSign);
  let servedOn: Section['servedOn'] = 'eve';
  return sections.map((section) => {
    const { kinds, paragraphs } = section;
    if (servedOn === 'eve') {
      servedOn = readStatedTime(section, facts) ?? (kinds[0] && eveKinds.includes(kinds[0]) ? 'eve' : 'day');
    }
    return { kinds, servedOn, html: renderParagraphs(paragraphs) };
  });
}
