/** Metro resolves an image file to its asset ID. */
declare module '*.svg' {
  const assetId: number;
  export default assetId;
}
