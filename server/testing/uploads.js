// Files to upload, and uploading them through the API.
import sharp from 'sharp';

export const plainPicture = ({
  width = 64,
  height = 48,
  background = '#14508C',
} = {}) => sharp({create: {width, height, channels: 4, background}});

export const PDF = Buffer.from(
  '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n',
);

export function uploadForm(
  eventId,
  purpose,
  bytes,
  {name = 'file', type} = {},
) {
  const form = new FormData();
  form.append('eventId', eventId);
  form.append('purpose', purpose);
  form.append('file', new Blob([bytes], {type}), name);
  return form;
}

/** Uploads a good file for `purpose`, and gives its `url`. */
export async function uploadSample(person, eventId, purpose) {
  const bytes =
    purpose === 'document' ? PDF : await plainPicture().png().toBuffer();
  return (
    await person.must('POST', '/uploads', uploadForm(eventId, purpose, bytes))
  ).url;
}

export const readFile = (person, url) =>
  person.call('GET', url.replace(/^\/api/, ''));
