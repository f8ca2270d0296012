import { computeDay } from '../../../src/core/calendar/computeDay';
import { listDates } from '../../../src/core/date/isoDate';
import type { Reading } from '../../../src/core/day/dayEntry';
import type { Passage } from '../../../src/core/scripture/passage';
import { parsePublishedReadings } from '../../../src/core/scripture/published/parsePublishedReadings';
import { createScriptureRepository } from '../../../src/data/bundled/scriptureRepository';
import { REFERENCE_DATA_DIRECTORY } from '../../referenceData';
import { findCivilWord, listWords, parseCivilDictionary } from '../../scripture/civilScript';
import { compileScripture } from '../../scripture/compileScripture';
import { loadSourceFile } from '../../scripture/loadSourceFile';
import sources from '../../scripture/sources.json';
import { readPublishedYears } from '../russianCalendar/publishedYears';
import type { Score } from '../score';
import { createScore } from '../score';

interface ResolvedReading {
  description: string;
  reading: Reading;
  passage: Passage;
}

const LOAD_OPTIONS = { referenceDataDirectory: REFERENCE_DATA_DIRECTORY, isOffline: true, idleTimeoutMs: 0 };
/** Anything but Cyrillic letters, their marks, digits and printed punctuation. */
const MARKUP_PATTERN = /[^\p{Script=Cyrillic}\p{M}\d .,:;!?()[\]«»‐—-]|꙳/u;

function hasCleanTexts(passage: Passage): boolean {
  if (passage.status !== 'ready') return false;
  return (['slavonic', 'russian'] as const).every((scriptureText) => {
    const text = passage.verses.map((verse) => verse[scriptureText] ?? '').join('');
    return text !== '' && !MARKUP_PATTERN.test(text);
  });
}

function scoreResolution(name: string, resolvedReadings: ResolvedReading[]): Score {
  const differences = resolvedReadings
    .filter(({ passage }) => !hasCleanTexts(passage))
    .map(({ description, passage }) => `${description}: ${passage.status}`);
  return createScore({ name, totalCount: resolvedReadings.length, threshold: 1, differences });
}

/** Counts each word of each distinct verse once, however often the verse is read. */
async function scoreCivilScript(resolvedReadings: ResolvedReading[]): Promise<Score> {
  const dictionary = parseCivilDictionary(
    await loadSourceFile(sources.repositories.dictionary, sources.dictionary, LOAD_OPTIONS),
  );
  const verses = resolvedReadings.flatMap(({ passage }) =>
    passage.status === 'ready' ? passage.verses : [],
  );
  const words = [...new Set(verses.map(({ slavonic }) => slavonic ?? ''))].flatMap(listWords);
  const missingWords = words.filter((word) => findCivilWord(word, dictionary) === undefined);
  return {
    name: 'words read that the civil-script dictionary has',
    matchCount: words.length - missingWords.length,
    totalCount: words.length,
    threshold: 0.999,
    differences: [...new Set(missingWords)],
  };
}

export default async function checkScripture(): Promise<Score[]> {
  const fileTextsByName = await compileScripture(sources, LOAD_OPTIONS);
  const repository = createScriptureRepository((fileName) =>
    Promise.resolve(fileTextsByName.get(fileName) ?? null),
  );

  async function resolveReadings(days: { date: string; readings: Reading[] }[]): Promise<ResolvedReading[]> {
    const resolvedReadings: ResolvedReading[] = [];
    for (const { date, readings } of days) {
      for (const reading of readings) {
        const passage = await repository.loadPassage(reading.verseRanges, 'church');
        resolvedReadings.push({ description: `${date} ${reading.ref}`, reading, passage });
      }
    }
    return resolvedReadings;
  }

  const publishedDays = readPublishedYears()
    .flatMap(({ days }) => days)
    .map(({ date, readings }) => ({ date, ...parsePublishedReadings(readings) }));
  const publishedReadings = await resolveReadings(publishedDays);
  const computedReadings = await resolveReadings(
    listDates('2009-01-01', '2040-12-31').map((date) => computeDay('ru', date)),
  );
  const misprints = [
    ...publishedDays.flatMap(({ date, misprints }) => misprints.map((misprint) => `${date} ${misprint}`)),
    // These are well formed, but end beyond their chapter.
    ...publishedReadings
      .filter(({ reading, passage }) => passage.status === 'misprinted' && reading.verseRanges.length > 0)
      .map(({ description }) => description),
  ];

  return [
    {
      name: 'published references without a misprint',
      matchCount: publishedReadings.length - misprints.length,
      totalCount: publishedReadings.length,
      threshold: 0.998,
      notes: misprints.sort(),
    },
    scoreResolution(
      'other published readings that resolve in both texts',
      publishedReadings.filter(({ passage }) => passage.status !== 'misprinted'),
    ),
    scoreResolution('computed readings of 2009 to 2040 that resolve in both texts', computedReadings),
    await scoreCivilScript([...publishedReadings, ...computedReadings]),
  ];
}
