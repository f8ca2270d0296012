import { FEAST_SIGN } from '../../day/dayEntry';
import type { Celebration } from '../celebration';
import { listSaintsWithHymn } from '../serviceDay';
import type { ServiceDay } from '../serviceDay';
import type { BeatitudesGroup, Step } from '../servicePlan';

function hasBeatitudes({ book, rank }: Celebration): boolean {
  return book.hasBeatitudes ?? rank >= FEAST_SIGN.sixStichera;
}

/** The first owner reads ode 3 and the second ode 6; an afterfeast takes its odes in turn and ends with ode 9. */
function listOdeGroups(day: ServiceDay): BeatitudesGroup[] {
  const { feast } = day;
  return [...(feast ? [feast] : []), ...listSaintsWithHymn(day, hasBeatitudes)]
    .slice(0, 2)
    .map((owner, index): BeatitudesGroup => {
      const group = { source: owner.source, count: 4 };
      if (owner === feast && feast.phase === 'afterfeast')
        return { ...group, ode: owner.book.beatitudesOde ?? 'unknown' };
      if (owner === feast && feast.phase === 'leavetaking') return { ...group, ode: 9 };
      return { ...group, ode: index === 0 ? 3 : 6 };
    });
}

function listBeatitudesGroups(day: ServiceDay): BeatitudesGroup[] {
  const odeGroups = listOdeGroups(day);
  if (day.isSunday) return [{ source: 'resurrection', count: 8 - 2 * odeGroups.length }, ...odeGroups];
  const [first, second] = odeGroups;
  if (!first) return day.isSaturday ? [{ source: 'octoechos', count: 6 }] : [];
  if (second) return odeGroups;
  if (day.feast?.phase === 'leavetaking') return [{ ...first, count: 8 }];
  if (day.feast?.phase === 'afterfeast' && !day.hasGreatDoxology) return [{ ...first, count: 6 }];
  if (day.feast || day.hasGreatDoxology)
    return [
      { ...first, ode: 3 },
      { ...first, ode: 6 },
    ];
  const octoechos: BeatitudesGroup = { source: 'octoechos', count: 4 };
  return day.isSaturday ? [first, octoechos] : [octoechos, first];
}

/** Typikon, chapter 21. */
export function buildAntiphons(day: ServiceDay): Step {
  if (day.isGreatFeast && day.feast?.subject === 'lord') return { type: 'rubric', id: 'festalAntiphons' };
  const groups = listBeatitudesGroups(day);
  return groups.length > 0 ? { type: 'beatitudes', groups } : { type: 'rubric', id: 'dailyAntiphons' };
}
