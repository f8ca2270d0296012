import type { DayFacts } from '../../../src/core/calendar/dayFacts';
import { MOVABLE_DAY } from '../../../src/core/calendar/movableDays';
import { SUNDAY } from '../../../src/core/date/dayNumber';
import { FEAST_SIGN } from '../../../src/core/day/dayEntry';
import type { Section, ServiceKind } from '../../../src/core/day/dayEntry';
import { renderParagraphs } from '../markup/renderParagraphs';
import type { SourceSection } from '../structure/sections';
import { parseWeekday, WEEKDAY_SOURCE } from '../structure/weekdayNames';

const STATED_EVENING = new RegExp(`^[^.]{0,200}? \\(?во? ${WEEKDAY_SOURCE} вечер(?:ом|а)`, 'i');

/** «На великом повечерии во вторник вечером…» */
function readStatedTime({ paragraphs }: SourceSection, { weekday }: DayFacts): Section['servedOn'] | null {
  const weekdayName = STATED_EVENING.exec(paragraphs[0]?.wording ?? '')?.[1];
  if (!weekdayName) return null;
  const statedWeekday = parseWeekday(weekdayName);
  if (statedWeekday === weekday) return 'day';
  return (statedWeekday + 1) % 7 === weekday ? 'eve' : null;
}

/** The index of the Midnight Office or Matins, or else of the first service that is not an evening one. */
function findMorningIndex(sections: SourceSection[]): number {
  const findSection = (matches: (kind: ServiceKind) => boolean) =>
    sections.findIndex(({ kinds }) => kinds.some(matches));
  const nightIndex = findSection((kind) => kind === 'midnightOffice' || kind === 'matins');
  const index =
    nightIndex < 0 ? findSection((kind) => kind !== 'vespers' && kind !== 'compline') : nightIndex;
  return index < 0 ? sections.length : index;
}

/** The night service that is held before midnight: Matins at a vigil, the Midnight Office at Pascha. */
function getAnticipatedKind({ paschaOffset, weekday }: DayFacts, feastSign: number): ServiceKind | null {
  if (paschaOffset === MOVABLE_DAY.pascha) return 'midnightOffice';
  return weekday === SUNDAY || feastSign >= FEAST_SIGN.vigil ? 'matins' : null;
}

/** Renders one order's sections and decides when each is served. */
export function buildSections(sections: SourceSection[], facts: DayFacts, feastSign: number): Section[] {
  const morningIndex = findMorningIndex(sections);
  const anticipatedKind = getAnticipatedKind(facts, feastSign);
  let servedOn: Section['servedOn'] = 'eve';
  return sections.map((section, index) => {
    const { kinds, paragraphs } = section;
    const html = renderParagraphs(paragraphs);
    if (kinds.length === 0) return { kinds, servedOn: 'day', html };
    if (servedOn === 'eve') {
      const customaryTime = index < morningIndex || kinds[0] === anticipatedKind ? 'eve' : 'day';
      servedOn = readStatedTime(section, facts) ?? customaryTime;
    }
    return { kinds, servedOn, html };
  });
}
