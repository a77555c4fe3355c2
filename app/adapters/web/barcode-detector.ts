import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// Without locateFile, the library fetches its wasm from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

export const barcodeDetector = new BarcodeDetector({
  formats: ['ean_13', 'ean_8', 'upc_a', 'upc_e', 'itf', 'code_128', 'code_39'],
});
