import {takeOffered} from '../testing/pickers';

export async function launchImageLibrary() {
  const file = takeOffered();
  if (!file) {
    return {didCancel: true};
  }
  const {name: fileName, size: fileSize, ...rest} = file;
  return {assets: [{fileName, fileSize, ...rest}]};
}
