import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { AssetReader } from '../core/dependencies/assetReader';
import { SCRIPTURE_ASSETS } from './generated/scriptureAssets';

async function getAssetFile(assetModule: number): Promise<File> {
  // A release build makes no request here: iOS returns the bundled file, and Android copies a raw resource.
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (localUri === null) throw new Error(`localUri of asset "${name}" must be set after downloadAsync`);
  return new File(localUri);
}

export const bundledAssetReader: AssetReader = {
  readScriptureFile: async (fileName) => {
    const assetModule = SCRIPTURE_ASSETS[fileName];
    return assetModule === undefined ? null : (await getAssetFile(assetModule)).text();
  },
  readBase64: async (assetModule) => (await getAssetFile(assetModule)).base64(),
};
