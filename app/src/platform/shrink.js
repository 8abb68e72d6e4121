import {Image} from 'react-native-compressor';

/** A picked JPEG, upright and no longer than `side` either way. */
export async function shrinkJpeg(file, side, quality) {
  const uri = await Image.compress(file.uri, {
    maxWidth: side,
    maxHeight: side,
    quality,
  });
  return {...file, uri};
}
