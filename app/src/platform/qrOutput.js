// iOS reads codes itself. Android needs a library, which its twin of this file uses.
import {isScannedCode, useObjectOutput} from 'react-native-vision-camera';

const TYPES = ['qr'];

/** A camera output that calls `onRead` with the text of each QR code in view. */
export const useQrOutput = onRead =>
  useObjectOutput({
    types: TYPES,
    onObjectsScanned: objects =>
      objects
        .filter(isScannedCode)
        .forEach(({value}) => value && onRead(value)),
  });
