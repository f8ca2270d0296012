/** A widget as its library hands it to native code. */
export interface DrawnWidget {
  texts: unknown[];
  url: unknown;
  /** The whole view tree, in which to look for a colour. */
  json: string;
}

/** Stands in for the native half of a widget library. The library's JavaScript and the layouts are real. */
export interface WidgetDevice {
  /** Advances the clock to `localTime` without opening the app, and returns what the widget then shows. */
  observeWidget: (size: 'small' | 'medium' | 'bedside', localTime: string) => Promise<DrawnWidget>;
}

export function readViewTree(tree: unknown): DrawnWidget {
  const texts: unknown[] = [];
  let url: unknown;
  const json = JSON.stringify(tree, (key, value: unknown) => {
    if (key === 'text' && value !== '') texts.push(value);
    if (key === 'url' || key === 'uri') url = value;
    return value;
  });
  return { texts, url, json };
}
