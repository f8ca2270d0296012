import type { DocumentContent } from '../../../core/document/documentContent';
import { DOCUMENT_GUTTER } from '../../../core/document/documentMetrics';
import type { DocumentAppearance, DocumentMode, HostMessage } from '../../../core/document/protocol';
import { applyDedication, applyStyleProperties, loadFonts } from './appearance';
import { sendMessage, subscribeToMessages } from './bridge';
import { createElement, listParagraphs } from './dom';
import { hyphenateLongWords } from './hyphenateLongWords';
import { reportLinkPresses } from './links';
import { positionMarginFootnotes, renderMarginFootnotes } from './marginFootnotes';
import type { MarginFootnote } from './marginFootnotes';
import { measureLayout } from './measureLayout';
import { reportPageInput } from './pageInput';
import { renderContent } from './renderContent';
import { renderPage } from './renderPage';

const mode = document.documentElement.dataset.mode as DocumentMode;
/** The whole text. In paged mode it is only measured, and `pageElement` shows a part of it. */
const textElement = createElement('article', 'text');
const pageElement = createElement('article', 'page');
const marginElement = createElement('div', 'margin');

let appearance: DocumentAppearance | null = null;
let contentId: number | null = null;
let paragraphs: HTMLElement[] = [];
let marginFootnotes: MarginFootnote[] = [];
let reportedLayoutKey = '';

function showContent(content: DocumentContent): void {
  const footnotes = content.kind === 'instructions' ? content.marginFootnotes : null;
  document.documentElement.lang = content.kind === 'instructions' ? content.edition : 'ru';
  document.body.classList.toggle('has-margin', footnotes !== null);
  textElement.replaceChildren(...renderContent(content));
  paragraphs = listParagraphs(textElement);
  marginFootnotes = renderMarginFootnotes(textElement, footnotes ?? []);
  marginElement.replaceChildren(...marginFootnotes.map(({ note }) => note));
}

/** Measures the text, unless nothing that affects line breaks or the page height has changed. */
function reportLayout(): void {
  const width = window.innerWidth;
  // A hidden document has no boxes, even while its window retains a width.
  if (contentId === null || !appearance || width === 0 || textElement.clientWidth === 0) return;
  const pageHeight = pageElement.clientHeight;
  const layoutKey = [contentId, appearance.fontSize, width, pageHeight].join();
  if (layoutKey === reportedLayoutKey) return;
  reportedLayoutKey = layoutKey;

  hyphenateLongWords(textElement, (textElement.clientWidth - 2 * DOCUMENT_GUTTER) / appearance.fontSize);
  const layout = measureLayout(textElement, paragraphs);
  const height = Math.max(layout.height, positionMarginFootnotes(marginFootnotes));
  sendMessage({ type: 'layout', contentId, layout: { ...layout, height }, pageHeight });
}

async function handleMessage(message: HostMessage): Promise<void> {
  switch (message.type) {
    case 'fonts':
      return loadFonts(message.fonts);
    case 'page':
      return pageElement.replaceChildren(...renderPage(paragraphs, message.page));
    case 'appearance':
      appearance = message.appearance;
      applyStyleProperties(appearance);
      break;
    case 'content':
      contentId = message.contentId;
      showContent(message.content);
      break;
  }
  applyDedication(paragraphs, appearance?.dedication ?? null);
  reportLayout();
}

document.body.append(textElement, mode === 'paged' ? pageElement : marginElement);
if (mode === 'paged') reportPageInput();
reportLinkPresses();
window.addEventListener('resize', reportLayout);
// The timer moves hyphenation, which resizes the element again, out of the observer's callback.
new ResizeObserver(() => setTimeout(reportLayout)).observe(textElement);
subscribeToMessages(handleMessage);
sendMessage({ type: 'ready' });
