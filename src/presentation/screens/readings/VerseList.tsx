import { memo, useDeferredValue } from 'react';
import { XStack, YStack } from 'tamagui';

import { readingsMessages } from '../../../core/i18n/messages/readingsMessages';
import { labelVerses } from '../../../core/scripture/passage';
import type { AlignedVerse } from '../../../core/scripture/passage';
import { SCRIPTURE_TEXTS } from '../../../core/settings/settings';
import type { Settings } from '../../../core/settings/settings';
import { SPACE } from '../../../core/theme/metrics';
import { AppText } from '../../components/AppText';
import { useMessages } from '../../hooks/useMessages';
import { useSetting } from '../../hooks/useSetting';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { TrackedView } from './TrackedView';
import { useParallelTexts } from './useParallelTexts';

/** Fills a screen. The other verses, over a hundred in the longest reading, render without blocking a tap. */
const FIRST_RENDER_VERSE_COUNT = 12;
/** The screen's gutters and the card's padding. */
const COLUMN_INSETS = 4 * SPACE.gutter;

interface VerseProps {
  label: string;
  text: string | null;
  variant: 'slavonic' | 'reading';
  columnWidth: number;
}

function Verse({ label, text, variant, columnWidth }: VerseProps) {
  const { missingVerse } = useMessages(readingsMessages);
  // Nested text inherits the line height: a smaller one of its own would clip the marks of that line.
  return (
    <AppText variant={variant} minLineWidth={columnWidth} flex={1} testID="verse">
      <AppText variant="badge" color="$rubricText" lineHeight={undefined}>{`${label}\u00a0\u00a0`}</AppText>
      {text ?? (
        <AppText variant="summary" color="$secondaryText" lineHeight={undefined}>
          {missingVerse}
        </AppText>
      )}
    </AppText>
  );
}

interface VerseListProps {
  verses: readonly AlignedVerse[];
  script: Settings['slavonicScript'];
}

/** One row a verse, with a column for each displayed text, so the texts stay aligned. */
export const VerseList = memo(function VerseList({ verses, script }: VerseListProps) {
  const { textSources } = useMessages(readingsMessages);
  const selectedText = useSetting('scriptureText');
  const columns = useParallelTexts() ? SCRIPTURE_TEXTS : [selectedText];
  const columnWidth = useWindowLayout().contentWidth / columns.length - COLUMN_INSETS;
  const verseCount = useDeferredValue(verses.length, FIRST_RENDER_VERSE_COUNT);
  return (
    <YStack gap="$sm">
      {labelVerses(verses.slice(0, verseCount)).map((verse, index) => (
        <TrackedView key={index}>
          <XStack gap="$xl">
            {columns.map((column) => (
              <Verse
                key={column}
                label={verse.label}
                columnWidth={columnWidth}
                text={verse[column]}
                variant={column === 'slavonic' && script === 'church' ? 'slavonic' : 'reading'}
              />
            ))}
          </XStack>
        </TrackedView>
      ))}
      <XStack gap="$xl" marginTop="$xs">
        {columns.map((column) => (
          <AppText key={column} variant="caption" color="$secondaryText" flex={1}>
            {textSources[column]}
          </AppText>
        ))}
      </XStack>
    </YStack>
  );
});
