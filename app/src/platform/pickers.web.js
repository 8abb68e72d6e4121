import {MEDIA_TYPES} from '@exhibition/rules/files';

/** The browser's file dialog. Gives the chosen `File`, or nothing. */
export const chooseFile = accept =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files[0]);
    };
    // Safari on a phone forgets an input that is not in the page.
    document.body.append(input);
    input.click();
  });

/** Reads the header alone: a browser decodes a picture only when it draws it. */
const measure = blob =>
  new Promise(resolve => {
    const image = document.createElement('img');
    image.onload = image.onerror = () => {
      URL.revokeObjectURL(image.src);
      resolve({width: image.naturalWidth, height: image.naturalHeight});
    };
    image.src = URL.createObjectURL(blob);
  });

const describe = blob => ({
  name: blob.name,
  type: blob.type,
  size: blob.size,
  blob,
});

// Safari delivers HEIC photos as JPEG when only these are accepted.
export async function pickPicture() {
  const blob = await chooseFile(`${MEDIA_TYPES.jpg},${MEDIA_TYPES.png}`);
  return blob && {...describe(blob), ...(await measure(blob))};
}

export async function pickPdf() {
  const blob = await chooseFile(MEDIA_TYPES.pdf);
  return blob && describe(blob);
}

export const appendFile = (form, field, {blob, name}) =>
  form.append(field, blob, name);
