import { readdirSync } from 'node:fs';

import { classifyParagraph } from '../../../src/core/document/dedicationEmphasis';
import { DEDICATIONS } from '../../../src/core/settings/settings';
import { getReferencePath, readReferenceText } from '../../referenceData';
import type { Score } from '../score';
import { createScore } from '../score';

const TEXT_DIRECTORY = 'instructions-ru/text-2025';
const BRANCH_PATTERN = /^(?:\S+ )?в храме\d* /i;

function isRecognised(paragraph: string): boolean {
  return DEDICATIONS.some((dedication) => classifyParagraph(paragraph, dedication) === 'emphasised');
}

export default function checkDedications(): Score[] {
  const branches = readdirSync(getReferencePath(TEXT_DIRECTORY))
    .flatMap((fileName) => readReferenceText(`${TEXT_DIRECTORY}/${fileName}`).split('\n'))
    // The reference text has footnote markers in brackets; the document has only their numbers.
    .map((paragraph) => paragraph.replace(/\[(\d+)]/g, '$1'))
    .filter((paragraph) => BRANCH_PATTERN.test(paragraph));
  const differences = branches.filter((paragraph) => !isRecognised(paragraph));
  return [
    createScore({
      name: 'dedication branches recognised',
      totalCount: branches.length,
      threshold: 0.97,
      differences,
    }),
  ];
}
