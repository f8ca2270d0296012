import type { Edition, Footnote } from '../day/dayEntry';

export interface DocumentSection {
  title: string;
  /** When the service is held. */
  caption: string;
  html: string;
}

/** The HTML fields are in the markup of `instructionMarkup.ts`. */
export interface InstructionContent {
  kind: 'instructions';
  edition: Edition;
  preambleHtml: string | null;
  sections: DocumentSection[];
  /** Null when the document has no margin column. */
  marginFootnotes: Footnote[] | null;
  /** Precedes a marker's number in its accessibility label. */
  footnoteLabel: string;
}

/** Every field is plain text. */
export interface ReadAloudText {
  rubric: string;
  announcement: string | null;
  verses: { label: string; text: string }[];
  /** The script of the announcement and the verses. */
  script: 'church' | 'civil';
}

export type DocumentContent = InstructionContent | ({ kind: 'reading' } & ReadAloudText);
