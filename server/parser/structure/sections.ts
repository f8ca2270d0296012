import { SERVICE_KINDS } from '../../../src/core/day/dayEntry';
import type { ServiceKind } from '../../../src/core/day/dayEntry';
import { normalizeWording } from '../markup/normalizeWording';
import type { Paragraph } from '../markup/paragraph';
import { listNamedServices, matchOpening } from './serviceOpenings';
import type { Opening } from './serviceOpenings';

export interface SourceSection {
  /** Empty when no service could be recognised. */
  kinds: ServiceKind[];
  paragraphs: Paragraph[];
}

interface SectionedText {
  /** What precedes the first service. */
  introduction: Paragraph[];
  sections: SourceSection[];
}

const NINTH_HOUR = /^(?:На |Час )?9-/;
const VESPERS_OPENING: Opening = { kind: 'vespers', kinds: ['vespers'], form: 'heading' };

/** The fallback for unknown wording: a bold name of a service that comes later in the daily cycle. */
function matchBoldOpening({ runs }: Paragraph, current: SourceSection | undefined): Opening | null {
  const boldRun = runs.find((run) => run.isBold);
  const currentKind = current?.kinds.at(-1);
  if (!boldRun || !currentKind || / не |не положено/.test(boldRun.text)) return null;
  const [kind] = listNamedServices(normalizeWording(boldRun.text));
  const isLater = kind && SERVICE_KINDS.indexOf(kind) > SERVICE_KINDS.indexOf(currentKind);
  return isLater && boldRun !== runs[0] ? { kind, kinds: [kind], form: 'narrative' } : null;
}

/** The opening of `paragraph`, or null when it has none that is valid after the `current` section. */
function findOpening(paragraph: Paragraph, current: SourceSection | undefined): Opening | null {
  if (paragraph.note) return null;
  const opening = matchOpening(paragraph.wording) ?? matchBoldOpening(paragraph, current);
  if (opening?.form === 'singleHour') {
    if (current?.kinds.includes('matins')) return opening;
    return !current && NINTH_HOUR.test(paragraph.wording) ? VESPERS_OPENING : null;
  }
  // «Литургия Преждеосвященных Даров.» before the first service is a summary of the day.
  const isSummary = !current && opening?.form !== 'rubric' && opening?.kind === 'liturgy';
  return isSummary ? null : opening;
}

/** After «Часы, изобразительны и вечерня…», a heading or a bold rubric gives one of them its own section. */
function splitsCombinedSection(opening: Opening, paragraph: Paragraph, current: SourceSection): boolean {
  const isProminent = opening.form === 'heading' || (opening.form === 'rubric' && paragraph.runs[0]?.isBold);
  return isProminent === true && current.kinds.indexOf(opening.kind) > 0;
}

/** Every paragraph that opens no service stays in the current section. */
export function splitSections(paragraphs: Paragraph[]): SectionedText {
  const introduction: Paragraph[] = [];
  const sections: SourceSection[] = [];

  for (const paragraph of paragraphs) {
    const current = sections.at(-1);
    const opening = findOpening(paragraph, current);
    if (!opening) {
      (current?.paragraphs ?? introduction).push(paragraph);
    } else if (!current?.kinds.includes(opening.kind)) {
      sections.push({ kinds: [...opening.kinds], paragraphs: [paragraph] });
    } else if (splitsCombinedSection(opening, paragraph, current)) {
      const remainingKinds = current.kinds.splice(current.kinds.indexOf(opening.kind));
      sections.push({ kinds: [...new Set([...remainingKinds, ...opening.kinds])], paragraphs: [paragraph] });
    } else {
      current.kinds = [...new Set([...current.kinds, ...opening.kinds])];
      current.paragraphs.push(paragraph);
    }
  }
  return { introduction, sections };
}
