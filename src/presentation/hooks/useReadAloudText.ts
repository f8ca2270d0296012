import { useMemo } from 'react';

import type { Reading } from '../../core/day/dayEntry';
import type { ReadAloudText } from '../../core/document/documentContent';
import { readingsMessages } from '../../core/i18n/messages/readingsMessages';
import { buildReadAloudText } from '../../core/scripture/buildReadAloudText';
import { useMessages } from './useMessages';
import { usePassages } from './usePassages';
import { useSetting } from './useSetting';

type ReadAloudResult = { status: 'loading' | 'unavailable' } | { status: 'ready'; text: ReadAloudText };

/** The content of "Read aloud" in the selected text and script. */
export function useReadAloudText(reading: Reading): ReadAloudResult {
  const rubric = useMessages(readingsMessages).readAloudRubric;
  const scriptureText = useSetting('scriptureText');
  const { resultsByRef, script } = usePassages(useMemo(() => [reading], [reading]));
  const passage = resultsByRef.get(reading.ref);

  return useMemo(() => {
    if (!passage) return { status: 'loading' };
    if (passage.status !== 'ready') return { status: 'unavailable' };
    return {
      status: 'ready',
      text: { rubric, ...buildReadAloudText(passage.verses, scriptureText, script) },
    };
  }, [passage, rubric, script, scriptureText]);
}
