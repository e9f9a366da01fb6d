import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: () => decoderUrl };

/** Most browsers have no decoder. expo-camera's would come from a CDN unless it is pointed at our copy first. */
export async function loadQrDecoder(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides, fireImmediately: true }).catch((error: unknown) => {
    // A failed download would otherwise be remembered, and fail every later try.
    purgeZXingModule();
    throw error;
  });
}
