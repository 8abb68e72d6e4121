import Share from 'react-native-share';
import {dataUrl} from './dataUrl';

/** Hands a file to the share sheet, from which it can be saved, sent or opened. */
export async function saveFile({name, type, bytes}) {
  await Share.open({
    // Given as lists, because Android adds a second ending to a single `filename`.
    urls: [dataUrl(type, bytes)],
    filenames: [name],
    type,
    useInternalStorage: true,
    failOnCancel: false,
  });
}
