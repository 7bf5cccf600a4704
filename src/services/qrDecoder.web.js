import { Asset } from 'expo-asset';
import decoderModule from 'zxing-wasm/reader/zxing_reader.wasm';

const DECODER_OVERRIDES = { locateFile: () => Asset.fromModule(decoderModule).uri };

/** Points expo-camera's decoder at the bundled WebAssembly file. By default it is fetched from a CDN. */
export async function prepareQrDecoder() {
    const { prepareZXingModule } = await import('barcode-detector');
    await prepareZXingModule({ overrides: DECODER_OVERRIDES, fireImmediately: true });
}
