import type { Commemoration } from '../calendar/commemoration';
import type { OtherName, Person } from './person';
import { SANCTITY_TITLES } from './sanctity';

const OTHER_NAME_LABELS: Record<OtherName['kind'], string> = {
  variant: 'Другое имя',
  secular: 'В миру',
  baptismal: 'В Крещении',
  monastic: 'В иночестве',
  schema: 'В схиме',
};

const OCCASION_PATTERN =
  /^(.* мощей|Преставление|Прославление|Рождество|Убиение|Колесование|Воспоминание чуда|Избрание .* престол)/;

/** «Преподобный». */
export function getSanctityTitle({ sanctity, gender }: Person): string {
  return SANCTITY_TITLES[sanctity][gender];
}

/** «Сергий Радонежский». */
export function formatPersonName({ name, epithet }: Person): string {
  return epithet ? `${name} ${epithet}` : name;
}

function isCentury(year: string): boolean {
  return /[IVX]/.test(year);
}

/** Adds the unit: «ок. 335 г.», «IV–V вв.», «IX в. до Р. Х.». */
function formatYear(year: string): string {
  const isRange = /[–-]/.test(year);
  const unit = (isCentury(year) ? 'в' : 'г').repeat(isRange ? 2 : 1);
  return year.replace(/( до Р\. Х\.)?$/, `\u00a0${unit}.$1`);
}

/** The line that tells namesakes apart: «Священномученик · пресвитер · 1937 г.». */
export function summarizePerson(person: Person): string {
  const { office, year } = person;
  return [getSanctityTitle(person), office, year && formatYear(year)].filter(Boolean).join(' · ');
}

/** States the facts of the record in Russian sentences. */
export function describePerson(person: Person): string {
  const { name, epithet, office, year, otherNames = [] } = person;
  // «Сергий, игумен Радонежский» states the epithet once.
  const epithetWords = epithet?.split(' ').filter((word) => word === 'и' || !office?.includes(word)) ?? [];
  const fullName = [getSanctityTitle(person), name, ...epithetWords].join(' ').replace(/,$/, '');
  return [
    office ? `${fullName}, ${office}.` : `${fullName}.`,
    ...otherNames.map((otherName) => `${OTHER_NAME_LABELS[otherName.kind]} – ${otherName.name}.`),
    ...(year ? [`${isCentury(year) ? 'Время жизни' : 'Время кончины'} – ${formatYear(year)}`] : []),
  ].join(' ');
}

/** What tells a memorial from the person's others: «Обретение мощей», a feast or a group. Undefined for a plain one. */
export function describeOccasion({ kind, title, shortTitle, isPlural }: Commemoration): string | undefined {
  if (kind !== 'saint') return shortTitle ?? title;
  return OCCASION_PATTERN.exec(title)?.[0] ?? (isPlural ? (shortTitle ?? title) : undefined);
}
