import { SATURDAY, SUNDAY } from '../date/dayNumber';
import { FEAST_SIGN } from '../day/dayEntry';
import type { Commemoration } from './commemoration';
import { isForefeastOrAfterfeast } from './commemoration';
import { isInMenaionRange, isInMovableRange } from './liturgicalDate';
import type { LiturgicalDate } from './liturgicalDate';
import { MOVABLE_DAY } from './movableDays';
import type { CommemorationRecord } from './commemorationRecord';
import { isMovableRecord } from './menaionRecords';
import type { TemporalCommemoration } from './temporalCycle';
import { getServiceShift, listTransferredRecords } from './transfers';
import type { EditionMenaion } from './transfers';

export interface RankedCommemorations {
  /** Every commemoration of the day, the served ones first. */
  all: Commemoration[];
  /** Those of the regular service, the principal one first. */
  served: Commemoration[];
  /** The served ones whose readings are read. */
  read: Commemoration[];
  /** Those that add readings to the day but no hymns, such as a Saturday before a feast. */
  readOnly: Commemoration[];
  /** Those whose service can be chosen instead of the regular one. */
  optional: Commemoration[];
}

// A saint's precedence is the feast sign. These values rank the temporal cycle between the signs.
const MOVABLE_FEAST_PRECEDENCE = FEAST_SIGN.twelveGreat + 0.5;
const NAMED_DAY_PRECEDENCE = FEAST_SIGN.vigil + 0.5;
const FESTAL_PERIOD_PRECEDENCE = FEAST_SIGN.sixStichera + 0.5;

const ANNUNCIATION_FOREFEAST = '03-24';
const SYNAXIS_OF_GABRIEL = '03-26';

function getPrecedence(commemoration: TemporalCommemoration | CommemorationRecord): number {
  const { feastSign } = commemoration;
  if (!('minMenaionSign' in commemoration)) {
    return isMovableRecord(commemoration) ? Math.max(feastSign, FEAST_SIGN.doxology) : feastSign;
  }
  if (feastSign === FEAST_SIGN.twelveGreat) return MOVABLE_FEAST_PRECEDENCE;
  const isFestalPeriod =
    isForefeastOrAfterfeast(commemoration) && commemoration.minMenaionSign === FEAST_SIGN.none;
  return isFestalPeriod ? FESTAL_PERIOD_PRECEDENCE : NAMED_DAY_PRECEDENCE;
}

function hasPolyeleos({ feastSign }: Commemoration): boolean {
  return feastSign >= FEAST_SIGN.polyeleos;
}

function isRegularMovableRecord(record: CommemorationRecord): boolean {
  return record.isRegular === true && isMovableRecord(record);
}

function isMinorMenaionSaint(commemoration: TemporalCommemoration | CommemorationRecord): boolean {
  return (
    !('minMenaionSign' in commemoration) && !isMovableRecord(commemoration) && !hasPolyeleos(commemoration)
  );
}

/** The records whose service is not displaced by the temporal cycle, a movable saint or a transferred feast. */
function listAdmittedRecords(
  date: LiturgicalDate,
  temporal: TemporalCommemoration[],
  remaining: CommemorationRecord[],
  transferred: CommemorationRecord[],
): CommemorationRecord[] {
  const movableSaint = remaining.find(isRegularMovableRecord);
  const displacesMinorSaints = movableSaint && date.menaionDay !== SYNAXIS_OF_GABRIEL;
  const minFeastSign = Math.max(
    transferred.some(hasPolyeleos) ? FEAST_SIGN.polyeleos : FEAST_SIGN.none,
    displacesMinorSaints ? Math.max(movableSaint.feastSign, FEAST_SIGN.doxology) : FEAST_SIGN.none,
    ...temporal.map(({ minMenaionSign }) => minMenaionSign),
  );
  const admitted = [...remaining, ...transferred].filter(
    (record) => record !== movableSaint && record.feastSign >= minFeastSign,
  );
  if (!movableSaint) return admitted;

  // A feast of the Menaion displaces the saint of a Lenten Sunday. So do the forefeast and the leavetaking of the
  // Annunciation (Typikon, 24 and 26 March).
  const isDisplaced =
    date.weekday === SUNDAY &&
    !hasPolyeleos(movableSaint) &&
    (isInMenaionRange(date, ANNUNCIATION_FOREFEAST, SYNAXIS_OF_GABRIEL) ||
      admitted.some((record) => record.isRegular && hasPolyeleos(record)));
  return isDisplaced ? admitted : [...admitted, movableSaint];
}

/** Decides whose service is sung and whose readings are read on `date`. */
export function rankCommemorations(
  menaion: EditionMenaion,
  date: LiturgicalDate,
  temporal: TemporalCommemoration[],
): RankedCommemorations {
  const records = menaion.listRecords(date);
  const remaining = records.filter(
    (record) => record.hasService && getServiceShift(menaion, record, date) === 0,
  );
  const transferred = listTransferredRecords(menaion, date);
  const isMemorialSaturday = date.weekday === SATURDAY && temporal.some(({ kind }) => kind === 'memorial');
  const admitted = listAdmittedRecords(date, temporal, remaining, transferred).filter(
    (record) => !(isMemorialSaturday && hasPolyeleos(record)),
  );

  const served = [
    ...temporal.filter(({ hasService }) => hasService),
    ...admitted.filter(({ isRegular }) => isRegular),
  ].sort((first, second) => getPrecedence(second) - getPrecedence(first));
  const readOnly = temporal.filter(({ hasService }) => !hasService);

  // In Lent and on a memorial Saturday a minor saint is sung without readings.
  const omitsMinorReadings =
    isMemorialSaturday || isInMovableRange(date, MOVABLE_DAY.cleanMonday, MOVABLE_DAY.greatSaturday);
  const isNamedSunday =
    date.weekday === SUNDAY &&
    (served.some(({ kind }) => kind === 'sunday') || admitted.some(isRegularMovableRecord));
  return {
    all: [...served, ...readOnly, ...records.filter((record) => !served.includes(record))],
    served,
    read: omitsMinorReadings ? served.filter((commemoration) => !isMinorMenaionSaint(commemoration)) : served,
    readOnly,
    optional: omitsMinorReadings || isNamedSunday ? [] : admitted.filter(({ isRegular }) => !isRegular),
  };
}
