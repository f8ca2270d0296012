import { normalizeWording } from './normalizeWording';
import { createPlainRun, isNumberedAnchor, joinRuns } from './paragraph';
import type { Container, Link, Paragraph, ParagraphRole, SourceRun } from './paragraph';
import { walkHtml } from './walkHtml';
import type { Attributes, HtmlVisitor } from './walkHtml';

const createTagSet = (tagNames: string) => new Set(tagNames.split(' '));

const CONTAINER_TAGS = createTagSet('div section article aside footer');
const BLOCK_TAGS = new Set([
  ...CONTAINER_TAGS,
  ...createTagSet('p h1 h2 h3 h4 h5 h6 blockquote pre center address hr header main nav details summary'),
  ...createTagSet('ul ol li dl dt dd table caption tr figure figcaption'),
]);
const CELL_TAGS = createTagSet('td th');
const BOLD_TAGS = createTagSet('b strong h1 h2 h3 h4 h5 h6 th');
const ITALIC_TAGS = createTagSet('i em');
/** Elements whose content is code or metadata. */
const NON_TEXT_TAGS = createTagSet('script style title');

const CELL_SEPARATOR = ' | ';
const NOTE_CLASS = 'ln-emb-note';
const ROLES_BY_CLASS = new Map<string, ParagraphRole>([
  ['ln-head', 'header'],
  ['ln-day-head', 'header'],
  ['reading', 'readings'],
  ['m-note', 'serviceNote'],
]);

/** The state that an element's content inherits. */
interface Scope extends Omit<SourceRun, 'text'> {
  isText: boolean;
  role: ParagraphRole | null;
  container: Container | null;
  note: Container | null;
  /** Null outside `<ol>`. */
  orderedList: { nextNumber: number } | null;
}

const ROOT_SCOPE: Scope = {
  isBold: false,
  isItalic: false,
  isSuperscript: false,
  link: null,
  isText: true,
  role: null,
  container: null,
  note: null,
  orderedList: null,
};

function createLink({ href = '', id, name }: Attributes): Link {
  const anchorName = id ?? name ?? '';
  // A browser that saves a page rewrites `#txt1` to an absolute URL.
  const isSavedAnchor = anchorName !== '' && href.includes('#');
  const url = href.trim();
  return /^https?:\/\/\S+$/.test(url) && !isSavedAnchor
    ? { kind: 'external', url }
    : { kind: 'anchor', name: anchorName };
}

function createScope(parent: Scope, tagName: string, attributes: Attributes): Scope {
  const scope = { ...parent };
  if (BOLD_TAGS.has(tagName)) scope.isBold = true;
  if (ITALIC_TAGS.has(tagName)) scope.isItalic = true;
  if (NON_TEXT_TAGS.has(tagName)) scope.isText = false;
  if (CONTAINER_TAGS.has(tagName)) scope.container = { parent: parent.container };
  if (tagName === 'sup') scope.isSuperscript = true;
  if (tagName === 'a') scope.link = createLink(attributes);
  if (tagName === 'ol') scope.orderedList = { nextNumber: Number(attributes.start) || 1 };
  if (tagName === 'ul') scope.orderedList = null;
  for (const className of attributes.class?.split(/\s+/) ?? []) {
    scope.role = ROLES_BY_CLASS.get(className) ?? scope.role;
    if (className === NOTE_CLASS) scope.note = { parent: null };
  }
  return scope;
}

function hasSameStyle(run: SourceRun, scope: Scope): boolean {
  return (
    run.isBold === scope.isBold &&
    run.isItalic === scope.isItalic &&
    run.isSuperscript === scope.isSuperscript &&
    run.link === scope.link
  );
}

/** The separator has the styles that the text on both of its sides has. */
function createSeparatorRun(text: string, previousRun: SourceRun, scope: Scope): SourceRun {
  return {
    text,
    isBold: previousRun.isBold && scope.isBold,
    isItalic: previousRun.isItalic && scope.isItalic,
    isSuperscript: previousRun.isSuperscript && scope.isSuperscript,
    link: previousRun.link === scope.link ? scope.link : null,
  };
}

