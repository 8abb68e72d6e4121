import {Refusal, invalidField} from '@exhibition/rules/errors';
import {LANGUAGES} from '@exhibition/rules/languages';
import {languagesOf} from '@exhibition/rules/seminars';
import {
  CAPTION_FILE_LIMIT,
  liveCaptionInput,
  recordingInput,
} from '@exhibition/rules/streams';
import {
  count,
  found,
  many,
  maybeText,
  record,
  sendDownload,
  text,
  yesNo,
} from '../../core/replies.js';
import {route} from '../../core/routes.js';
import {readCaptions, writeCaptions} from './captionFile.js';
import {streamProblem} from './problems.js';

const SEMINAR = '/events/:eventId/seminars/:seminarId';
const CAPTION_TYPE = 'text/vtt; charset=utf-8';

const status = record({
  seminarId: text,
  edition: maybeText,
  url: maybeText,
  onAir: yesNo,
  withdrawn: yesNo,
  seconds: count.nullable(),
  qualities: many(text),
  audio: many(text),
  captions: many(text),
});

const studio = record({
  viewers: count,
  source: maybeText,
  interpreting: many(text),
  problem: maybeText,
  encoder: record({url: text, key: text, portBlocked: yesNo}).nullable(),
});

export function streamRoutes(services) {
  const {streams} = services;
  const {records, encoders} = streams;
  const hosted = ({caller, params}) =>
    streams.hostedBy(caller, params.seminarId);

  async function studioOf(seminar, {caller}) {
    const {sender, interpreting, problem} = await records.get(seminar.id);
    return {
      viewers: await services.seminars.viewerCount(seminar),
      source: sender?.source ?? null,
      interpreting,
      problem,
      encoder: await encoders.details(seminar, caller),
    };
  }

  return [
    route(
      `GET ${SEMINAR}/stream`,
      {access: 'invitee', summary: 'Find what there is to play', reply: status},
      async ({caller, params}) =>
        records.status(await streams.seminarFor(caller, params.seminarId)),
    ),
    route(
      `GET ${SEMINAR}/studio`,
      {
        access: 'invitee',
        summary: 'As a host, see who is sending and watching',
        reply: studio,
      },
      async request => studioOf(await hosted(request), request),
    ),
    route(
      `POST ${SEMINAR}/stream-key`,
      {
        access: 'invitee',
        summary: 'As a host, make or replace the key for an encoder',
        reply: studio,
      },
      async request => {
        const seminar = await hosted(request);
        await encoders.renewKey(seminar);
        return studioOf(seminar, request);
      },
    ),
    route(
      `PUT ${SEMINAR}/recording`,
      {
        access: 'organiser',
        summary: 'Withdraw a recording, or offer it again',
        body: recordingInput,
        reply: status,
      },
      async request => {
        const seminar = await hosted(request);
        await records.set(seminar, {withdrawn: Number(request.body.withdrawn)});
        await records.recordingChanged(seminar);
        return records.status(seminar);
      },
    ),
  ];
}

async function uploadedFile(request) {
  const tooLarge = new Refusal('file_too_large', {max: CAPTION_FILE_LIMIT});
  const bytes = await request
    .file({limits: {fileSize: CAPTION_FILE_LIMIT}})
    .then(part => part?.toBuffer())
    .catch(error => {
      throw error.code === 'FST_REQ_FILE_TOO_LARGE'
        ? tooLarge
        : invalidField('file', 'invalid');
    });
  if (!bytes) {
    throw invalidField('file', 'required');
  }
  return bytes;
}

export function captionRoutes({streams}) {
  const {records, captions} = streams;

  async function target({caller, params: {seminarId, language}}) {
    found(LANGUAGES.includes(language));
    return [await streams.hostedBy(caller, seminarId), language];
  }

  return [
    route(
      `POST ${SEMINAR}/captions`,
      {
        access: 'invitee',
        summary: 'As a host, show a line of live captions',
        body: liveCaptionInput,
      },
      async ({caller, params, body}) => {
        const seminar = await streams.hostedBy(caller, params.seminarId);
        if (seminar.state !== 'live') {
          throw streamProblem('not_live');
        }
        if (!languagesOf(seminar).includes(body.language)) {
          throw invalidField('language', 'not_allowed');
        }
        await captions.addLive(seminar, body.language, body.text);
      },
    ),
    route(
      `GET ${SEMINAR}/captions/:language`,
      {
        access: 'invitee',
        summary: "As a host, download one language's captions",
        produces: 'text/vtt',
      },
      async (request, reply) => {
        const [seminar, language] = await target(request);
        const file = writeCaptions(await captions.of(seminar.id, language));
        return sendDownload(reply, `${language}.vtt`, CAPTION_TYPE, file);
      },
    ),
    route(
      `PUT ${SEMINAR}/captions/:language`,
      {
        access: 'invitee',
        summary: "As a host, replace one language's captions from a file",
        upload: ['file'],
        reply: status,
      },
      async request => {
        const [seminar, language] = await target(request);
        const cues = readCaptions(await uploadedFile(request), language);
        await captions.replace(seminar, language, cues);
        return records.status(seminar);
      },
    ),
    route(
      `DELETE ${SEMINAR}/captions/:language`,
      {access: 'invitee', summary: "As a host, remove one language's captions"},
      async request => captions.replace(...(await target(request)), []),
    ),
  ];
}

const UNCHANGING = 'private, max-age=3600, immutable';
const HLS_FILES = {
  m3u8: {'content-type': 'application/vnd.apple.mpegurl'},
  vtt: {'content-type': CAPTION_TYPE},
  mp4: {'content-type': 'video/mp4', 'cache-control': UNCHANGING},
  m4s: {'content-type': 'video/mp4', 'cache-control': UNCHANGING},
};

export function playerRoutes({access, streams}) {
  async function read({caller, params}, reply) {
    const viewer = await access.enter(caller, params.eventId);
    const seminar = await streams.seminarFor(viewer, params.seminarId);
    const file = await streams.read(seminar, params.edition, params.file);
    reply.headers(HLS_FILES[file.extension]);
    return file.content;
  }

  const path = `${SEMINAR}/hls/:edition/:file`;
  const reading = {
    access: 'reader',
    produces: 'application/octet-stream',
    fastify: {compress: false},
  };
  return [
    route(
      `GET ${path}`,
      {...reading, summary: 'Read a playlist, segment or captions'},
      read,
    ),
    route(
      `GET /t/:readToken${path}`,
      {...reading, summary: 'Read a stream where no header can be sent'},
      read,
    ),
  ];
}
