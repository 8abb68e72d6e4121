// The sample show's talk. `scripts/sampleRecording.js` makes its files.
import fs from 'node:fs/promises';
import {BufferSource, EncodedPacketSink, Input, MP4} from 'mediabunny';
import {readCaptions} from '../captionFile.js';
import {createPackager} from '../packaging/packager.js';

const CAPTION_LANGUAGES = ['en', 'de', 'ar', 'ja'];

const read = name => fs.readFile(new URL(name, import.meta.url));

/** The talk as a sender would give it: `{configs, frames}`, with frames in the order sent. */
export async function sampleFrames() {
  const source = new BufferSource(await read('talk.mp4'));
  const configs = [];
  const frames = [];
  for (const stored of await new Input({source, formats: [MP4]}).getTracks()) {
    const track = stored.isVideoTrack() ? 'high' : 'audio';
    const config = await stored.getDecoderConfig();
    configs.push({
      track,
      kind: 'config',
      data: config.description,
      width: config.codedWidth,
      height: config.codedHeight,
    });
    for await (const packet of new EncodedPacketSink(stored).packets()) {
      const {type: kind, timestamp: time, data} = packet;
      frames.push({track, kind, time, data});
    }
  }
  return {configs, frames: frames.sort((a, b) => a.time - b.time)};
}

export async function addSampleRecording(seminar, parts) {
  const folder = await parts.store.makeFolder(seminar);
  const packager = createPackager(
    {folder, number: 0, ends: 0, source: 'file'},
    row => parts.timelines.append(seminar.id, row),
  );
  const {configs, frames} = await sampleFrames();
  await packager.push([...configs, ...frames]);
  await packager.finish();
  for (const language of CAPTION_LANGUAGES) {
    const cues = readCaptions(await read(`${language}.vtt`));
    await parts.captions.replace(seminar, language, cues);
  }
}
