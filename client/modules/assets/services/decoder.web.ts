import { once } from 'es-toolkit';
import { serverUrl } from '@/common/api/client';

/** Left alone, the decoder that expo-camera loads would fetch its WebAssembly from a CDN. */
export const prepareDecoder = once(async (): Promise<void> => {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => `${serverUrl()}/zxing_reader.wasm` } });
});
