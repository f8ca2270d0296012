import { splitIsoDate } from '../date/isoDate';
import type { IsoDate } from '../date/isoDate';
import type { DayEntry, Reading } from '../day/dayEntry';
import { formatDayAndMonth, formatWeekday } from '../i18n/formatDate';
import { formatFast } from '../i18n/formatFast';
import { dateMessages } from '../i18n/messages/dateMessages';
import { liturgyMessages } from '../i18n/messages/liturgyMessages';
import { isListedFeast } from '../month/monthFeasts';
import { getReadingGroupId, groupReadings } from '../scripture/readingGroups';
import type { Language } from '../settings/settings';
import type { WidgetDay } from './widgetTimeline';

/** Two lines of the medium widget. */
const MAX_TITLE_LENGTH = 46;
/** One line of the medium widget. */
const MAX_READINGS_LENGTH = 50;
/** One line of the small widget. */
const MAX_WORD_LENGTH = 15;
const MAX_READING_LINE_COUNT = 2;

/** The Liturgy's readings, or without a Liturgy the other services'. A long list keeps the first of each group. */
function describeReadings(readings: readonly Reading[]): Pick<WidgetDay, 'readings' | 'readingLines'> {
  const liturgyReadings = readings.filter(({ service }) => service === 'liturgy');
  const groups = groupReadings(liturgyReadings.length > 0 ? liturgyReadings : readings, getReadingGroupId);
  const referenceGroups = groups.map((group) => group.readings.map(({ ref }) => ref));
  const references = referenceGroups.flat();
  const firstReferences = referenceGroups.flatMap((group) => group.slice(0, 1));
  const fullText = references.join(' · ');
  return {
    readings: fullText.length <= MAX_READINGS_LENGTH ? fullText : firstReferences.join(' · '),
    // The Epistle and the Gospel are the last groups.
    readingLines:
      groups.length > 1
        ? firstReferences.slice(-MAX_READING_LINE_COUNT)
        : references.slice(0, MAX_READING_LINE_COUNT),
  };
}

function getShortTitleScale(shortTitle: string): number {
  const maxWordLength = Math.max(...shortTitle.split(/[\s-]/).map((word) => word.length));
  return Math.min(1, MAX_WORD_LENGTH / maxWordLength);
}

/** `day` is `today` or the day after it. */
export function describeWidgetDay(day: DayEntry, today: IsoDate, language: Language): WidgetDay {
  const messages = dateMessages[language];
  const isRussianEdition = day.edition === 'ru';
  const { month, day: dayOfMonth } = splitIsoDate(day.date);
  const relativeDay = day.date === today ? messages.today : messages.tomorrow;
  const civilLine = `${relativeDay} · ${formatDayAndMonth(day.date, language)}`;
  const oldStyleDate = formatDayAndMonth(day.oldStyleDate, language);
  const signPrefix = day.printedSign ? `${day.printedSign.symbol} ` : '';
  const shortTitle = day.shortTitle ?? day.feastTitle;
  const colourName = liturgyMessages[language].colours[day.colour];
  const fastName = formatFast(day.fast, day.edition, language);
  return {
    relativeDay,
    dateLine: isRussianEdition ? `${civilLine} / ${oldStyleDate}` : civilLine,
    shortDateLine: `${relativeDay} · ${dayOfMonth} ${messages.shortMonths[month - 1]}`,
    dayOfMonth: String(dayOfMonth),
    month: messages.monthsInDate[month - 1] ?? '',
    weekday: formatWeekday(day.date, language),
    oldStyleLine: isRussianEdition
      ? `${relativeDay} · ${messages.formatShortOldStyle(oldStyleDate)}`
      : relativeDay,
    title: signPrefix + (day.feastTitle.length <= MAX_TITLE_LENGTH ? day.feastTitle : shortTitle),
    shortTitle: signPrefix + shortTitle,
    shortTitleScale: getShortTitleScale(shortTitle),
    feastSign: isRussianEdition && isListedFeast(day, day.edition) ? day.feastSign : 0,
    colourName,
    fast: day.fast,
    fastName,
    colourAndFast: `${colourName} · ${fastName.toLowerCase()}`,
    ...describeReadings(day.readings),
  };
}
