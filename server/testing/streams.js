// Sends the sample talk as a studio would, and reads a stream back as a player would.
import {packFrames} from '@exhibition/rules/streamFrames';

const TALK_SECONDS = 30;

let reading;

const readTalk = () =>
  (reading ??= import('../features/streams/sample/recording.js').then(sample =>
    sample.sampleFrames(),
  ));

// A browser sends two qualities. One picture serves as both.
const inBothQualities = frames =>
  frames.flatMap(frame =>
    frame.track === 'high' ? [frame, {...frame, track: 'low'}] : frame,
  );

export const talkConfigs = async () =>
  inBothQualities((await readTalk()).configs);

/** The talk's frames from `from` up to `to` seconds. It repeats, with a keyframe every 2 s. */
export async function talkFrames(from, to) {
  const talk = await readTalk();
  const frames = [];
  const firstLap = Math.floor(from / TALK_SECONDS) * TALK_SECONDS;
  for (let lap = firstLap; lap < to; lap += TALK_SECONDS) {
    frames.push(
      ...talk.frames
        .filter(({time}) => time >= 0 && time < TALK_SECONDS)
        .map(frame => ({...frame, time: lap + frame.time})),
    );
  }
  return inBothQualities(frames.filter(({time}) => time >= from && time < to));
}

/** Opens a track on `socket`: the main one, or an interpreter's `language`. A refusal throws. */
export async function startSending(socket, seminar, language) {
  const opening = {seminarId: seminar.id, language};
  const {senderId, ...refusal} = await socket.request('stream:open', opening);
  if (!senderId) {
    throw new Error(JSON.stringify(refusal));
  }
  const send = frames =>
    socket.request('stream:frames', {senderId, frames: packFrames(frames)});
  const configs = await talkConfigs();
  await send(configs.filter(({track}) => !language || track === 'audio'));
  let sent = 0;

  return {
    senderId,
    send,
    /** Sends the next `seconds` of the talk, and gives the last acknowledgement. */
    async talk(seconds) {
      let answer;
      for (const end = sent + seconds; sent < end;) {
        const from = sent;
        sent = Math.min(from + 10, end);
        answer = await send(await talkFrames(from, sent));
      }
      return answer;
    },
    close: () => socket.request('stream:close', {senderId}),
  };
}

/** The address of `file` in a stream's edition, for a player that can send no headers. */
export const playerUrl = (server, person, seminar, edition, file) =>
  `${server.origin}/api/t/${person.session.readToken}${seminar.path}/hls/${edition}/${file}`;

/** `status`, `bytes` and `text` each take a file's name. */
export function playerFor(server, person, seminar, edition) {
  const get = file => fetch(playerUrl(server, person, seminar, edition, file));
  async function bytes(file) {
    const reply = await get(file);
    if (!reply.ok) {
      throw new Error(`${file} gave ${reply.status}`);
    }
    return Buffer.from(await reply.arrayBuffer());
  }
  return {
    bytes,
    text: async file => String(await bytes(file)),
    status: async file => (await get(file)).status,
  };
}

/** Every file that a playlist names. */
export const filesIn = playlist =>
  [...playlist.matchAll(/URI="(.+?)"|^([^#\n].*)/gm)].map(
    ([, quoted, bare]) => quoted ?? bare,
  );

export const durationsIn = playlist =>
  [...playlist.matchAll(/^#EXTINF:([\d.]+)/gm)].map(([, text]) => Number(text));

export function captionUpload(content) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'captions.srt');
  return form;
}
