import * as Keychain from 'react-native-keychain';

const service = 'exhibition.session';

/** Whether the server keeps the refresh token in a cookie instead. */
export const usesCookie = false;

export async function readTokens() {
  const entry = await Keychain.getGenericPassword({service});
  return entry ? JSON.parse(entry.password) : undefined;
}

// Readable while the phone is locked, and never restored from a backup onto another one.
export const writeTokens = tokens =>
  Keychain.setGenericPassword('session', JSON.stringify(tokens), {
    service,
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });

export const clearTokens = () => Keychain.resetGenericPassword({service});
