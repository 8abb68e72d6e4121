import {Refusal, invalidField} from '@exhibition/rules/errors';

/** The one file of a multipart request, of `max` bytes at most, held in memory. */
export async function uploadedBytes(request, max) {
  let part;
  try {
    part = await request.file({limits: {fileSize: max}});
    if (part) {
      return await part.toBuffer();
    }
  } catch (error) {
    if (part?.file.truncated) {
      throw new Refusal('file_too_large', {max});
    }
    // The parser's own errors, such as a missing boundary, carry no status.
    throw error.statusCode ? error : invalidField('file', 'invalid');
  }
  throw invalidField('file', 'required');
}
