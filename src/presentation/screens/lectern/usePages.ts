import { useRef, useState } from 'react';

import type { TextAnchor } from '../../../core/day/readingPosition';
import { getAnchorContext } from '../../../core/document/anchorContext';
import type { DocumentContent } from '../../../core/document/documentContent';
import { getSectionIndex, START_ANCHOR } from '../../../core/document/documentLayout';
import type { DocumentLayout } from '../../../core/document/documentLayout';
import { findInstructionPosition, resolveAnchor } from '../../../core/document/instructionPosition';
import type { PageStep } from '../../../core/document/pageKeys';
import { findPageIndex, paginateLayout } from '../../../core/document/pagination';
import type { Page } from '../../../core/document/pagination';
import type { LayoutReport } from '../../../core/document/protocol';
import { useAppDispatch } from '../../store/hooks';
import { getReadingPosition, saveReadingPosition } from '../../store/readingPositionsSlice';
import type { LecternText } from './lecternText';

interface Pagination {
  content: DocumentContent | null;
  layout: DocumentLayout;
  pages: Page[];
}

const EMPTY_PAGINATION: Pagination = {
  content: null,
  layout: { height: 0, sections: [], paragraphs: [] },
  pages: [],
};

/** The page is the one that contains a text anchor. Only the user moves the anchor, so a reflow cannot drift. */
export function usePages({ content, day, positionId }: LecternText) {
  const dispatch = useAppDispatch();

  function readSavedAnchor(): TextAnchor {
    if (!day) return dispatch(getReadingPosition(positionId))?.anchor ?? START_ANCHOR;
    const position = findInstructionPosition(day, (id) => dispatch(getReadingPosition(id)));
    return position ? resolveAnchor(position, day) : START_ANCHOR;
  }

  const [anchor, setAnchor] = useState(readSavedAnchor);
  // Two turns can arrive before the next render.
  const latestAnchorRef = useRef(anchor);
  const [pagination, setPagination] = useState(EMPTY_PAGINATION);
  const { layout, pages } = pagination.content === content ? pagination : EMPTY_PAGINATION;
  const pageIndex = findPageIndex(pages, anchor);

  function showPage(lecternPage: number) {
    const page = pages[lecternPage];
    if (!page) return;
    const instructionFields = day && {
      orderId: day.orderId,
      section: day.sections[getSectionIndex(layout, page.start)]?.kinds[0] ?? null,
      anchorContext: getAnchorContext(page.start, day),
    };
    latestAnchorRef.current = page.start;
    setAnchor(page.start);
    void dispatch(
      saveReadingPosition({ ...positionId, ...instructionFields, lecternPage, anchor: page.start }),
    );
  }

  return {
    page: pages[pageIndex],
    pageIndex,
    pageCount: pages.length,
    sectionIndex: getSectionIndex(layout, anchor),
    turnPage: (step: PageStep) => showPage(findPageIndex(pages, latestAnchorRef.current) + step),
    /** A `sectionIndex` of -1 is the preamble. */
    showSection: (sectionIndex: number) => {
      const paragraphIndex = layout.sections[sectionIndex]?.paragraphIndex ?? 0;
      showPage(findPageIndex(pages, { paragraphIndex, characterOffset: 0 }));
    },
    handleLayoutReport: (report: LayoutReport) => {
      setPagination({
        content,
        layout: report.layout,
        pages: paginateLayout(report.layout, report.pageHeight),
      });
    },
  };
}
