import { myChurchMessages } from '../../../core/i18n/messages/myChurchMessages';
import { DEDICATIONS } from '../../../core/settings/settings';
import { AppText } from '../../components/AppText';
import { RadioGroup } from '../../components/RadioGroup';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useMessages } from '../../hooks/useMessages';
import { useSetting } from '../../hooks/useSetting';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';

export function MyChurchScreen() {
  const messages = useMessages(myChurchMessages);
  const dedication = useSetting('dedication');
  const updateSettings = useUpdateSettings();
  const options = [null, ...DEDICATIONS].map((value) => ({
    value,
    ...messages.dedications[value ?? 'none'],
  }));
  return (
    <Screen title={messages.title}>
      <AppText color="$secondaryText" paddingHorizontal="$xs">
        {messages.explanation}
      </AppText>
      <SectionLabel>{messages.dedication}</SectionLabel>
      <RadioGroup
        label={messages.dedication}
        options={options}
        value={dedication}
        onChange={(value) => updateSettings({ dedication: value })}
      />
    </Screen>
  );
}
