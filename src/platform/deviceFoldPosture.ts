import { foldPostureModule } from '../../modules/fold-posture/foldPostureModule';
import type { FoldPostureSource } from '../core/dependencies/foldPosture';

export const deviceFoldPosture: FoldPostureSource = {
  subscribe: (listener) => {
    const reportFeature = () => listener(foldPostureModule?.getFeature() ?? null);
    const subscription = foldPostureModule?.addListener('onChange', reportFeature);
    reportFeature();
    return () => subscription?.remove();
  },
};
