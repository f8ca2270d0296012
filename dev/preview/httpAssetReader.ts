import { Asset } from 'expo-asset';

import type { AssetReader } from '../../src/core/dependencies/assetReader';

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).replace(/^[^,]*,/, ''));
    reader.readAsDataURL(blob);
  });
}

export function createHttpAssetReader(scriptureOrigin: string): AssetReader {
  return {
    async readScriptureFile(fileName) {
      const response = await fetch(`${scriptureOrigin}/${fileName}`);
      return response.ok ? response.text() : null;
    },
    async readBase64(assetModule) {
      const response = await fetch(Asset.fromModule(assetModule).uri);
      return encodeBase64(await response.blob());
    },
  };
}
