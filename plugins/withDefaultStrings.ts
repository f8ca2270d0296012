import { AndroidConfig, withStringsXml } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

import { getAndroidStringName, getPickerStrings } from './nativeStrings';

/** `locales` writes only translations, and Android requires a default for each translated string. */
const withDefaultStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const items = Object.entries(getPickerStrings('ru', getAndroidStringName)).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

export default withDefaultStrings;
