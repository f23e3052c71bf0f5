/** The Metro asset of the renderer's page, which `npm run build:clip-page` writes. */
declare const assetId: number;
export default assetId;
