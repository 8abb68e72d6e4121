// The browser's own file dialogs. The console runs nowhere else, so they need no phone twin.
import {MINUTE} from '@exhibition/rules/time';

export function saveFile(blob, name) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), {href, download: name}).click();
  // Safari starts reading it only after the click has returned.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}

/** Gives the chosen file, or nothing. */
export const chooseFile = accept =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      onchange: () => resolve(input.files[0]),
      oncancel: () => resolve(undefined),
    });
    input.click();
  });
