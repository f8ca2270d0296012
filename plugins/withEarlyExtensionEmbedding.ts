import { withXcodeProject } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

/** The part of the untyped `xcode` package that is used here. */
interface XcodeProject {
  getFirstTarget: () => { firstTarget: { buildPhases: { comment: string }[] } };
}

/** Xcode reports a dependency cycle when an extension is embedded after a script phase that reads Info.plist. */
const withEarlyExtensionEmbedding: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const target = (mod.modResults as XcodeProject).getFirstTarget().firstTarget;
    const embedPhases = target.buildPhases.filter(({ comment }) => comment === 'Embed Foundation Extensions');
    target.buildPhases = target.buildPhases
      .filter((phase) => !embedPhases.includes(phase))
      .flatMap((phase) => (phase.comment === 'Resources' ? [phase, ...embedPhases] : [phase]));
    return mod;
  });

export default withEarlyExtensionEmbedding;
