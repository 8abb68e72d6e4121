// The library's JavaScript surface with no native half: offers are real enough to be answered,
// and no packet is sent.
import {createElement} from 'react';
import {offerOf} from '../../server/testing/roomsOffer';

/** A test may change `allowed`, and read which `tracks` are claimed and `connections` open. */
export const webrtc = {
  allowed: {audio: true, video: true},
  tracks: new Set(),
  connections: new Set(),
};

function newTrack(kind) {
  const track = {kind, enabled: true, stop() {}};
  track.release = () => webrtc.tracks.delete(track);
  return track;
}

export class MediaStream {
  constructor(tracks) {
    this.getTracks = () => tracks;
  }
  toURL = () => 'stream';
  release() {}
}

export const mediaDevices = {
  async getUserMedia(constraints) {
    const tracks = Object.keys(constraints)
      .filter(kind => webrtc.allowed[kind])
      .map(newTrack);
    if (tracks.length === 0) {
      throw {name: 'SecurityError', message: 'Permission denied.'};
    }
    tracks.forEach(track => webrtc.tracks.add(track));
    return new MediaStream(tracks);
  },
};

export class RTCPeerConnection {
  addTransceiver(source, {direction}) {
    Object.assign(this, {kind: source.kind ?? source, direction});
    webrtc.connections.add(this);
    return {
      sender: {getStats: async () => new Map()},
      receiver: {track: newTrack(this.kind)},
      setCodecPreferences() {},
    };
  }

  async createOffer() {
    return {type: 'offer', sdp: offerOf(this.kind, this.direction)};
  }

  async setLocalDescription() {}

  async setRemoteDescription() {
    this.connectionState = 'connected';
    this.onconnectionstatechange();
  }

  close() {
    webrtc.connections.delete(this);
  }
}

export const RTCRtpSender = {getCapabilities: () => ({codecs: []})};

export const RTCView = props => createElement('RTCView', props);
