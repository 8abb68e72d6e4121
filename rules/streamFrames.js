// How encoded frames travel between a browser and the server: many to one binary message.
// A frame is `{track, kind, time, data}`, with `time` in seconds. One of the kind `config`
// holds the decoder's set-up in `data`, and for video a `width` and `height`.

const TRACKS = ['high', 'low', 'audio'];
const KINDS = ['config', 'key', 'delta'];
const HEADER = 18;

export function packFrames(frames) {
  const size = frames.reduce((sum, {data}) => sum + HEADER + data.length, 0);
  const bytes = new Uint8Array(size);
  const view = new DataView(bytes.buffer);
  let at = 0;
  for (const {track, kind, width = 0, height = 0, time = 0, data} of frames) {
    view.setUint8(at, TRACKS.indexOf(track));
    view.setUint8(at + 1, KINDS.indexOf(kind));
    view.setUint16(at + 2, width);
    view.setUint16(at + 4, height);
    view.setFloat64(at + 6, time);
    view.setUint32(at + 14, data.length);
    bytes.set(data, at + HEADER);
    at += HEADER + data.length;
  }
  return bytes;
}

/** The frames in `bytes`, or nothing if `packFrames` did not make them. */
export function unpackFrames(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const frames = [];
  let at = 0;
  while (at + HEADER <= bytes.length) {
    const end = at + HEADER + view.getUint32(at + 14);
    const frame = {
      track: TRACKS[view.getUint8(at)],
      kind: KINDS[view.getUint8(at + 1)],
      width: view.getUint16(at + 2),
      height: view.getUint16(at + 4),
      time: view.getFloat64(at + 6),
      data: bytes.subarray(at + HEADER, end),
    };
    if (!frame.track || !frame.kind || !Number.isFinite(frame.time)) {
      return undefined;
    }
    frames.push(frame);
    at = end;
  }
  return at === bytes.length ? frames : undefined;
}
