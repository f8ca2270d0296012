import { YStack } from 'tamagui';

import type { Reading } from '../../../core/day/dayEntry';
import { commonMessages } from '../../../core/i18n/messages/commonMessages';
import { readingsMessages } from '../../../core/i18n/messages/readingsMessages';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Card } from '../../components/surfaces';
import { Touchable } from '../../components/Touchable';
import { useMessages } from '../../hooks/useMessages';
import type { LoadedPassages } from '../../hooks/usePassages';
import { ReadingHeading } from './ReadingHeading';
import { VerseList } from './VerseList';

interface PassageBodyProps {
  reading: Reading;
  passages: LoadedPassages;
}

function PassageBody({ reading, passages }: PassageBodyProps) {
  const messages = useMessages(readingsMessages);
  const { retry } = useMessages(commonMessages);
  const passage = passages.resultsByRef.get(reading.ref);
  switch (passage?.status) {
    case undefined:
      return null;
    case 'ready':
      return <VerseList verses={passage.verses} script={passages.script} />;
    case 'failed':
      return (
        <EmptyState icon="exclamation-triangle" title={messages.loadFailed}>
          <Button title={retry} variant="secondary" onPress={passages.retry} />
        </EmptyState>
      );
    case 'misprinted':
    case 'notBundled':
      return <AppText color="$secondaryText">{messages[passage.status]}</AppText>;
  }
}

interface ReadingCardProps extends PassageBodyProps {
  isExpanded: boolean;
  onToggle: () => void;
}

export function ReadingCard({ reading, passages, isExpanded, onToggle }: ReadingCardProps) {
  return (
    <Card padding={0}>
      <Touchable
        flexDirection="row"
        alignItems="center"
        gap="$md"
        paddingHorizontal="$gutter"
        paddingVertical={14}
        isExpanded={isExpanded}
        onPress={onToggle}
      >
        <ReadingHeading reading={reading} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={13} />
      </Touchable>
      {isExpanded && (
        <YStack paddingHorizontal="$gutter" paddingBottom="$gutter">
          <PassageBody reading={reading} passages={passages} />
        </YStack>
      )}
    </Card>
  );
}
