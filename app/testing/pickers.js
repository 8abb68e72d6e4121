// The phone's files: what the pickers offer, and how React Native sends a file by its `uri`.
const files = new Map();
let offered;

/** The next picker that opens gives this file. `details` are `{name, type, width?, height?}`. */
export function offerFile(bytes, details) {
  const uri = `file:///picked/${files.size}`;
  files.set(uri, bytes);
  offered = {uri, size: bytes.length, ...details};
}

/** Nothing when no file was offered, as if the person had closed the picker. */
export function takeOffered() {
  const file = offered;
  offered = undefined;
  return file;
}

const {append} = FormData.prototype;
FormData.prototype.append = function (field, ...part) {
  const [{uri, name, type}] = part;
  return files.has(uri)
    ? append.call(this, field, new Blob([files.get(uri)], {type}), name)
    : append.call(this, field, ...part);
};
