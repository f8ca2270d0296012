// Metro turns an imported font file into the number of an asset module.
declare module '*.otf' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.ttf' {
  const assetModule: number;
  export default assetModule;
}
