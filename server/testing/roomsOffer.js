const CODECS = {
  audio: {type: 111, format: 'opus/48000/2'},
  video: {type: 96, format: 'VP8/90000'},
};

/** An offer for one track that either engine will answer, from a client that never connects. */
export function offerOf(kind, direction) {
  const {type, format} = CODECS[kind];
  const sending = ['a=msid:stream track', 'a=ssrc:1234 cname:test'];
  return [
    'v=0',
    'o=- 1 1 IN IP4 127.0.0.1',
    's=-',
    't=0 0',
    'a=group:BUNDLE 0',
    `m=${kind} 9 UDP/TLS/RTP/SAVPF ${type}`,
    'c=IN IP4 0.0.0.0',
    'a=mid:0',
    'a=ice-ufrag:test',
    'a=ice-pwd:apasswordoftwentyfourchr',
    `a=fingerprint:sha-256 ${Array(32).fill('AB').join(':')}`,
    'a=setup:actpass',
    'a=rtcp-mux',
    `a=${direction}`,
    `a=rtpmap:${type} ${format}`,
    ...(direction === 'sendonly' ? sending : []),
    '',
  ].join('\r\n');
}
