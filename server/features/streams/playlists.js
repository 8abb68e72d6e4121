// HLS playlists, from a timeline. Every address in them is relative, so it keeps the viewer's
// token and one text serves all viewers.
import {LANGUAGE_NAMES} from '@exhibition/rules/languages';
import {SECOND, toIso} from '@exhibition/rules/time';

// Every viewer fetches a live playlist again each second, so it holds only this many seconds.
const LIVE_WINDOW = 30;

const playlist = lines =>
  `${['#EXTM3U', '#EXT-X-VERSION:6', ...lines].filter(Boolean).join('\n')}\n`;

const rendition = (type, language, track, isDefault) =>
  [
    `#EXT-X-MEDIA:TYPE=${type}`,
    `GROUP-ID="${type.toLowerCase()}"`,
    `LANGUAGE="${language}"`,
    `NAME="${LANGUAGE_NAMES[language]}"`,
    `DEFAULT=${isDefault ? 'YES' : 'NO'}`,
    'AUTOSELECT=YES',
    `URI="${track}.m3u8"`,
  ].join(',');

/**
 * Offers `qualities` (`high`, `low`, `audio`) with sound in each language of `audio`, and
 * `captions`. `original` is the speaker's language.
 */
export function masterPlaylist(
  {takes, peaks},
  {qualities, audio, original, captions},
) {
  const pictureOf = track => takes.findLast(take => take[track])?.[track];
  const soundIn = tag => (tag === original ? 'audio' : `audio-${tag}`);
  const spoken = qualities.some(pictureOf) ? audio : [];

  function variant(track) {
    const picture = pictureOf(track);
    const attributes = [
      `BANDWIDTH=${peaks.audio + (picture ? peaks[track] : 0)}`,
      `CODECS="${picture ? `${picture.codec},` : ''}mp4a.40.2"`,
      picture && `RESOLUTION=${picture.width}x${picture.height}`,
      spoken.length > 0 && 'AUDIO="audio"',
      captions.length > 0 && 'SUBTITLES="subtitles"',
      'CLOSED-CAPTIONS=NONE',
    ];
    return [
      `#EXT-X-STREAM-INF:${attributes.filter(Boolean).join(',')}`,
      `${picture ? track : soundIn(audio[0])}.m3u8`,
    ];
  }

  return playlist([
    '#EXT-X-INDEPENDENT-SEGMENTS',
    ...spoken.map((tag, index) =>
      rendition('AUDIO', tag, soundIn(tag), index === 0),
    ),
    ...captions.map(tag => rendition('SUBTITLES', tag, `captions-${tag}`)),
    ...qualities.flatMap(variant),
  ]);
}

const isCaptions = track => track.startsWith('captions-');

/** The stretch of time that one file of captions covers: a segment, or a recording's whole take. */
export const captionSpan = (segment, edition) =>
  edition === 'live' ? segment : {...segment, ends: segment.take.last.ends};

function listed({segments, takes, ends}, track, edition) {
  if (edition === 'live') {
    const before = segments.findLastIndex(
      segment => segment.ends <= ends - LIVE_WINDOW,
    );
    // A player wants three segments in hand, however long they are.
    return segments.slice(
      Math.max(Math.min(before + 1, segments.length - 3), 0),
    );
  }
  return isCaptions(track)
    ? takes.map(take => captionSpan(take.first, edition))
    : segments;
}

/** One track's segments: the last few for the `live` edition, and all for the `recording`. */
export function mediaPlaylist(timeline, track, {edition, isComplete}) {
  const segments = listed(timeline, track, edition);
  const lengthOf = ({starts, ends}) => ends - starts;
  const target = segments.reduce(
    (most, segment) => Math.max(most, Math.round(lengthOf(segment))),
    1,
  );

  function entry(segment, index) {
    const {take, number, starts} = segment;
    const opensRun = index === 0 || take.first.number === number;
    const shownAt = take.beganAt + (starts - take.first.starts) * SECOND;
    return [
      opensRun && index > 0 && '#EXT-X-DISCONTINUITY',
      opensRun &&
        !isCaptions(track) &&
        `#EXT-X-MAP:URI="${track}.${take.first.number}.mp4"`,
      opensRun &&
        edition === 'live' &&
        `#EXT-X-PROGRAM-DATE-TIME:${toIso(Math.round(shownAt))}`,
      `#EXTINF:${lengthOf(segment).toFixed(5)},`,
      `${track}.${number}.${isCaptions(track) ? 'vtt' : 'm4s'}`,
    ];
  }

  return playlist([
    `#EXT-X-TARGETDURATION:${target}`,
    `#EXT-X-MEDIA-SEQUENCE:${segments[0].number}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${segments[0].take.index}`,
    edition === 'recording' && '#EXT-X-PLAYLIST-TYPE:VOD',
    ...segments.flatMap(entry),
    isComplete && '#EXT-X-ENDLIST',
  ]);
}
