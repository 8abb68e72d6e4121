// A camera for tests: `camera.show(text)` holds a QR code in front of it.
import {createElement, useCallback, useState} from 'react';

const DEVICE = {id: 'back'};

export const camera = {isAllowed: true, show: undefined};

export function useCameraPermission() {
  const [hasPermission, setPermission] = useState(false);
  const requestPermission = useCallback(async () => {
    setPermission(camera.isAllowed);
    return camera.isAllowed;
  }, []);
  return {hasPermission, requestPermission};
}

export const useCameraDevice = () => DEVICE;

export const isScannedCode = object => 'value' in object;

export const useObjectOutput = options => options;

export function Camera({outputs: [output]}) {
  camera.show = value => output.onObjectsScanned([{type: 'qr', value}]);
  return createElement('Camera', {testID: 'camera'});
}
