import { EDITIONS } from '../../../core/day/dayEntry';
import { LANGUAGE_NAMES, regionMessages } from '../../../core/i18n/messages/regionMessages';
import { LANGUAGES, SERVER_CHOICES } from '../../../core/settings/settings';
import { RadioGroup } from '../../components/RadioGroup';
import type { RadioOption } from '../../components/RadioGroup';
import { useMessages } from '../../hooks/useMessages';
import { useSetting } from '../../hooks/useSetting';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';

export const REGION_SETTING_KEYS = ['language', 'edition', 'server'] as const;

export type RegionSettingKey = (typeof REGION_SETTING_KEYS)[number];

export function useRegionOptions(settingKey: RegionSettingKey): RadioOption<string>[] {
  const messages = useMessages(regionMessages);
  switch (settingKey) {
    case 'language':
      return LANGUAGES.map((value) => ({ value, title: LANGUAGE_NAMES[value] }));
    case 'edition':
      return EDITIONS.map((value) => ({ value, ...messages.editions[value] }));
    case 'server':
      return SERVER_CHOICES.map((value) => ({ value, ...messages.servers[value] }));
  }
}

/** The options of one regional setting. A choice applies at once. */
export function RegionChoice({
  settingKey,
  onChosen,
}: {
  settingKey: RegionSettingKey;
  onChosen?: () => void;
}) {
  const messages = useMessages(regionMessages);
  const options = useRegionOptions(settingKey);
  const currentValue = useSetting(settingKey);
  const updateSettings = useUpdateSettings();
  return (
    <RadioGroup
      label={messages[settingKey]}
      options={options}
      value={currentValue}
      onChange={(value) => {
        updateSettings({ [settingKey]: value });
        onChosen?.();
      }}
    />
  );
}
