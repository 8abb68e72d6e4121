// Each picker gives `{name, type, size, width?, height?, uri}`, or nothing if it was closed.
import {errorCodes, pick, types} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';

/** The system's photo picker, which needs no permission. */
export async function pickPicture() {
  // With no size or quality asked for, the file is the original. Only HEIC becomes JPEG.
  const {assets, didCancel, errorCode} = await launchImageLibrary({
    mediaType: 'photo',
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) {
    return undefined;
  }
  if (errorCode) {
    throw new Error(errorCode);
  }
  const [{fileName: name, fileSize: size, type, width, height, uri}] = assets;
  return {name, type, size, width, height, uri};
}

export async function pickPdf() {
  try {
    const [{name, type, size, uri}] = await pick({type: types.pdf});
    return {name, type, size, uri};
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return undefined;
    }
    throw error;
  }
}

/** React Native reads the file at `uri` as it sends the form. */
export const appendFile = (form, field, {uri, name, type}) =>
  form.append(field, {
    uri,
    name: name ?? field,
    type: type ?? 'application/octet-stream',
  });
