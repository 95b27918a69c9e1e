// Metro resolves an imported asset to the id that expo-asset takes.
declare module '*.html' {
  const assetId: number;
  export default assetId;
}

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
