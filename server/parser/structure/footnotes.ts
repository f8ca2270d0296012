import { createPlainRun, getNumberLabel, isNumberedAnchor, replaceInRuns } from '../markup/paragraph';
import type { Container, Paragraph, SourceRun } from '../markup/paragraph';

export interface SourceFootnote {
  id: string;
  paragraphs: Paragraph[];
}

/** The anchor names of a footnote's body in the mirror, the 2022 site and the early archive. */
const BODY_ANCHOR_NAME = /^(?:ln-note-\d+|txt\d+|sdfootnote\d+sym)$/;
const PLAIN_LABEL = /^\[?(\d{1,3})\]?\s/;
const BRACKETED_MARKER = /\[(\d{1,3})\]/g;

function isInside(paragraph: Paragraph, ancestor: Container | null): boolean {
  let { container } = paragraph;
  while (container !== null && container !== ancestor) container = container.parent;
  return container === ancestor;
}

/** Replaces each marker, a numbered anchor or a plain "[3]", whose number `isFootnoteId` accepts. */
function linkMarkers(runs: SourceRun[], isFootnoteId: (id: string) => boolean): SourceRun[] {
  const createMarker = (id: string | null | undefined): SourceRun | null =>
    id && isFootnoteId(id) ? { ...createPlainRun(id), link: { kind: 'footnote', id } } : null;
  const linkedRuns = runs.map((run) =>
    isNumberedAnchor(run) ? (createMarker(getNumberLabel(run)) ?? run) : run,
  );
  return replaceInRuns(linkedRuns, BRACKETED_MARKER, ([, id], { link }) => (link ? null : createMarker(id)));
}

function listMarkerIds(runs: SourceRun[]): string[] {
  return linkMarkers(runs, () => true).flatMap(({ link }) => (link?.kind === 'footnote' ? link.id : []));
}

interface Label {
  id: string;
  /** `named`: an anchor of a known markup; `marked`: another anchor or a superscript; `plain`: text. */
  form: 'named' | 'marked' | 'plain';
}

function readLabel({ runs: [firstRun] }: Paragraph): Label | null {
  if (!firstRun) return null;
  const { link, isSuperscript, text } = firstRun;
  const id = getNumberLabel(firstRun);
  if (id && link?.kind === 'anchor')
    return { id, form: BODY_ANCHOR_NAME.test(link.name) ? 'named' : 'marked' };
  if (id && isSuperscript) return { id, form: 'marked' };
  const plainId = id ?? PLAIN_LABEL.exec(text)?.[1];
  return plainId ? { id: plainId, form: 'plain' } : null;
}

function removeLabel(paragraph: Paragraph): Paragraph {
  const runs = paragraph.runs.map((run, index) =>
    index === 0 ? { ...run, text: run.text.replace(/^\[?\d+\]?\s*/, '') } : run,
  );
  const textIndex = runs.findIndex((run) => run.text.trim() !== '');
  return { ...paragraph, runs: textIndex < 0 ? [] : runs.slice(textIndex) };
}

/** Finds the paragraphs of each footnote, its number included. */
function findFootnoteBodies(paragraphs: Paragraph[]): Map<string, Paragraph[]> {
  const bodies = new Map<string, Paragraph[]>();
  const markerIds = new Set<string>();
  let current: { label: Label; container: Container | null; body: Paragraph[] } | null = null;

  function startsFootnote(label: Label, { followsHorizontalRule }: Paragraph): boolean {
    if (bodies.has(label.id)) return false;
    if (label.form === 'named') return true;
    if (label.form === 'marked') return current !== null || followsHorizontalRule || markerIds.has(label.id);
    if (current) return current.label.form === 'plain' && Number(label.id) === Number(current.label.id) + 1;
    return followsHorizontalRule && markerIds.has(label.id);
  }

  for (const paragraph of paragraphs) {
    const label = readLabel(paragraph);
    if (label && startsFootnote(label, paragraph)) {
      current = { label, container: paragraph.container, body: [paragraph] };
      bodies.set(label.id, current.body);
    } else if (current && isInside(paragraph, current.container)) {
      current.body.push(paragraph);
    } else {
      current = null;
      for (const id of listMarkerIds(paragraph.runs)) markerIds.add(id);
    }
  }
  return bodies;
}

/**
 * Separates the footnotes from the text and links their markers. A footnote that no marker leads to
 * stays in the text as a note; a marker without a footnote stays as it is printed.
 */
export function extractFootnotes(paragraphs: Paragraph[]): {
  text: Paragraph[];
  footnotes: SourceFootnote[];
} {
  const bodies = findFootnoteBodies(paragraphs);
  const reachableIds = new Set<string>();
  const linkParagraph = (paragraph: Paragraph, ownId?: string): Paragraph => {
    const runs = linkMarkers(paragraph.runs, (id) => id !== ownId && bodies.has(id));
    for (const { link } of runs) if (link?.kind === 'footnote') reachableIds.add(link.id);
    return { ...paragraph, runs };
  };

  const footnoteIds = new Map([...bodies].flatMap(([id, body]) => body.map((paragraph) => [paragraph, id])));
  const linkedParagraphs = paragraphs.map((paragraph) =>
    footnoteIds.has(paragraph) ? paragraph : linkParagraph(paragraph),
  );

  // The iteration also visits the ids that a footnote's own markers add to the set.
  const linkedBodies = new Map<string, Paragraph[]>();
  for (const id of reachableIds) {
    const body = bodies.get(id) ?? [];
    linkedBodies.set(
      id,
      body.map((paragraph, index) => linkParagraph(index === 0 ? removeLabel(paragraph) : paragraph, id)),
    );
  }

  const unreachableNote: Container = { parent: null };
  return {
    text: linkedParagraphs.flatMap((paragraph) => {
      const id = footnoteIds.get(paragraph);
      if (id === undefined) return paragraph;
      return reachableIds.has(id) ? [] : { ...paragraph, note: unreachableNote };
    }),
    footnotes: [...bodies.keys()].flatMap((id) => {
      const body = linkedBodies.get(id);
      return body ? { id, paragraphs: body } : [];
    }),
  };
}
