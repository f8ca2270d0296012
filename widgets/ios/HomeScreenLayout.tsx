import type * as Views from '@expo/ui/swift-ui';
import type * as Modifiers from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { FEAST_SIGN } from '../../src/core/day/dayEntry';
import type { WidgetContent } from '../../src/core/widget/widgetTimeline';

// A function marked 'widget' is compiled to source text, which the extension evaluates with these globals.
// It can therefore use nothing else from outside its body: no import, constant or Babel helper (spread, destructuring).
declare const Circle: typeof Views.Circle;
declare const HStack: typeof Views.HStack;
declare const Image: typeof Views.Image;
declare const Rectangle: typeof Views.Rectangle;
declare const Spacer: typeof Views.Spacer;
declare const Text: typeof Views.Text;
declare const VStack: typeof Views.VStack;
declare const ZStack: typeof Views.ZStack;
declare const accessibilityElement: typeof Modifiers.accessibilityElement;
declare const accessibilityLabel: typeof Modifiers.accessibilityLabel;
declare const background: typeof Modifiers.background;
declare const clipShape: typeof Modifiers.clipShape;
declare const containerBackground: typeof Modifiers.containerBackground;
declare const font: typeof Modifiers.font;
declare const foregroundStyle: typeof Modifiers.foregroundStyle;
declare const frame: typeof Modifiers.frame;
declare const lineLimit: typeof Modifiers.lineLimit;
declare const minimumScaleFactor: typeof Modifiers.minimumScaleFactor;
declare const offset: typeof Modifiers.offset;
declare const padding: typeof Modifiers.padding;
declare const widgetURL: typeof Modifiers.widgetURL;

