import { useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Circle, YStack } from 'tamagui';

import { commonMessages } from '../../../core/i18n/messages/commonMessages';
import { regionMessages } from '../../../core/i18n/messages/regionMessages';
import { welcomeMessages } from '../../../core/i18n/messages/welcomeMessages';
import { SPACE } from '../../../core/theme/metrics';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useInterfaceScale } from '../../hooks/useInterfaceScale';
import { useMessages } from '../../hooks/useMessages';
import { useSetting } from '../../hooks/useSetting';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { REGION_SETTING_KEYS, RegionChoice, useRegionOptions } from '../region/RegionChoice';
import type { RegionSettingKey } from '../region/RegionChoice';

const SETTING_ICONS = { language: 'language', edition: 'church', server: 'server' };
const HALO_SIZE = { min: 96, max: 230 };
/** The height of everything but the halo at 100% text. */
const CONTENT_HEIGHT = 590;

/** Takes the height that the choices leave, so that they stay in view on a small phone. */
function LogoHalo() {
  const freeHeight = useWindowDimensions().height - CONTENT_HEIGHT * useInterfaceScale();
  const size = Math.min(HALO_SIZE.max, Math.max(HALO_SIZE.min, freeHeight));
  return (
    <Circle size={size} backgroundColor="$swatchTint">
      <Circle position="absolute" size={size * 0.75} backgroundColor="$swatch" opacity={0.14} />
      <YStack>
        <AppLogo size={size * 0.49} />
      </YStack>
    </Circle>
  );
}

function ProposedSetting({ settingKey }: { settingKey: RegionSettingKey }) {
  const name = useMessages(regionMessages)[settingKey];
  const currentValue = useSetting(settingKey);
  const currentOption = useRegionOptions(settingKey).find(({ value }) => value === currentValue);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={SETTING_ICONS[settingKey]}
        caption={name}
        title={currentOption?.title ?? ''}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={name} onClose={() => setIsOpen(false)}>
        <RegionChoice settingKey={settingKey} onChosen={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

export function WelcomeScreen() {
  const messages = useMessages(welcomeMessages);
  const { appName } = useMessages(commonMessages);
  const updateSettings = useUpdateSettings();
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <YStack
        flex={1}
        alignSelf="center"
        width="100%"
        maxWidth="$dialog"
        maxHeight={820}
        marginVertical="auto"
      >
        <ScrollView contentContainerStyle={{ flexGrow: 1, paddingHorizontal: SPACE.gutter }}>
          <YStack flexGrow={1} alignItems="center" justifyContent="center" paddingVertical="$sm">
            <LogoHalo />
          </YStack>
          <AppText variant="feastTitle" baseSize={32} maxScale={1.2} role="heading" textAlign="center">
            {appName}
          </AppText>
          <AppText color="$secondaryText" textAlign="center" marginTop="$xs" marginBottom="$lg">
            {messages.tagline}
          </AppText>
          <RowGroup>
            {REGION_SETTING_KEYS.map((settingKey) => (
              <ProposedSetting key={settingKey} settingKey={settingKey} />
            ))}
          </RowGroup>
        </ScrollView>
        <YStack gap="$md" padding="$gutter">
          <Button title={messages.continue} onPress={() => updateSettings({ welcomeDone: true })} />
          <AppText variant="caption" maxScale={1.1} color="$secondaryText" textAlign="center">
            {messages.disclaimer}
          </AppText>
        </YStack>
      </YStack>
    </SafeAreaView>
  );
}
