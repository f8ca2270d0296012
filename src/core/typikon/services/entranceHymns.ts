import { THURSDAY } from '../../date/dayNumber';
import { FEAST_SIGN } from '../../day/dayEntry';
import type { Dedication } from '../../settings/settings';
import type { Hymn } from '../hymn';
import type { ServiceDay } from '../serviceDay';
import type { PlannedParagraph, Step } from '../servicePlan';
import { createKontakion, hasKontakion, hasResurrectionKontakion } from './kontakia';
import { abbreviateHymn, branchByDedication, createFixedHymn } from './steps';
import { isDayOfTheCross } from './stichera';
import { listSaintTroparia } from './troparia';

type Owner = 'resurrection' | 'feast' | 'dedication' | 'weekday' | 'saints';

/** Owners that the day lacks are skipped. The last two kontakia are sung at "Glory" and "Both now". */
interface Arrangement {
  troparia: Owner[];
  kontakia: (Owner | 'withTheSaints' | 'protectionOfChristians')[];
}

/** Typikon, chapter 52; on Saturday chapters 12 and 15, on Sunday chapters 2 to 5. */
// prettier-ignore
const ARRANGEMENTS = {
  weekday: {
    lord: { troparia: ['dedication', 'weekday', 'saints'], kontakia: ['weekday', 'saints', 'withTheSaints', 'dedication'] },
    theotokos: { troparia: ['dedication', 'weekday', 'saints'], kontakia: ['weekday', 'saints', 'withTheSaints', 'dedication'] },
    saint: { troparia: ['weekday', 'dedication', 'saints'], kontakia: ['weekday', 'dedication', 'saints', 'withTheSaints', 'protectionOfChristians'] },
  },
  dayOfTheCross: {
    lord: { troparia: ['weekday', 'saints'], kontakia: ['saints', 'withTheSaints', 'weekday'] },
    theotokos: { troparia: ['weekday', 'dedication', 'saints'], kontakia: ['weekday', 'saints', 'withTheSaints', 'dedication'] },
    saint: { troparia: ['weekday', 'dedication', 'saints'], kontakia: ['weekday', 'dedication', 'saints', 'withTheSaints', 'protectionOfChristians'] },
  },
  saturday: {
    lord: { troparia: ['dedication', 'weekday', 'saints'], kontakia: ['dedication', 'saints', 'withTheSaints', 'weekday'] },
    theotokos: { troparia: ['dedication', 'weekday', 'saints'], kontakia: ['dedication', 'saints', 'withTheSaints', 'weekday'] },
    saint: { troparia: ['weekday', 'saints'], kontakia: ['saints', 'withTheSaints', 'weekday'] },
  },
  festiveSaint: {
    lord: { troparia: ['dedication', 'saints'], kontakia: ['saints', 'dedication'] },
    theotokos: { troparia: ['dedication', 'saints'], kontakia: ['saints', 'dedication'] },
    saint: { troparia: ['dedication', 'saints'], kontakia: ['dedication', 'saints', 'protectionOfChristians'] },
  },
  sunday: {
    lord: { troparia: ['resurrection', 'saints'], kontakia: ['saints', 'resurrection'] },
    theotokos: { troparia: ['resurrection', 'dedication', 'saints'], kontakia: ['resurrection', 'saints', 'dedication'] },
    saint: { troparia: ['resurrection', 'dedication', 'saints'], kontakia: ['resurrection', 'dedication', 'saints', 'protectionOfChristians'] },
  },
  feastOfLord: {
    lord: { troparia: ['resurrection', 'feast', 'saints'], kontakia: ['resurrection', 'saints', 'feast'] },
    theotokos: { troparia: ['feast', 'dedication', 'saints'], kontakia: ['feast', 'saints', 'dedication'] },
    saint: { troparia: ['resurrection', 'feast', 'dedication', 'saints'], kontakia: ['resurrection', 'dedication', 'saints', 'feast'] },
  },
  feastOfTheotokos: {
    lord: { troparia: ['dedication', 'feast', 'saints'], kontakia: ['dedication', 'saints', 'feast'] },
    theotokos: { troparia: ['resurrection', 'feast', 'saints'], kontakia: ['resurrection', 'saints', 'feast'] },
    saint: { troparia: ['resurrection', 'feast', 'dedication', 'saints'], kontakia: ['resurrection', 'dedication', 'saints', 'feast'] },
  },
} satisfies Record<string, Record<Dedication, Arrangement>>;

const COUNCIL_FATHERS: Arrangement = {
  troparia: ['resurrection', 'saints'],
  kontakia: ['resurrection', 'saints', 'protectionOfChristians'],
};

