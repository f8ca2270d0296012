import { XStack } from 'tamagui';

import { saintsMessages } from '../../../core/i18n/messages/saintsMessages';
import type { NameSubstitution } from '../../../core/saints/nameForms';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useMessages } from '../../hooks/useMessages';

function joinDistinctNames(names: string[]): string {
  return [...new Set(names)].join(', ');
}

/** Says which church names stand for the name that the user typed. */
export function SubstitutionNotice({ substitutions }: { substitutions: NameSubstitution[] }) {
  const messages = useMessages(saintsMessages);
  if (substitutions.length === 0) return null;
  const forms = joinDistinctNames(substitutions.map(({ form }) => form));
  const churchNames = joinDistinctNames(substitutions.map(({ churchName }) => churchName));
  return (
    <XStack role="status" aria-live="polite" alignItems="center" gap="$sm" paddingHorizontal="$xs">
      <Icon name="book" size={13} color="accent" />
      <AppText variant="control" color="$accent" flex={1}>
        {messages.formatSubstitution(forms, churchNames)}
      </AppText>
    </XStack>
  );
}
