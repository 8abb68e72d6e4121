import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

const FORMATS = ['qr-code'];

export const useQrOutput = onRead =>
  useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: codes =>
      codes.forEach(({rawValue}) => rawValue && onRead(rawValue)),
    // One frame could not be read, and the next is on its way.
    onError() {},
  });
