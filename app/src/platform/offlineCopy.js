import {Image} from 'expo-image';

/** A phone has its code with it, and expo-image keeps the pictures. */
export const keepOfflineCopy = () => () => {};

export const forgetPictures = () =>
  Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);

/** A phone keeps its read token in the keychain. */
export const offlineReadToken = () => undefined;
