import {MINUTE} from '@exhibition/rules/time';

export async function saveFile({name, type, bytes}) {
  const href = URL.createObjectURL(new Blob([bytes], {type}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
  // Safari starts reading it only after the click has returned.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
