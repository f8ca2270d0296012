import { readingsMessages } from '../../../core/i18n/messages/readingsMessages';
import { SCRIPTURE_TEXTS } from '../../../core/settings/settings';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useMessages } from '../../hooks/useMessages';
import { useSetting } from '../../hooks/useSetting';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';

export function ScriptureTextControl() {
  const messages = useMessages(readingsMessages);
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      variant="tinted"
      label={messages.chooseText}
      options={SCRIPTURE_TEXTS.map((value) => ({ value, title: messages.texts[value] }))}
      value={useSetting('scriptureText')}
      onChange={(scriptureText) => updateSettings({ scriptureText })}
    />
  );
}
