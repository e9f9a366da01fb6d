import { createPostcodeLookup, type PostcodeLookup } from '@treejobs/domain/postcodes/lookup';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Metro's asset numbers by area. Written by scripts/phone-postcodes.ts. */
const AREA_ASSETS: Record<string, number> = require('../../generated/postcodes');

export const postcodes: PostcodeLookup = createPostcodeLookup(async (area) => {
  const assetId = AREA_ASSETS[area];
  if (assetId === undefined) return undefined;
  // In a store build this only copies the file out of the app, so it needs no signal.
  const asset = await Asset.fromModule(assetId).downloadAsync();
  return new File(asset.localUri ?? asset.uri).bytes();
});
