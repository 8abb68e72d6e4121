import {LRUCache} from 'lru-cache';
import {Refusal} from '@exhibition/rules/errors';
import {LANGUAGES} from '@exhibition/rules/languages';
import {languagesOf} from '@exhibition/rules/seminars';
import {SECOND} from '@exhibition/rules/time';
import {found} from '../../core/replies.js';
import {writeCaptions} from './captionFile.js';
import {FIRST_TIMESTAMP} from './packaging/formats.js';
import {captionSpan, masterPlaylist, mediaPlaylist} from './playlists.js';

const MASTER = /^(?:auto|(auto|high|low|audio)_([a-zA-Z-]+))\.m3u8$/;
const TRACK_FILE = /^([a-zA-Z-]+)(?:\.(\d{1,7}))?\.(m3u8|mp4|m4s|vtt)$/;
const TIMESTAMP_MAP = `X-TIMESTAMP-MAP=MPEGTS:${FIRST_TIMESTAMP * 90_000},LOCAL:00:00:00.000`;

/** `video`, `audio` or `captions`, with the language where the track's name has one. */
function parseTrack(track) {
  if (['high', 'low', 'audio'].includes(track)) {
    return {kind: track === 'audio' ? 'audio' : 'video'};
  }
  const [, kind, language] = /^(audio|captions)-(.+)$/.exec(track) ?? [];
  found(LANGUAGES.includes(language));
  return {kind, language};
}

/** Answers a player's requests from memory and the disk. */
export function createDelivery({timelines, records, captions, store}) {
  const playlists = new LRUCache({max: 200});

  async function master(seminar, timeline, [, quality = 'auto', language]) {
    const status = await records.status(seminar);
    const all = ['high', ...(timeline.peaks.low ? ['low'] : []), 'audio'];
    found(status.qualities.includes(quality));
    found(!language || LANGUAGES.includes(language));
    return masterPlaylist(timeline, {
      qualities: quality === 'auto' ? all : [quality],
      audio: language ? [language] : status.audio,
      original: seminar.language,
      // A player reads this once, so live captions are listed before the first is typed.
      captions:
        status.edition === 'live'
          ? [...new Set([...languagesOf(seminar), ...status.captions])]
          : status.captions,
    });
  }

  function segmentList(seminar, timeline, track, how) {
    const key = `${seminar.id} ${track} ${how.edition}`;
    const version = `${timeline.segments.length} ${how.isComplete}`;
    if (playlists.get(key)?.version !== version) {
      playlists.set(key, {version, text: mediaPlaylist(timeline, track, how)});
    }
    return playlists.get(key).text;
  }

  async function captionsIn(seminar, language, {starts, ends}) {
    const cues = (await captions.of(seminar.id, language)).filter(
      cue => cue.endMs > starts * SECOND && cue.startMs < ends * SECOND,
    );
    return writeCaptions(cues, TIMESTAMP_MAP);
  }

  /** The content of the file `name` in an edition, and its `extension`. */
  return async function read(seminar, edition, name) {
    const current = records.editionOf(seminar, await records.get(seminar.id));
    // Those who watched live may play out the last seconds once the recording is there.
    if (!current || ![current, 'live'].includes(edition)) {
      throw new Refusal('not_found');
    }
    const timeline = await timelines.get(seminar.id);
    if (MASTER.test(name)) {
      const content = await master(seminar, timeline, MASTER.exec(name));
      return {content, extension: 'm3u8'};
    }
    const [, track, number, extension] = found(TRACK_FILE.exec(name));
    const {kind, language} = parseTrack(track);
    const as = content => ({content, extension});
    if (extension === 'm3u8') {
      const isComplete = current === 'recording';
      return as(segmentList(seminar, timeline, track, {edition, isComplete}));
    }
    // The node that served the playlist may have heard of the segment before this one.
    const isAhead =
      current === 'live' && Number(number) === timeline.segments.length;
    const {segments} = isAhead ? await timelines.latest(seminar.id) : timeline;
    const segment = found(segments[number]);
    found((kind === 'captions') === (extension === 'vtt'));
    if (kind === 'captions') {
      const span = captionSpan(segment, edition);
      return as(await captionsIn(seminar, language, span));
    }
    // Where a take has no low quality, or an interpreter was away, the main track stands in.
    const prefix = extension === 'mp4' ? 'init:' : '';
    const main = kind === 'video' ? 'high' : 'audio';
    const part = segment.parts[prefix + track] ?? segment.parts[prefix + main];
    return as(await store.read(seminar, segment, found(part)));
  };
}