class ParagraphCollector implements HtmlVisitor {
  readonly paragraphs: Paragraph[] = [];
  private readonly parentScopes: Scope[] = [];
  private scope = ROOT_SCOPE;
  private runs: SourceRun[] = [];
  /** The scope of the current paragraph's first text. */
  private paragraphScope = ROOT_SCOPE;
  /** A space or a cell separator, written only if more text follows in the paragraph. */
  private pendingSeparator = '';
  private pendingListMarker = '';
  private followsLineBreak = false;
  private followsHorizontalRule = false;

  openElement(tagName: string, attributes: Attributes): void {
    if (BLOCK_TAGS.has(tagName)) this.endParagraph();
    if (tagName === 'br') this.endLine();
    if (tagName === 'hr') this.followsHorizontalRule = true;
    if (tagName === 'li') {
      const { orderedList } = this.scope;
      this.pendingListMarker = orderedList ? `${orderedList.nextNumber++}. ` : '• ';
    }
    if (CELL_TAGS.has(tagName)) this.pendingSeparator = CELL_SEPARATOR;
    this.parentScopes.push(this.scope);
    this.scope = createScope(this.scope, tagName, attributes);
  }

  closeElement(tagName: string): void {
    if (BLOCK_TAGS.has(tagName)) this.endParagraph();
    if (tagName === 'li') this.pendingListMarker = '';
    this.scope = this.parentScopes.pop() ?? ROOT_SCOPE;
  }

  addText(sourceText: string): void {
    if (!this.scope.isText) return;
    const text = sourceText.trim().replace(/[ \t\r\n]{2,}|[\t\r\n]/g, ' ');
    this.addSpace(sourceText.charAt(0));
    if (text === '') return;
    this.appendRun(text);
    this.addSpace(sourceText.slice(-1));
  }

  endParagraph(): void {
    const { runs, followsLineBreak, followsHorizontalRule } = this;
    this.followsLineBreak = false;
    if (runs.length === 0) return;
    const { role, container, note } = this.paragraphScope;
    const wording = normalizeWording(joinRuns(runs.filter((run) => !isNumberedAnchor(run))));
    if (this.pendingListMarker !== '') runs.unshift(createPlainRun(this.pendingListMarker));
    this.paragraphs.push({ runs, wording, role, container, note, followsLineBreak, followsHorizontalRule });
    this.runs = [];
    this.pendingListMarker = '';
    this.followsHorizontalRule = false;
  }

  /** Two `<br>` in a row end the paragraph. */
  private endLine(): void {
    const hasText = this.runs.length > 0;
    this.endParagraph();
    this.followsLineBreak = hasText;
  }

  private addSpace(character: string): void {
    if (/\s/.test(character)) this.pendingSeparator ||= character === '\u00a0' ? character : ' ';
  }

  private appendRun(text: string): void {
    const lastRun = this.runs.at(-1);
    const separator = this.pendingSeparator;
    this.pendingSeparator = '';
    if (lastRun && hasSameStyle(lastRun, this.scope)) {
      lastRun.text += separator + text;
      return;
    }
    if (!lastRun) this.paragraphScope = this.scope;
    else if (separator !== '') this.runs.push(createSeparatorRun(separator, lastRun, this.scope));
    const { isBold, isItalic, isSuperscript, link } = this.scope;
    this.runs.push({ text, isBold, isItalic, isSuperscript, link });
  }
}

/** Flattens any HTML to paragraphs of styled text. Only scripts, styles and comments are discarded. */
export function readParagraphs(html: string): Paragraph[] {
  const collector = new ParagraphCollector();
  walkHtml(html, collector);
  collector.endParagraph();
  return collector.paragraphs;
}
