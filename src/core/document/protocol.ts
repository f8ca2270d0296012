import type { KeyEvent } from '../dependencies/keyEvents';
import type { Dedication } from '../settings/settings';
import type { Palette } from '../theme/palette';
import type { DocumentContent } from './documentContent';
import type { DocumentLayout } from './documentLayout';
import type { DocumentLink } from './documentLink';
import type { PageStep } from './pageKeys';
import type { Page } from './pagination';

/** `flow` shows the whole text at its full height; `paged` shows one page in a fixed viewport. */
export type DocumentMode = 'flow' | 'paged';

export interface DocumentFont {
  family: 'Noto Serif' | 'Inter' | 'Ponomar';
  weight: '400' | '600' | '700';
  style: 'normal' | 'italic';
  base64: string;
}

export interface DocumentAppearance {
  /** Each colour becomes the CSS custom property of the same name. */
  palette: Palette;
  /** Of the body text, in dp, with the text scale applied. */
  fontSize: number;
  dedication: Dedication | null;
}

/** From the app to the document. */
export type HostMessage =
  | { type: 'fonts'; fonts: DocumentFont[] }
  | { type: 'appearance'; appearance: DocumentAppearance }
  | { type: 'content'; contentId: number; content: DocumentContent }
  | { type: 'page'; page: Page };

/** What the user does in the document. */
export type DocumentInput =
  | { type: 'link'; link: DocumentLink }
  /** Paged mode only. `step` is null for a touch that turns no page. */
  | { type: 'touch'; step: PageStep | null }
  /** Paged mode only. */
  | { type: 'key'; event: KeyEvent };

export interface LayoutReport {
  type: 'layout';
  /** Of the `content` message that was measured. */
  contentId: number;
  layout: DocumentLayout;
  /** The height that a page's lines may fill; 0 in flow mode. */
  pageHeight: number;
}

/** From the document to the app. */
export type DocumentMessage = { type: 'ready' } | LayoutReport | DocumentInput;
