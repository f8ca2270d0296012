import { CodeGenerator, withMainActivity } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

const FOCUS_LISTENER = `    window.decorView.viewTreeObserver.addOnGlobalFocusChangeListener { _, view ->
      if (view is expo.modules.keyevent.ExpoKeyEventView && android.os.Build.VERSION.SDK_INT >= 26) {
        view.defaultFocusHighlightEnabled = false
      }
    }`;

/** The view that receives page keys covers the window, so Android's focus highlight would tint the whole lectern. */
const withoutKeyViewHighlight: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'disable-key-view-highlight',
      anchor: /super\.onCreate\(/,
      offset: 1,
      newSrc: FOCUS_LISTENER,
      src: mod.modResults.contents,
      comment: '//',
    }).contents;
    return mod;
  });

export default withoutKeyViewHighlight;
