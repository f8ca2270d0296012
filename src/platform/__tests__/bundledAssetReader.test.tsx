import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import { bundledAssetReader } from '../bundledAssetReader';

jest.mock('../generated/scriptureAssets', () => ({ SCRIPTURE_ASSETS: { 'russian_luk.txt': 7 } }));

/** Makes every asset resolve to `localUri`. */
function stubAsset(localUri: string | null) {
  const asset = { downloadAsync: () => Promise.resolve({ name: 'russian_luk', localUri }) };
  return jest.spyOn(Asset, 'fromModule').mockReturnValue(asset as Asset);
}

async function writeAssetFile(text: string): Promise<string> {
  const file = new File(Paths.cache, 'asset');
  await file.write(text);
  return file.uri;
}

it('reads a Scripture file from its asset', async () => {
  const fromModule = stubAsset(await writeAssetFile('В начале'));
  expect(await bundledAssetReader.readScriptureFile('russian_luk.txt')).toBe('В начале');
  expect(fromModule).toHaveBeenLastCalledWith(7);
});

it('reads a Scripture file that the build lacks as null', async () => {
  expect(await bundledAssetReader.readScriptureFile('russian_gen.txt')).toBeNull();
});

it('reads a font as base64', async () => {
  stubAsset(await writeAssetFile('OTTO'));
  expect(await bundledAssetReader.readBase64(1)).toBe('T1RUTw==');
});

it('names an asset that has no local file', async () => {
  stubAsset(null);
  await expect(bundledAssetReader.readScriptureFile('russian_luk.txt')).rejects.toThrow('"russian_luk"');
});
