// Answers offers with werift, on the operator's address and ports and without contacting anyone.
import {lookup} from 'node:dns/promises';
import {isIP, isIPv6} from 'node:net';
import {networkInterfaces} from 'node:os';
import {RTCPeerConnection} from 'werift';
import {invalidField} from '@exhibition/rules/errors';
import {createQueue} from '@exhibition/rules/queue';

const isEveryAddress = host => host === '0.0.0.0' || host === '::';

async function addressesOf(host) {
  if (isEveryAddress(host)) {
    return Object.values(networkInterfaces())
      .flat()
      .filter(({family}) => family === 'IPv4')
      .map(({address}) => address);
  }
  return [isIP(host) ? host : (await lookup(host, 4)).address];
}

/** One socket serves all of the machine's addresses, so its candidate is repeated for each. */
const announcing = (sdp, addresses) =>
  sdp.replace(
    /^a=candidate:\S+ (\S+ \S+) (\d+) \S+ (.*)\r\n/m,
    (_line, transport, priority, rest) =>
      addresses
        .map(
          (address, n) =>
            `a=candidate:${n + 1} ${transport} ${priority - n} ${address} ${rest}\r\n`,
        )
        .join(''),
  );

// werift would agree to this feedback without the header extension that it reports on.
const plain = offer => offer.replace(/^a=rtcp-fb:\S+ transport-cc\r?\n/gm, '');

export function createAnswerer({mediaHost, mediaPublicIp, mediaPorts}) {
  const [firstPort, lastPort] = mediaPorts;
  let nextPort = firstPort;
  const inTurn = createQueue();

  async function answerFrom(port, offer, direction) {
    const addresses = await addressesOf(mediaPublicIp);
    const theirName = /^a=ice-ufrag:(\S+)/m.exec(offer)?.[1];
    const connection = new RTCPeerConnection({
      // Even with no servers listed, werift asks a public STUN server, unless it is ICE-lite.
      iceLite: true,
      iceServers: [],
      iceUseIpv4: false,
      iceUseIpv6: false,
      iceAdditionalHostAddresses: [addresses[0]],
      iceInterfaceAddresses: isEveryAddress(mediaHost)
        ? undefined
        : {[isIPv6(addresses[0]) ? 'udp6' : 'udp4']: mediaHost},
      icePortRange: [port, lastPort],
      // Whoever knocks first gets the port, so only the author of the offer is heard.
      iceFilterStunResponse: check =>
        check.getAttributeValue('USERNAME').endsWith(`:${theirName}`),
    });
    try {
      await connection.setRemoteDescription({type: 'offer', sdp: plain(offer)});
      const [transceiver] = connection.getTransceivers();
      if (direction === 'recvonly' && !transceiver.receiver.track) {
        throw new Error('nothing is offered');
      }
      transceiver.direction = direction;
      await connection.setLocalDescription(await connection.createAnswer());
      const answer = announcing(connection.localDescription.sdp, addresses);
      const bound = /^a=candidate:(?:\S+ ){5}(\d+)/m.exec(answer)?.[1];
      if (bound) {
        nextPort = Number(bound) + 1 < lastPort ? Number(bound) + 1 : firstPort;
        return {connection, transceiver, answer};
      }
    } catch {
      await connection.close();
      throw invalidField('offer', 'invalid');
    }
    await connection.close();
  }

  // werift probes for a free port from the start of its range and binds it later. So offers
  // take turns, and each range starts after the last port taken.
  return (offer, direction) =>
    inTurn(async () => {
      const link =
        (await answerFrom(nextPort, offer, direction)) ??
        (await answerFrom(firstPort, offer, direction));
      if (!link) {
        throw new Error(`no UDP port of MEDIA_PORTS is free on ${mediaHost}`);
      }
      return link;
    });
}
