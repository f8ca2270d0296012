import type * as Views from '@expo/ui/swift-ui';
import type * as Modifiers from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { FEAST_SIGN } from '../../src/core/day/dayEntry';
import type { LockScreenContent } from '../../src/core/widget/lockScreenContent';

// Globals of the widget extension; see HomeScreenLayout.
declare const HStack: typeof Views.HStack;
declare const Image: typeof Views.Image;
declare const Text: typeof Views.Text;
declare const VStack: typeof Views.VStack;
declare const clipShape: typeof Modifiers.clipShape;
declare const containerBackground: typeof Modifiers.containerBackground;
declare const font: typeof Modifiers.font;
declare const frame: typeof Modifiers.frame;
declare const lineLimit: typeof Modifiers.lineLimit;
declare const minimumScaleFactor: typeof Modifiers.minimumScaleFactor;
declare const widgetURL: typeof Modifiers.widgetURL;

/** Sets no colour, because the system draws the lock screen in its own. */
export function LockScreenLayout(content: LockScreenContent, environment: WidgetEnvironment) {
  'widget';
  const SIGN: Pick<typeof FEAST_SIGN, 'polyeleos' | 'vigil'> = { polyeleos: 3, vigil: 4 };
  const rootModifiers = [containerBackground('#00000000', 'widget'), widgetURL(content.url)];
  if (environment.widgetFamily === 'accessoryInline') {
    return (
      <Text modifiers={rootModifiers}>
        {content.title}: {content.lines[0]}
      </Text>
    );
  }

  const isList = content.lines.length > 1;
  const size = isList ? 12 : 14;
  // The vigil sign is the great feast's without the top of its circle.
  const signHeight = size * (content.feastSign === SIGN.vigil ? 0.85 : 1.2);
  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })].concat(rootModifiers)}
    >
      <HStack spacing={4}>
        {content.feastSign >= SIGN.polyeleos && (
          <Image
            systemName={content.feastSign === SIGN.polyeleos ? 'plus' : 'plus.circle'}
            modifiers={[
              font({ size, weight: 'bold' }),
              frame({ height: signHeight, alignment: 'bottom' }),
              clipShape('rectangle'),
            ]}
          />
        )}
        <Text modifiers={[font({ size, weight: 'bold' }), lineLimit(1), minimumScaleFactor(0.8)]}>
          {content.title}
        </Text>
      </HStack>
      {content.lines.map((line) => (
        <Text key={line} modifiers={[font({ size }), lineLimit(isList ? 1 : 3), minimumScaleFactor(0.85)]}>
          {line}
        </Text>
      ))}
    </VStack>
  );
}
