import {takeOffered} from '../../testing/pickers';

export const errorCodes = {OPERATION_CANCELED: 'OPERATION_CANCELED'};

export const types = {pdf: 'com.adobe.pdf'};

export async function pick() {
  const file = takeOffered();
  if (!file) {
    throw {code: errorCodes.OPERATION_CANCELED};
  }
  return [file];
}
