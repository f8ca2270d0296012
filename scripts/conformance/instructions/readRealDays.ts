import { readdirSync } from 'node:fs';

import type { OfficialDaySource } from '../../../server/parser/buildOfficialDay';
import { extractPageContent } from '../../../server/parser/extractPageContent';
import { getReferencePath, readReferenceJson, readReferenceText } from '../../referenceData';

export interface RealDay extends OfficialDaySource {
  /** The instructions, extracted from the file independently of the parser. */
  sourceHtml: string;
}

const PAGE_INSTRUCTIONS = /Версия для печати<\/a>(.*?)<div align='center'>\s*<a [^>]*>&larr;/s;

function readDirectory(directory: string, readDay: (filePath: string) => Omit<RealDay, 'date'>): RealDay[] {
  return readdirSync(getReferencePath(directory)).map((fileName) => ({
    date: fileName.slice(0, 10),
    ...readDay(`${directory}/${fileName}`),
  }));
}

/** The complete days of the reference data: API replies and saved pages. */
export function readRealDays(): RealDay[] {
  const replies = readDirectory('instructions-ru/api', (filePath) => {
    const reply = readReferenceJson<{ content: string; calendar_text: string }>(filePath);
    return { content: reply.content, calendarText: reply.calendar_text, sourceHtml: reply.content };
  });
  const pages = readDirectory('instructions-ru/pages', (filePath) => {
    const pageHtml = readReferenceText(filePath);
    const sourceHtml = PAGE_INSTRUCTIONS.exec(pageHtml)?.[1] ?? '';
    return { content: extractPageContent(pageHtml), calendarText: null, sourceHtml };
  });
  return [...pages, ...replies];
}
