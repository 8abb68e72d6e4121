// One track to or from the media engine, on a connection of its own that mends itself.
import {KIND_OF_SOURCE} from '@exhibition/rules/rooms';
import {SECOND} from '@exhibition/rules/time';
import {newConnection, playSound, videoCodecs} from '../../platform/webrtc';

const CONNECT_TIME = 10 * SECOND;
const PAUSES = [0.2, 1, 2, 5, 10].map(seconds => seconds * SECOND);

// Everyone gets the same picture, so it is kept small enough for a weak line.
const MAX_BITRATE = {mic: 32_000, camera: 300_000, screen: 800_000};

const TROUBLES = {calls_busy: 'busy', calls_unavailable: 'unavailable'};

function addTrackTo(connection, source, track) {
  const kind = KIND_OF_SOURCE[source];
  if (!track) {
    return connection.addTransceiver(kind, {direction: 'recvonly'});
  }
  const transceiver = connection.addTransceiver(track, {
    direction: 'sendonly',
    sendEncodings: [{maxBitrate: MAX_BITRATE[source]}],
  });
  if (kind === 'video') {
    // Nothing is transcoded, and this is the codec that every watcher has.
    transceiver.setCodecPreferences(
      videoCodecs().filter(({mimeType}) => mimeType === 'video/VP8'),
    );
  }
  return transceiver;
}

/**
 * Sends `track` as `source`, or else receives `streamId`. `inTurn` is a queue shared with the
 * links that this one replaces, so that the server hears of them in order.
 */
export function openLink(
  {source, track, streamId},
  {request, iceServers, inTurn, onChange},
) {
  const link = {track, isUp: false, trouble: undefined};
  let failures = 0;
  let hangUp;

  function mend(trouble) {
    hangUp();
    link.trouble = trouble;
    const pause = PAUSES[Math.min(failures++, PAUSES.length - 1)];
    const timer = setTimeout(dial, pause);
    hangUp = () => clearTimeout(timer);
    onChange();
  }

  function dial() {
    const connection = newConnection({iceServers});
    let isOver = false;
    let linkId;
    let deadline;
    let stopSound;

    hangUp = () => {
      isOver = true;
      clearTimeout(deadline);
      stopSound?.();
      Object.assign(link, {isUp: false, sender: null, received: null});
      connection.close();
      inTurn(() => linkId && request('release', {linkId})).catch(() => {});
    };

    connection.onconnectionstatechange = () => {
      const {connectionState} = connection;
      if (isOver) {
        return;
      }
      if (connectionState === 'connected') {
        clearTimeout(deadline);
        failures = 0;
        Object.assign(link, {isUp: true, trouble: undefined});
        onChange();
      } else if (!['new', 'connecting'].includes(connectionState)) {
        mend(link.isUp ? undefined : 'blocked');
      }
    };

    async function negotiate() {
      const {sender, receiver} = addTrackTo(connection, source, track);
      const offer = await connection.createOffer();
      await connection.setLocalDescription(offer);
      const reply = await (track
        ? request('publish', {source, offer: offer.sdp})
        : request('watch', {streamId, offer: offer.sdp}));
      linkId = reply.linkId;
      // Android crashes on an answer for a connection that is closed.
      if (isOver) {
        return;
      }
      await connection.setRemoteDescription({
        type: 'answer',
        sdp: reply.answer,
      });
      if (!isOver) {
        deadline = link.isUp || setTimeout(() => mend('blocked'), CONNECT_TIME);
        stopSound =
          !track && source === 'mic' ? playSound(receiver.track) : null;
        Object.assign(link, track ? {sender} : {received: receiver.track});
        onChange();
      }
    }

    inTurn(() => isOver || negotiate()).catch(
      failure => isOver || mend(TROUBLES[failure.error]),
    );
  }

  dial();
  return Object.assign(link, {mend: () => mend(), close: () => hangUp()});
}
