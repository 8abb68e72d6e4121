import fs from 'node:fs/promises';
import {Refusal, invalidField} from '@exhibition/rules/errors';
import {MEDIA_TYPES, uploadInput} from '@exhibition/rules/files';
import {choice, shape} from '@exhibition/rules/schema';
import {count, record, text} from '../replies.js';
import {route, validated} from '../routes.js';

const storedFile = record({
  url: text,
  type: text,
  name: text,
  sizeBytes: count,
  width: count.nullable(),
  height: count.nullable(),
});

const FILE_HEADERS = {
  // The phone's WebView is another origin. The token in the path is what guards the file.
  'cross-origin-resource-policy': 'cross-origin',
  'content-security-policy': "default-src 'none'; sandbox",
};

// A picture never changes under its address. Another person's browser session must not get it.
const PICTURE_HEADERS = {
  'cache-control': 'private, max-age=31536000, immutable',
  vary: 'authorization',
};

const percentEncoded = name =>
  encodeURIComponent(name).replace(
    /['()*]/g,
    mark => `%${mark.charCodeAt(0).toString(16)}`,
  );

// A PDF can hold scripts, so it is never shown as a page of this origin.
const downloadHeaders = name => ({
  'content-disposition': `attachment; filename*=UTF-8''${percentEncoded(name)}`,
});

function asMissing(error) {
  throw error.code === 'ENOENT' ? new Refusal('not_found') : error;
}

export function fileRoutes({access, files}) {
  async function upload(request) {
    const part = await request
      .file({throwFileSizeLimit: false})
      .catch(error => {
        // The parser's own errors, such as a missing boundary, carry no status.
        throw error.statusCode ? error : invalidField('file', 'invalid');
      });
    if (!part) {
      throw invalidField('file', 'required');
    }
    try {
      const {eventId, purpose} = validated(uploadInput, {
        eventId: part.fields.eventId?.value,
        purpose: part.fields.purpose?.value,
      });
      const caller = await access.enter(request.caller, eventId);
      return await files.store(caller, purpose, part.file, part.filename);
    } catch (error) {
      // A client hears the refusal only once it has finished sending.
      part.file.resume();
      throw error;
    }
  }

  async function read({caller, method, params, query}, reply) {
    const file = await files.readable(caller, params.key, query.size);
    const isPdf = file.type === 'pdf';
    const isThumb = query.size === 'thumb';
    if (isPdf && !isThumb && method === 'GET') {
      await file.noteDownload();
    }
    // With `end`, the reply finishes with its last byte instead of after one more read.
    const stream = handle => handle.createReadStream({end: file.sizeBytes - 1});
    const content = await (
      isThumb ? fs.readFile(file.path) : fs.open(file.path).then(stream)
    ).catch(asMissing);
    if (!isThumb) {
      reply.header('content-length', file.sizeBytes);
    }
    reply
      .type(MEDIA_TYPES[file.type])
      .headers(FILE_HEADERS)
      .headers(isPdf ? downloadHeaders(file.name) : PICTURE_HEADERS);
    return content;
  }

  const reading = {
    access: 'reader',
    query: shape({size: choice(['thumb'])}),
    produces: 'application/octet-stream',
    fastify: {compress: false},
  };

  return [
    route(
      'POST /uploads',
      {
        access: 'signedIn',
        summary: 'Upload a picture or a PDF',
        upload: ['eventId', 'purpose', 'file'],
        reply: storedFile,
      },
      upload,
    ),
    route('GET /files/:key', {...reading, summary: 'Read a file'}, read),
    route(
      'GET /t/:readToken/files/:key',
      {...reading, summary: 'Read a file where no header can be sent'},
      read,
    ),
  ];
}
