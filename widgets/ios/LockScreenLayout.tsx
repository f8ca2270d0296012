import type * as Views from '@expo/ui/swift-ui';
import type * as Modifiers from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { LockScreenContent } from '../../src/core/widget/lockScreenContent';

// Globals of the widget extension; see HomeScreenLayout.
declare const Text: typeof Views.Text;
declare const VStack: typeof Views.VStack;
declare const containerBackground: typeof Modifiers.containerBackground;
declare const font: typeof Modifiers.font;
declare const frame: typeof Modifiers.frame;
declare const lineLimit: typeof Modifiers.lineLimit;
declare const minimumScaleFactor: typeof Modifiers.minimumScaleFactor;
declare const widgetURL: typeof Modifiers.widgetURL;

/** Sets no colour, because the system draws the lock screen in its own. */
export function LockScreenLayout(content: LockScreenContent, environment: WidgetEnvironment) {
  'widget';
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
  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })].concat(rootModifiers)}
    >
      <Text modifiers={[font({ size, weight: 'bold' }), lineLimit(1), minimumScaleFactor(0.8)]}>
        {content.title}
      </Text>
      {content.lines.map((line) => (
        <Text key={line} modifiers={[font({ size }), lineLimit(isList ? 1 : 3), minimumScaleFactor(0.85)]}>
          {line}
        </Text>
      ))}
    </VStack>
  );
}
