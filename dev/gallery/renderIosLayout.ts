import type { WidgetEnvironment, WidgetFamily } from 'expo-widgets';
import type { JSX } from 'react';
import { jsx, jsxs } from 'react/jsx-runtime';

import { SWIFT_UI_GLOBALS } from './swiftUiStandIns';

type Layout<Props> = (props: Props, environment: WidgetEnvironment) => JSX.Element;

const jsxDev = (type: string, props: object, key: string | undefined, hasStaticChildren: boolean) =>
  (hasStaticChildren ? jsxs : jsx)(type as 'div', props, key);

const GLOBALS = { ...SWIFT_UI_GLOBALS, _jsx: jsx, _jsxs: jsxs, _jsxDEV: jsxDev, _jsxFileName: 'widget' };

/** Evaluates the source string that Babel has made of `layout`, as the widget extension does. */
export function renderIosLayout<Props>(
  layout: Layout<Props>,
  props: Props,
  widgetFamily: WidgetFamily,
): JSX.Element {
  // eslint-disable-next-line @typescript-eslint/no-implied-eval -- a compiled layout exists only as source text.
  const bindGlobals = new Function(...Object.keys(GLOBALS), `return ${String(layout)}`) as (
    ...values: unknown[]
  ) => Layout<Props>;
  return bindGlobals(...Object.values(GLOBALS))(props, {
    widgetFamily,
    widgetRenderingMode: 'fullColor',
    configuration: undefined,
  });
}
