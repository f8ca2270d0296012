/** Reads files that ship with the app outside the JavaScript bundle. */
export interface AssetReader {
  /** `fileName` is a file of `assets/scripture/`. Resolves to null when this build does not contain it. */
  readScriptureFile: (fileName: string) => Promise<string | null>;
  /** `assetModule` is the value of an imported asset file, such as a font. */
  readBase64: (assetModule: number) => Promise<string>;
}
