import type {
  DocumentContent,
  DocumentSection,
  InstructionContent,
  ReadAloudText,
} from '../../../core/document/documentContent';
import { createElement, NO_BREAK_SPACE } from './dom';
import { renderMarkup } from './renderMarkup';

function renderHeading({ title, caption }: DocumentSection): HTMLElement {
  const titleElement = createElement('span', 'title', title);
  return createElement('h2', '', createElement('span', '', titleElement, `${NO_BREAK_SPACE}· ${caption}`));
}

function renderInstructions({ preambleHtml, sections, footnoteLabel }: InstructionContent): Node[] {
  const sectionElements = sections.map((section) =>
    createElement('section', '', renderHeading(section), ...renderMarkup(section.html, footnoteLabel)),
  );
  if (!preambleHtml) return sectionElements;
  return [
    createElement('section', 'preamble', ...renderMarkup(preambleHtml, footnoteLabel)),
    ...sectionElements,
  ];
}

function renderReading({ rubric, announcement, verses, script }: ReadAloudText): Node[] {
  const verseNodes = verses.flatMap(({ label, text }) => [
    createElement('sup', 'verse-number', label + NO_BREAK_SPACE),
    `${text} `,
  ]);
  const scripture = createElement('section', `${script}-script`, createElement('p', '', ...verseNodes));
  if (announcement) scripture.prepend(createElement('p', 'announcement', announcement));
  return [createElement('section', '', createElement('p', 'rubric', rubric)), scripture];
}

export function renderContent(content: DocumentContent): Node[] {
  return content.kind === 'instructions' ? renderInstructions(content) : renderReading(content);
}