const SYNAXIS_OF_THEOTOKOS: Arrangement = { troparia: ['feast'], kontakia: ['saints'] };

function getFestalArrangement(
  { feast, isSunday, typikonCase }: ServiceDay,
  dedication: Dedication,
): Arrangement {
  if (typikonCase.isSaintKontakionOnly) return SYNAXIS_OF_THEOTOKOS;
  const { feastOfLord, feastOfTheotokos } = ARRANGEMENTS;
  const withoutDedication = feastOfLord.lord;
  const displacesDedication =
    feast &&
    (feast.rank >= FEAST_SIGN.great ||
      feast.phase === 'leavetaking' ||
      (isSunday && feast.phase === 'lesser'));
  if (typikonCase.principal || displacesDedication) return withoutDedication;
  // On Sunday the resurrection stands for a church of the Lord, and the feast always closes the kontakia.
  if (isSunday)
    return dedication === 'lord' || dedication === feast?.subject ? withoutDedication : feastOfLord.saint;
  return (feast?.subject === 'lord' ? feastOfLord : feastOfTheotokos)[dedication];
}

function getArrangement(day: ServiceDay, dedication: Dedication): Arrangement {
  if (day.feast || (day.isSunday && !hasResurrectionKontakion(day)))
    return getFestalArrangement(day, dedication);
  if (day.isSunday)
    return day.typikonCase.principal && dedication === 'saint'
      ? COUNCIL_FATHERS
      : ARRANGEMENTS.sunday[dedication];
  if (day.hasGreatDoxology) return ARRANGEMENTS.festiveSaint[dedication];
  if (day.isSaturday) return ARRANGEMENTS.saturday[dedication];
  return (isDayOfTheCross(day) ? ARRANGEMENTS.dayOfTheCross : ARRANGEMENTS.weekday)[dedication];
}

function listWeekdayHymns({ facts: { weekday } }: ServiceDay, kind: 'troparion' | 'kontakion'): Hymn[] {
  const hymn: Hymn = { kind, source: 'weekday', text: { table: 'weekday', id: kind, weekday } };
  return weekday === THURSDAY ? [hymn, { kind, source: 'saintNicholas' }] : [hymn];
}

function listHymns(
  day: ServiceDay,
  kind: 'troparion' | 'kontakion',
  owner: Arrangement['kontakia'][number],
): Hymn[] {
  switch (owner) {
    case 'resurrection':
      return (kind === 'troparion' ? day.isSunday : hasResurrectionKontakion(day))
        ? [{ kind, source: owner }]
        : [];
    case 'feast':
      return day.feast && (kind === 'troparion' || hasKontakion(day.feast))
        ? [{ kind, source: day.feast.source }]
        : [];
    case 'dedication':
      return [{ kind, source: owner }];
    case 'weekday':
      return listWeekdayHymns(day, kind);
    case 'saints':
      if (kind === 'troparion') return listSaintTroparia(day).map(abbreviateHymn);
      return day.saints.filter(hasKontakion).map((saint) => abbreviateHymn(createKontakion(day, saint)));
    default:
      return [createFixedHymn(owner)];
  }
}

function createEntranceStep(day: ServiceDay, dedication: Dedication): Step {
  const arrangement = getArrangement(day, dedication);
  // The hymns of a patron saint are not sung beside a vigil saint (chapter 3).
  const isSung = (owner: string) =>
    owner !== 'dedication' || dedication !== 'saint' || day.rank < FEAST_SIGN.vigil;
  const troparia = arrangement.troparia.filter(isSung).flatMap((owner) => listHymns(day, 'troparion', owner));
  const kontakia = arrangement.kontakia.filter(isSung).flatMap((owner) => listHymns(day, 'kontakion', owner));
  return {
    type: 'hymns',
    slot: 'afterEntrance',
    hymns: [...troparia, ...kontakia.slice(0, -2)],
    glory: kontakia.at(-2),
    bothNow: kontakia.at(-1),
  };
}

export function buildEntranceHymns(day: ServiceDay): PlannedParagraph[] {
  const branches = branchByDedication((dedication) => createEntranceStep(day, dedication));
  if (branches.length === 1) return branches;
  // Chapter 52 covers ordinary weekdays; on other days the chapter of the day's case applies.
  const citation = day.feast || day.hasGreatDoxology ? undefined : ({ chapter: 52 } as const);
  return [{ steps: [{ type: 'heading', id: 'afterEntrance' }], citation }, ...branches];
}
