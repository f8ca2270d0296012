import { XStack, YStack } from 'tamagui';

import type { PageStep } from '../../../core/document/pageKeys';
import { lecternMessages } from '../../../core/i18n/messages/lecternMessages';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { BORDERED_SURFACE } from '../../components/surfaces';
import { Touchable } from '../../components/Touchable';
import { useMessages } from '../../hooks/useMessages';

interface PageControlsProps {
  pageIndex: number;
  /** 0 until the text is measured. */
  pageCount: number;
  /** The buttons fill the available height, as on the lower half of a half-folded device. */
  isExpanded: boolean;
  onTurn: (step: PageStep) => void;
}

const EXPANDED_BUTTON = { ...BORDERED_SURFACE, flex: 1, borderRadius: '$card' } as const;

export function PageControls({ pageIndex, pageCount, isExpanded, onTurn }: PageControlsProps) {
  const messages = useMessages(lecternMessages);
  const pageNumber = Math.min(pageIndex + 1, pageCount);

  function renderTurnButton(step: PageStep) {
    return (
      <Touchable
        {...(isExpanded && EXPANDED_BUTTON)}
        alignItems="center"
        justifyContent="center"
        label={step < 0 ? messages.previousPage : messages.nextPage}
        isDisabled={step < 0 ? pageNumber <= 1 : pageNumber === pageCount}
        isFocusable={false}
        onPress={() => onTurn(step)}
      >
        <Icon
          name={step < 0 ? 'chevron-left' : 'chevron-right'}
          size={isExpanded ? 32 : 14}
          color={isExpanded ? 'accent' : 'secondaryText'}
        />
      </Touchable>
    );
  }

  return (
    <YStack
      flexGrow={isExpanded ? 1 : 0}
      gap={isExpanded ? '$md' : 0}
      paddingHorizontal="$gutter"
      paddingTop="$sm"
      paddingBottom={isExpanded ? '$gutter' : 0}
    >
      <ProgressBar fraction={pageNumber / Math.max(1, pageCount)} label={messages.progress} />
      <XStack flexGrow={1} justifyContent="space-between">
        {renderTurnButton(-1)}
        <AppText
          variant="summary"
          color="$secondaryText"
          alignSelf="center"
          textAlign="center"
          minWidth={96}
          aria-live="polite"
        >
          {pageCount > 0 ? messages.formatPageCounter(pageNumber, pageCount) : ''}
        </AppText>
        {renderTurnButton(1)}
      </XStack>
    </YStack>
  );
}
