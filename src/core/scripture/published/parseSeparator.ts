import type { ServiceKind } from '../../day/dayEntry';
import { MARKER_PATTERN } from './extractInlineFootnotes';

/** What follows a reference and still describes it: «(Недели 29-й)*» or «– за понедельник». */
export interface Suffix {
  markers: string[];
  remark: string | null;
  /** Applies to the Epistle and the Gospel before it. */
  groupLabel: string | null;
}

/** What introduces a reference: «Лит. – Свт.:» or «Если совершается служба…, то на утрене читается». */
export interface Heading {
  markers: string[];
  service: ServiceKind | null;
  label: string | null;
  /** The clause from «Если» to «, то». */
  condition: string | null;
  /** True inside a sentence that began before the previous reference: «, а на литургии – …». */
  continuesSentence: boolean;
}

const TRANSFER_SUFFIX_PATTERN = /^ ?[-–—] (за [а-я]+?) ?и ?(?=за |[а-я]+:)/;
/** Ends at the first punctuation mark outside parentheses, or where a sentence or an alternative begins. */
const SUFFIX_PATTERN = /^(?:\([^()]*\)|(?!Если|Чтения|или )[^.,;:(])*/;

const CONDITION_END_PATTERN = /,? то | (?=на утрене читается|на литургии . чтения)/;
/** Longer text before a colon is a sentence. */
const MAX_LABEL_LENGTH = 60;
/** Bounds the backtracking of the patterns below. */
const MAX_HEADING_LENGTH = 600;

const SERVICE_HEADINGS: [pattern: RegExp, service: ServiceKind][] = [
  [/(?:Утр\.|Утреня)[-–—.: ]+/, 'matins'],
  [/Лит\.[-–—.: ]*|Литургия ?[-–—:]/, 'liturgy'],
  [/На веч(?:\.|ерне(?=[^.]*:))[-–—: ]*|^веч [-–—]/, 'vespers'],
  // A lookahead, so that the number of the Hour stays in the label.
  [/(?=На \d-м часе)/, 'hours'],
];

const SERVICE_PHRASES: [pattern: RegExp, service: ServiceKind][] = [
  [/на утрене/, 'matins'],
  [/на литургии/, 'liturgy'],
  [/на вечерне/, 'vespers'],
];

function extractMarkers(markedText: string): { markers: string[]; text: string } {
  return {
    markers: markedText.match(MARKER_PATTERN) ?? [],
    text: markedText.replace(MARKER_PATTERN, '').replace(/ +/g, ' '),
  };
}

function parseLabel(text: string): string | null {
  const gospelOrdinal = /(Ев\. )?(\d{1,2}-е)[.,:] ?$/.exec(text);
  if (gospelOrdinal) return gospelOrdinal[1] ? `Ев. ${gospelOrdinal[2]}` : `${gospelOrdinal[2]} Евангелие`;

  const labelEnd = text.search(/:(?: ?\d\.)? ?$/);
  if (labelEnd < 0) return null;
  // A full stop ends a sentence only when it is doubled or follows a word too long to be an abbreviation.
  const lastSentence =
    text
      .slice(0, labelEnd)
      .split(/\.\.(?=.)|[а-я]{8}\. /)
      .at(-1) ?? '';
  const label = lastSentence.replace(/^[-–—.,;) ]*(?:и )?|[\d ]+$/g, '').replace(/^\((.*)\)$/, '$1');
  return label && label.length <= MAX_LABEL_LENGTH ? label : null;
}

/** «на литургии – чтения дня и святителя:» lists the ordinary readings too, but cites only the saint's. */
function parseClauseLabel(clause: string): string | null {
  return (
    /^.*(?:чтения|паримии) (?:[^:]*?(?:дня|за |Недели )[^:]*? и )?([^:]+): ?$/.exec(clause)?.[1]?.trim() ??
    null
  );
}

export function parseHeading(markedText: string): Heading {
  const { markers, text } = extractMarkers(markedText.slice(-MAX_HEADING_LENGTH));

  const conditionIndex = Math.max(text.lastIndexOf('Если '), text.lastIndexOf('При '));
  const [condition, consequence] =
    conditionIndex < 0 ? [] : text.slice(conditionIndex).split(CONDITION_END_PATTERN);
  const continuesSentence = /^ ?,? ?(?:а на|или) |на литургии . чтения/.test(text);

  for (const [pattern, service] of SERVICE_HEADINGS) {
    const match = pattern.exec(text);
    if (!match || match.index < conditionIndex) continue;
    const label = parseLabel(text.slice(match.index + match[0].length));
    return { markers, service, label, condition: null, continuesSentence: false };
  }

  const clause = consequence ?? (continuesSentence ? text : '');
  const service = SERVICE_PHRASES.find(([pattern]) => pattern.test(clause))?.[1] ?? null;
  return {
    markers,
    service,
    label: service ? parseClauseLabel(clause) : parseLabel(text),
    condition: condition && consequence !== undefined ? `${condition}.` : null,
    continuesSentence,
  };
}

/** Splits the text between two references into the first one's suffix and the second one's heading. */
export function parseSeparator(separator: string): { suffix: Suffix; heading: Heading } {
  const transfer = TRANSFER_SUFFIX_PATTERN.exec(separator);
  const suffixText = (transfer ?? SUFFIX_PATTERN.exec(separator))?.[0] ?? '';
  const { markers, text } = extractMarkers(suffixText);
  const remark = /Недели [^()]+|(?<![а-я])о [А-я]+|под зачало/.exec(text)?.[0].trim() ?? null;
  return {
    suffix: { markers, remark, groupLabel: transfer?.[1] ?? null },
    heading: parseHeading(separator.slice(suffixText.length)),
  };
}
