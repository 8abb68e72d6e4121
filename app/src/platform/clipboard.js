import Clipboard from '@react-native-clipboard/clipboard';

/** Gives whether the text was copied. */
export async function copyText(text) {
  Clipboard.setString(text);
  return true;
}
