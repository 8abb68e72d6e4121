// A WebRTC client without a browser, on loopback. It sends numbered packets and decodes nothing,
// and it never hangs up by itself, as a client that ignores the server would not.
import {
  MediaStreamTrack,
  RTCPeerConnection,
  RtpHeader,
  RtpPacket,
} from 'werift';
import {KIND_OF_SOURCE} from '@exhibition/rules/rooms';

// The first byte starts a VP8 frame or a 20 ms Opus packet, and the packet's number follows.
const FORMATS = {
  video: {first: 0x10, bytes: 1000, ticks: 2400},
  audio: {first: 0x78, bytes: 80, ticks: 960},
};

async function connect(member, action, payload, trackOrKind, direction) {
  const connection = new RTCPeerConnection({
    iceServers: [],
    iceUseIpv4: false,
    iceUseIpv6: false,
    iceAdditionalHostAddresses: ['127.0.0.1'],
    iceInterfaceAddresses: {udp4: '127.0.0.1'},
  });
  const transceiver = connection.addTransceiver(trackOrKind, {direction});
  // werift has put a public STUN server here, and would ask it as soon as there is an offer.
  connection.iceTransports[0].connection.stunServer = undefined;
  await connection.setLocalDescription(await connection.createOffer());
  const offer = connection.localDescription.sdp;
  const {linkId, answer} = await member.must(action, {...payload, offer});
  const connected = connection.connectionStateChange.watch(
    state => state === 'connected',
  );
  await connection.setRemoteDescription({type: 'answer', sdp: answer});
  await connected;
  return {linkId, transceiver, close: () => connection.close()};
}

/** `member` is from `enterRoom`. `send()` sends one packet, and `sent` is its number. */
export async function publishPackets(member, source = 'camera') {
  const kind = KIND_OF_SOURCE[source];
  const {first, bytes, ticks} = FORMATS[kind];
  const track = new MediaStreamTrack({kind});
  const link = await connect(member, 'publish', {source}, track, 'sendonly');
  const stream = {...link, kind, sent: 0};
  stream.send = () => {
    const number = ++stream.sent;
    const payload = Buffer.alloc(bytes, first);
    payload.writeUInt32BE(number, bytes - 4);
    const header = new RtpHeader({
      marker: true,
      sequenceNumber: number % 2 ** 16,
      timestamp: number * ticks,
    });
    track.writeRtp(new RtpPacket(header, payload));
  };
  return stream;
}

/** `received` counts the packets of `stream`, and `latest` is the number of the last. */
export async function watchPackets(member, {linkId: streamId, kind}) {
  const link = await connect(member, 'watch', {streamId}, kind, 'recvonly');
  const watcher = {...link, received: 0, latest: 0};
  link.transceiver.receiver.track.onReceiveRtp.subscribe(({payload}) => {
    watcher.received += 1;
    watcher.latest = payload.readUInt32BE(payload.length - 4);
  });
  return watcher;
}
