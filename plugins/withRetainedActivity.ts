import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

/** The two displays of a foldable can differ in density, and connecting a pedal changes the navigation type. */
const CONFIG_CHANGES = ['density', 'navigation'];

/** Android recreates the activity, which closes the lectern, on any change that `configChanges` omits. */
const withRetainedActivity: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const declaredChanges = attributes['android:configChanges']?.split('|') ?? [];
    attributes['android:configChanges'] = [...new Set([...declaredChanges, ...CONFIG_CHANGES])].join('|');
    return mod;
  });

export default withRetainedActivity;
