import { saintsMessages } from '../../../core/i18n/messages/saintsMessages';
import type { NameSubstitution } from '../../../core/saints/nameForms';
import { Banner } from '../../components/Banner';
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
  return <Banner icon="book" title={messages.formatSubstitution(forms, churchNames)} />;
}