/** The small, medium and, in the large family, bedside widgets. */
export function HomeScreenLayout(content: WidgetContent, environment: WidgetEnvironment) {
  'widget';
  const SIGN: Pick<typeof FEAST_SIGN, 'polyeleos' | 'vigil'> = { polyeleos: 3, vigil: 4 };
  const FAST_SYMBOLS = {
    none: 'fork.knife',
    dairy: 'fork.knife',
    fish: 'fish.fill',
    fast: 'drop.fill',
    strict: 'leaf.fill',
  } as const;
  const palette = content.palette;
  const hasDay = content.dayOfMonth !== '';
  const isSmall = environment.widgetFamily === 'systemSmall';
  const isBedside = environment.widgetFamily === 'systemLarge';
  // A tinted home screen draws all opaque views in one colour, so a fill would hide the text over it.
  const hasFills = environment.widgetRenderingMode === 'fullColor';

  function renderText(text: string, colour: string, maxLineCount: number, style: Parameters<typeof font>[0]) {
    return (
      <Text
        modifiers={[font(style), foregroundStyle(colour), lineLimit(maxLineCount), minimumScaleFactor(0.8)]}
      >
        {text}
      </Text>
    );
  }

  function renderDisc(size: number, colour: string) {
    return <Circle modifiers={[foregroundStyle(colour), frame({ width: size, height: size })]} />;
  }

  /** SF Symbols has no cross in a semicircle, so the vigil sign shows the lower half of a circle. */
  function renderSign(size: number) {
    if (content.feastSign < SIGN.polyeleos) return null;
    const hasRing = content.feastSign >= SIGN.vigil;
    const ringFrame = frame({
      width: size * 1.2,
      height: size * (content.feastSign === SIGN.vigil ? 0.6 : 1.2),
      alignment: 'bottom',
    });
    const signFrame = frame({ width: size * 1.2, height: size * 1.2 });
    return (
      <ZStack alignment="bottom" modifiers={[foregroundStyle(palette.rubricText)]}>
        {hasRing && (
          <Image
            systemName="circle"
            modifiers={[font({ size, weight: 'bold' }), ringFrame, clipShape('rectangle')]}
          />
        )}
        <Image
          systemName="plus"
          modifiers={[font({ size: hasRing ? size * 0.6 : size, weight: 'bold' }), signFrame]}
        />
      </ZStack>
    );
  }

  function renderHeader(label: string, size: number) {
    return (
      <HStack spacing={0}>
        {renderText(label.toUpperCase(), palette.accent, 1, { size, weight: 'bold' })}
        <Spacer minLength={4} />
        {renderSign(size + 4)}
      </HStack>
    );
  }

  /** The colour and the fast, each as a mark and a name. */
  function renderBadges(modifiers: Views.HStackProps['modifiers']) {
    const renderName = (name: string) =>
      renderText(name, palette.primaryText, 1, { size: 11, weight: 'semibold' });
    const markFrame = frame({ width: 14 });
    return [
      <HStack key="colour" spacing={4} modifiers={modifiers}>
        <ZStack modifiers={[markFrame]}>
          {renderDisc(10, content.swatchOutline)}
          {renderDisc(8, palette.swatch)}
        </ZStack>
        {renderName(content.colourName)}
      </HStack>,
      <HStack key="fast" spacing={4} modifiers={modifiers}>
        <Image
          systemName={FAST_SYMBOLS[content.fast]}
          size={10}
          color={palette.primaryText}
          modifiers={[markFrame]}
        />
        {renderName(content.fastName)}
      </HStack>,
    ];
  }

  function renderSmallCard() {
    return (
      <VStack alignment="leading" spacing={1} modifiers={[padding({ top: 12, horizontal: 13, bottom: 11 })]}>
        {renderHeader(content.shortDateLine, 10)}
        <Spacer minLength={0} />
        {renderText(content.shortTitle, palette.primaryText, 3, {
          size: 14 * content.shortTitleScale,
          weight: 'bold',
          design: 'serif',
        })}
        <Spacer minLength={0} />
        {hasDay && renderBadges([])}
        <VStack alignment="leading" spacing={0} modifiers={[padding({ top: 3 })]}>
          {content.readingLines.map((line) => (
            <HStack key={line}>{renderText(line, palette.secondaryText, 1, { size: 11 })}</HStack>
          ))}
        </VStack>
      </VStack>
    );
  }

  function renderMediumCard() {
    const badgeModifiers = [
      padding({ horizontal: 7 }),
      frame({ height: 23 }),
      background(hasFills ? palette.accentTint : '#00000000'),
      clipShape('capsule'),
    ];
    return (
      <VStack alignment="leading" spacing={5} modifiers={[padding({ top: 16, horizontal: 16, bottom: 12 })]}>
        {renderHeader(content.dateLine, 11)}
        <Spacer minLength={0} />
        {renderText(content.title, palette.primaryText, 2, { size: 18, weight: 'bold', design: 'serif' })}
        <Spacer minLength={0} />
        {hasDay && <HStack spacing={5}>{renderBadges(badgeModifiers)}</HStack>}
        {renderText(content.readings, palette.secondaryText, 2, { size: 12 })}
      </VStack>
    );
  }

  function renderBedside() {
    return (
      <VStack alignment="leading" spacing={8} modifiers={[padding({ all: 22 })]}>
        <HStack spacing={14}>
          {renderText(content.dayOfMonth, palette.primaryText, 1, { size: 80, weight: 'thin' })}
          <VStack alignment="leading" spacing={2}>
            {renderText(content.month, palette.primaryText, 1, { size: 24 })}
            {renderText(content.weekday, palette.secondaryText, 1, { size: 17 })}
          </VStack>
        </HStack>
        {hasDay && <Rectangle modifiers={[foregroundStyle(palette.border), frame({ height: 1 })]} />}
        <Spacer minLength={0} />
        {renderHeader(content.oldStyleLine, 13)}
        {renderText(content.title, palette.primaryText, 3, { size: 24, weight: 'bold', design: 'serif' })}
        <Spacer minLength={0} />
        {renderText(content.colourAndFast, palette.secondaryText, 1, { size: 17 })}
      </VStack>
    );
  }

  const hasDecoration = hasFills && !isBedside;
  return (
    <ZStack
      alignment="topTrailing"
      modifiers={[
        containerBackground(palette.cardBackground, 'widget'),
        widgetURL(content.url),
        accessibilityElement('ignore'),
        accessibilityLabel(content.accessibilityLabel),
      ]}
    >
      {/* iOS 16 and StandBy draw no container background. */}
      {hasFills && <Rectangle modifiers={[foregroundStyle(palette.cardBackground)]} />}
      {hasDecoration && (
        <ZStack modifiers={[offset({ x: 34, y: -34 })]}>{renderDisc(104, palette.swatchTint)}</ZStack>
      )}
      {hasDecoration && <Rectangle modifiers={[foregroundStyle(palette.swatch), frame({ height: 5 })]} />}
      {isSmall && renderSmallCard()}
      {!isSmall && !isBedside && renderMediumCard()}
      {isBedside && renderBedside()}
    </ZStack>
  );
}
