import type { Section } from '../../day/dayEntry';
import { formatSectionTime, formatSectionTitle } from '../sectionHeading';

const SUNDAY_DATE = '2026-11-22';
const section: Section = { kinds: ['hours', 'typika'], servedOn: 'day', html: '' };

it('names every service of a section', () => {
  expect(formatSectionTitle(section, 'ru')).toBe('Часы, Изобразительны');
});

it.each([
  ['eve', 'ru', 'в субботу вечером'],
  ['day', 'ru', 'в воскресенье'],
  ['eve', 'ro', 'sâmbătă seara'],
] as const)(
  'says when a Sunday section with servedOn "%s" is held, in %s',
  (servedOn, language, expected) => {
    expect(formatSectionTime({ ...section, servedOn }, SUNDAY_DATE, language)).toBe(expected);
  },
);
