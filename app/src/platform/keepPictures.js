import {Image} from 'expo-image';

/** Fetches pictures into the device's cache, so that they show offline. */
export const keepPictures = uris =>
  uris.forEach(uri => Image.prefetch(uri, 'disk'));
