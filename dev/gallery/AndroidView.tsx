import { Children, isValidElement } from 'react';
import type { CSSProperties, ReactElement, ReactNode } from 'react';
import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import type { FlexWidgetStyle, TextWidgetStyle } from 'react-native-android-widget';

import { clampLines } from './swiftUiStandIns';

interface PrimitiveProps {
  style?: FlexWidgetStyle & TextWidgetStyle;
  text?: string;
  maxLines?: number;
  svg?: string;
  children?: ReactNode;
}

function convertStyle({ style = {} }: PrimitiveProps): CSSProperties {
  const {
    width,
    height,
    flexGap,
    lineHeight,
    padding = 0,
    paddingTop = padding,
    paddingBottom = padding,
    paddingHorizontal = padding,
    ...sharedStyle
  } = style;
  return {
    ...sharedStyle,
    boxSizing: 'border-box',
    width: width === 'match_parent' ? '100%' : width,
    height: height === 'match_parent' ? '100%' : height,
    flex: `${style.flex ?? 0} 0 auto`,
    gap: flexGap,
    lineHeight: lineHeight && `${lineHeight}px`,
    padding: `${paddingTop}px ${paddingHorizontal}px ${paddingBottom}px`,
  };
}

/** Draws an element of react-native-android-widget with CSS approximations of Android's layouts. */
export function AndroidView({ element }: { element: ReactNode }): ReactNode {
  if (!isValidElement<PrimitiveProps>(element)) return null;
  const { type, props } = element;
  const style = convertStyle(props);
  const children = Children.map(props.children, (child) => <AndroidView element={child} />);
  switch (type) {
    case FlexWidget:
      return (
        <div
          style={{
            display: 'flex',
            flexDirection: 'column',
            alignItems: 'start',
            overflow: 'hidden',
            ...style,
          }}
        >
          {children}
        </div>
      );
    case OverlapWidget:
      return (
        <div className="overlap" style={style}>
          {children}
        </div>
      );
    case TextWidget:
      return <div style={{ ...style, ...clampLines(props.maxLines ?? 1) }}>{props.text}</div>;
    case SvgWidget:
      return <img alt="" style={style} src={`data:image/svg+xml,${encodeURIComponent(props.svg ?? '')}`} />;
    default:
      return <AndroidView element={(type as (props: PrimitiveProps) => ReactElement)(props)} />;
  }
}
