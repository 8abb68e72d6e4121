# MediaMTX as the engine for video calls: see docs/operators-media.md.
# As shipped it listens on loopback alone and admits nobody. Set these in its environment:
#
#   MTX_AUTHINTERNALUSERS_0_PASS   the password that MEDIAMTX_URL carries
#   MTX_WEBRTCLOCALUDPADDRESS      where media arrives, such as :8189
#   MTX_WEBRTCADDITIONALHOSTS      the address at which people reach that port
#   MTX_WEBRTCADDRESS              a private address, if the server runs on another machine

logLevel: warn

authMethod: internal
authInternalUsers:
  - user: exhibition
    # No password has this hash.
    pass: sha256:AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA=
    permissions:
      - action: publish
      - action: read

api: false
metrics: false
pprof: false
playback: false
rtsp: false
rtmp: false
hls: false
srt: false

webrtc: true
webrtcAddress: 127.0.0.1:8889
webrtcAllowOrigins: []
webrtcLocalUDPAddress: 127.0.0.1:8189
webrtcLocalTCPAddress: ''
webrtcIPsFromInterfaces: false
webrtcAdditionalHosts: [127.0.0.1]
# No STUN or TURN server is contacted.
webrtcICEServers2: []
webrtcTrackGatherTimeout: 5s

paths:
  '~^calls/[0-9a-f-]{36}$':
    overridePublisher: false
