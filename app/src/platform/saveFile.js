import Share from 'react-native-share';

const BYTES_AT_ONCE = 8192;

function toBase64(buffer) {
  const bytes = new Uint8Array(buffer);
  let text = '';
  for (let start = 0; start < bytes.length; start += BYTES_AT_ONCE) {
    text += String.fromCharCode(
      ...bytes.subarray(start, start + BYTES_AT_ONCE),
    );
  }
  return global.btoa(text);
}

/** Hands a file to the share sheet, from which it can be saved, sent or opened. */
export async function saveFile({name, type, bytes}) {
  await Share.open({
    // Given as lists, because Android adds a second ending to a single `filename`.
    urls: [`data:${type};base64,${toBase64(bytes)}`],
    filenames: [name],
    type,
    useInternalStorage: true,
    failOnCancel: false,
  });
}
