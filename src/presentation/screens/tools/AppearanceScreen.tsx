import { View } from 'tamagui';

import { appearanceMessages } from '../../../core/i18n/messages/appearanceMessages';
import { commonMessages } from '../../../core/i18n/messages/commonMessages';
import { THEME_NAMES } from '../../../core/settings/settings';
import type { ThemeName } from '../../../core/settings/settings';
import { getPalette } from '../../../core/theme/palette';
import { AppText } from '../../components/AppText';
import { RadioGroup } from '../../components/RadioGroup';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Card } from '../../components/surfaces';
import { TextSizeControl } from '../../components/TextSizeControl';
import { useMessages } from '../../hooks/useMessages';
import { useSetting } from '../../hooks/useSetting';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useAccentColour } from '../../theme/AccentProvider';

/** A miniature page in the colours of `themeName`. */
function ThemeThumbnail({ themeName }: { themeName: ThemeName }) {
  const { pageBackground, rubricText, primaryText } = getPalette(themeName, useAccentColour());
  // Nothing in the church theme is white, not even the sample of the light theme.
  const isDimmed = useSetting('theme') === 'church' && themeName !== 'church';
  return (
    <View
      width={52}
      padding="$sm"
      gap={5}
      borderRadius="$segment"
      borderWidth={1}
      borderColor="$border"
      opacity={isDimmed ? 0.5 : 1}
      style={{ backgroundColor: pageBackground }}
    >
      <View width="45%" height={3} borderRadius="$pill" style={{ backgroundColor: rubricText }} />
      <View height={3} borderRadius="$pill" style={{ backgroundColor: primaryText }} />
      <View width="75%" height={3} borderRadius="$pill" style={{ backgroundColor: primaryText }} />
    </View>
  );
}

export function AppearanceScreen() {
  const messages = useMessages(appearanceMessages);
  const { textSize } = useMessages(commonMessages);
  const theme = useSetting('theme');
  const updateSettings = useUpdateSettings();
  const themeOptions = THEME_NAMES.map((value) => ({
    value,
    ...messages.themes[value],
    trailing: <ThemeThumbnail themeName={value} />,
  }));
  return (
    <Screen title={messages.title}>
      <SectionLabel>{textSize}</SectionLabel>
      <Card borderRadius="$group">
        <TextSizeControl />
      </Card>
      <Card borderRadius="$group" gap="$xs">
        <AppText variant="label" color="$rubricText">
          {messages.previewLabel}
        </AppText>
        <AppText variant="reading">{messages.previewText}</AppText>
      </Card>
      <SectionLabel>{messages.theme}</SectionLabel>
      <RadioGroup
        label={messages.theme}
        options={themeOptions}
        value={theme}
        onChange={(value) => updateSettings({ theme: value })}
      />
    </Screen>
  );
}
