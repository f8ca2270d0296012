import { useState } from 'react';

import { commonMessages } from '../../../core/i18n/messages/commonMessages';
import { readingsMessages } from '../../../core/i18n/messages/readingsMessages';
import { settingsSchema } from '../../../core/settings/settings';
import { IconButton } from '../../components/IconButton';
import { RadioGroup } from '../../components/RadioGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { Sheet } from '../../components/Sheet';
import { TextSizeControl } from '../../components/TextSizeControl';
import { useMessages } from '../../hooks/useMessages';
import { useSetting } from '../../hooks/useSetting';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { ScriptureTextControl } from './ScriptureTextControl';
import { useParallelTexts } from './useParallelTexts';

/** Opens a sheet with the Slavonic script and the text size. */
export function TextOptionsButton() {
  const messages = useMessages(readingsMessages);
  const { textSize } = useMessages(commonMessages);
  const updateSettings = useUpdateSettings();
  const hasParallelTexts = useParallelTexts();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton icon="font" label={messages.textOptions} onPress={() => setIsSheetOpen(true)} />
      <Sheet isOpen={isSheetOpen} title={messages.textOptions} onClose={() => setIsSheetOpen(false)}>
        {hasParallelTexts && (
          <>
            <SectionLabel>{messages.readAloudText}</SectionLabel>
            <ScriptureTextControl />
          </>
        )}
        <SectionLabel>{messages.script}</SectionLabel>
        <RadioGroup
          label={messages.script}
          options={settingsSchema.shape.slavonicScript.options.map((value) => ({
            value,
            ...messages.scripts[value],
          }))}
          value={useSetting('slavonicScript')}
          onChange={(slavonicScript) => updateSettings({ slavonicScript })}
        />
        <SectionLabel>{textSize}</SectionLabel>
        <TextSizeControl />
      </Sheet>
    </>
  );
}
