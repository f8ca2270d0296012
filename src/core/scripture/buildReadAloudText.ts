import type { ReadAloudText } from '../document/documentContent';
import type { ScriptureText, Settings } from '../settings/settings';
import { getAnnouncement } from './announcements';
import { labelVerses } from './passage';
import type { AlignedVerse } from './passage';

/** The Russian text is announced in Slavonic too, in civil script. The verses are the Bible's, unchanged. */
export function buildReadAloudText(
  verses: readonly AlignedVerse[],
  scriptureText: ScriptureText,
  slavonicScript: Settings['slavonicScript'],
): Omit<ReadAloudText, 'rubric'> {
  const script = scriptureText === 'slavonic' ? slavonicScript : 'civil';
  return {
    script,
    announcement: verses[0] ? getAnnouncement(verses[0].book, script) : null,
    verses: labelVerses(verses).flatMap(({ label, [scriptureText]: text }) =>
      text ? [{ label, text }] : [],
    ),
  };
}
