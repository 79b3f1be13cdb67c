/** Metro bundles a .tflite file as an asset and exports its id. */
declare module '*.tflite' {
  const assetId: number;
  export default assetId;
}
