import { encode } from 'html-entities';

import type { Commemoration } from '../../calendar/commemoration';
import type { Weekday } from '../../date/dayNumber';
import type { Edition, Footnote, Section } from '../../day/dayEntry';
import { FOOTNOTE_ATTRIBUTE } from '../../day/instructionMarkup';
import { formatMonthDay } from '../../i18n/formatDate';
import { capitalizeText } from '../../utils/capitalizeText';
import type {
  Citation,
  PlannedParagraph,
  PlannedOrder,
  PlannedService,
  ServiceId,
  ServicePlan,
} from '../servicePlan';
import type { PhraseBook } from './phraseBook';
import { renderStep } from './renderStep';
import { ROMANIAN_PHRASES } from './romanian/romanianPhrases';
import { RUSSIAN_PHRASES } from './russian/russianPhrases';

interface RenderedPlan {
  preambleHtml: string;
  /** The sections of each order of the plan. */
  orders: Section[][];
  footnotes: Footnote[];
}

interface RenderContext {
  phrases: PhraseBook;
  weekday: Weekday;
  /** Grows as citations are rendered. */
  footnotes: Footnote[];
}

const PHRASE_BOOKS: Record<Edition, PhraseBook> = { ru: RUSSIAN_PHRASES, ro: ROMANIAN_PHRASES };

const SECTION_PROPERTIES: Record<ServiceId, Omit<Section, 'html'>> = {
  vespers: { kinds: ['vespers'], servedOn: 'eve' },
  greatVespers: { kinds: ['vespers'], servedOn: 'eve' },
  anticipatedVespers: { kinds: ['vespers'], servedOn: 'eve' },
  greatCompline: { kinds: ['compline'], servedOn: 'eve' },
  matins: { kinds: ['matins'], servedOn: 'day' },
  matinsAtVigil: { kinds: ['matins'], servedOn: 'eve' },
  hours: { kinds: ['hours'], servedOn: 'day' },
  royalHours: { kinds: ['hours', 'typika'], servedOn: 'day' },
  liturgyOfChrysostom: { kinds: ['liturgy'], servedOn: 'day' },
  liturgyOfBasil: { kinds: ['liturgy'], servedOn: 'day' },
  noLiturgy: { kinds: ['liturgy'], servedOn: 'day' },
  vesperalLiturgy: { kinds: ['vespers', 'liturgy'], servedOn: 'day' },
  vespersOfFeast: { kinds: ['vespers'], servedOn: 'day' },
};

/** Returns the marker of the new footnote. */
function addFootnote(citation: Citation, { phrases, footnotes }: RenderContext): string {
  const subject =
    citation.chapter === 48
      ? formatMonthDay(citation.menaionDate, phrases.language)
      : phrases.chapterTitles[citation.chapter];
  const id = String(footnotes.length + 1);
  footnotes.push({
    id,
    html: `<p>${citation.isAnalogy ? `${phrases.compare} ` : ''}${phrases.citeChapter(citation.chapter, subject)}</p>`,
  });
  return `<a ${FOOTNOTE_ATTRIBUTE}="${id}">${id}</a>`;
}

function mergeAdjacentRemarks(clause: string): string {
  return clause.replace(/\) \(/g, '; ');
}

function endSentence(clause: string): string {
  return clause.endsWith(':') || clause.endsWith('...</i>') ? clause : `${clause}.`;
}

/** The first clause continues the sentence that a service or a dedication branch opens. */
function renderParagraph(
  { steps, dedications, citation }: PlannedParagraph,
  serviceOpening: string,
  context: RenderContext,
): string {
  const { phrases } = context;
  const opening = dedications ? phrases.formatDedicationOpening(dedications) : serviceOpening;
  const sentences = steps
    .flatMap((step) => renderStep(step, phrases, dedications !== undefined))
    .map((clause, index) => (index === 0 && opening ? `${opening} ${clause}` : capitalizeText(clause)))
    .map(mergeAdjacentRemarks)
    .map(endSentence);
  return `<p>${sentences.join(' ')}${citation ? addFootnote(citation, context) : ''}</p>`;
}

function renderService({ id, paragraphs }: PlannedService, context: RenderContext): Section {
  const opening = context.phrases.formatServiceOpening(id, context.weekday);
  const html = paragraphs.map((paragraph, index) =>
    renderParagraph(paragraph, index === 0 ? opening : '', context),
  );
  return { ...SECTION_PROPERTIES[id], html: html.join('') };
}

function joinTitles(commemorations: Commemoration[]): string {
  return commemorations.map(({ title }) => encode(title)).join('; ');
}

function renderOrderSummary(order: PlannedOrder, orderIndex: number | null, phrases: PhraseBook): string {
  const titles = joinTitles(order.servedCommemorations);
  return `<p>${phrases.describeOrder(order, orderIndex)}${titles && `: ${titles}`}.</p>`;
}

/** Words `plan` in the rubrical style of `language`, in the markup of `instructionMarkup.ts`. */
export function renderServicePlan(
  { orders, weekday, unsungCommemorations }: ServicePlan,
  language: Edition,
): RenderedPlan {
  const phrases = PHRASE_BOOKS[language];
  const context: RenderContext = { phrases, weekday, footnotes: [] };
  const summaries = orders.map((order, index) =>
    renderOrderSummary(order, orders.length > 1 ? index : null, phrases),
  );
  if (unsungCommemorations.length > 0) {
    summaries.push(`<p>${phrases.unsungServices}: ${joinTitles(unsungCommemorations)}.</p>`);
  }
  return {
    preambleHtml: `${summaries.join('')}<aside><p>${phrases.notice}</p></aside>`,
    orders: orders.map(({ services }) => services.map((service) => renderService(service, context))),
    footnotes: context.footnotes,
  };
}
