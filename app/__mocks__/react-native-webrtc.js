// The library's JavaScript surface with no native half: offers are real enough to be answered,
// and no packet is sent. What would crash Android's native half is noted in `crashes`.
import {createElement} from 'react';
import {offerOf} from '../../server/testing/roomsOffer';

/** A test may change `allowed`, and read which `tracks` are claimed and `connections` open. */
export const webrtc = {
  allowed: {audio: true, video: true},
  tracks: new Set(),
  connections: new Set(),
  streams: new Set(),
  crashes: [],
};

function newTrack(kind) {
  const track = {kind, enabled: true, stop() {}};
  track.release = () => {
    track.isDisposed = true;
    webrtc.tracks.delete(track);
  };
  return track;
}

export class MediaStream {
  constructor(tracks) {
    this.getTracks = () => tracks;
    webrtc.streams.add(this);
  }

  toURL = () => 'stream';

  release() {
    if (this.getTracks().some(({isDisposed}) => isDisposed)) {
      webrtc.crashes.push('released a stream after its track');
    }
    webrtc.streams.delete(this);
  }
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
  getReceivers() {
    return this.receiver ? [this.receiver] : [];
  }

  addTransceiver(source, {direction}) {
    Object.assign(this, {kind: source.kind ?? source, direction});
    webrtc.connections.add(this);
    this.receiver = {track: newTrack(this.kind)};
    return {
      sender: {getStats: async () => new Map()},
      receiver: this.receiver,
      setCodecPreferences() {},
    };
  }

  async createOffer() {
    return {type: 'offer', sdp: offerOf(this.kind, this.direction)};
  }

  async setLocalDescription() {}

  async setRemoteDescription() {
    if (!webrtc.connections.has(this)) {
      webrtc.crashes.push('answered a closed connection');
    }
    this.connectionState = 'connected';
    this.onconnectionstatechange();
  }

  close() {
    this.receiver?.track.release();
    webrtc.connections.delete(this);
  }
}

export const RTCRtpSender = {getCapabilities: () => ({codecs: []})};

export const RTCView = props => createElement('RTCView', props);
