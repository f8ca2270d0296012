import { lruMemoize } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';

import type { Reading } from '../../core/day/dayEntry';
import type { Passage } from '../../core/scripture/passage';
import type { Settings } from '../../core/settings/settings';
import { createScriptureRepository } from '../../data/bundled/scriptureRepository';
import { useDependencies } from './useDependencies';
import { useSetting } from './useSetting';

export type PassageResult = Passage | { status: 'failed' };

export interface LoadedPassages {
  /** A reading is absent while it loads. Keyed by `ref`, so its verses stay on screen when its day is reloaded. */
  resultsByRef: ReadonlyMap<string, PassageResult>;
  /** The script of the loaded verses. After the setting changes they stay until their replacements load. */
  script: Settings['slavonicScript'];
  retry: () => void;
}

/** All screens share one repository, and so its cache of books. */
const getScriptureRepository = lruMemoize(createScriptureRepository);

/** Loads the verses of `readings`, which must keep its identity between renders. */
export function usePassages(readings: readonly Reading[]): LoadedPassages {
  const repository = getScriptureRepository(useDependencies().assetReader.readScriptureFile);
  const script = useSetting('slavonicScript');
  const [retryCount, setRetryCount] = useState(0);
  const [passages, setPassages] = useState({ resultsByRef: new Map<string, PassageResult>(), script });

  useEffect(() => {
    let isCurrent = true;
    const pendingEntries = readings.map(async (reading): Promise<[string, PassageResult]> => [
      reading.ref,
      await repository.loadPassage(reading.verseRanges, script).catch(() => ({ status: 'failed' as const })),
    ]);
    void Promise.all(pendingEntries).then((entries) => {
      if (isCurrent) setPassages({ resultsByRef: new Map(entries), script });
    });
    return () => {
      isCurrent = false;
    };
  }, [readings, repository, retryCount, script]);

  return { ...passages, retry: () => setRetryCount((count) => count + 1) };
}
