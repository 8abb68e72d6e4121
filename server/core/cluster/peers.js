// What this node knows of the others, from two sources: the numbered entries that it hears
// from Redis, and the numbers that they say, in the database, they have reached.

/** Rounds without a sign of life after which a node counts as lost. */
export const LOST_AFTER = 6;

/** `onMet` and `onGone` get a node's id. `onLoss` means that something will never be heard. */
export function createPeers({onMet, onGone, onLoss}) {
  const peers = new Map();

  const add = (id, known) =>
    peers.set(id, {heard: 0, claimed: 0, silentFor: 0, ...known}).get(id);
  const peerOf = id => peers.get(id) ?? add(id);

  return {
    /** What these nodes sent before this one started is of no concern to it. */
    startFrom(rows) {
      for (const {id, sent} of rows.filter(row => !peers.has(row.id))) {
        add(id, {heard: sent, claimed: sent, isOlder: true});
      }
    },

    hear(id, number) {
      const peer = peerOf(id);
      const isFirst = !peer.isMet;
      const isGap = number !== peer.heard + 1 && !(isFirst && peer.isOlder);
      Object.assign(peer, {
        heard: number,
        silentFor: 0,
        isMet: true,
        wasAlive: true,
      });
      if (isGap) {
        onLoss();
      }
      if (isFirst || isGap) {
        onMet(id);
      }
    },

    hearFarewell(id) {
      peerOf(id).hasLeft = true;
      onGone(id);
    },

    /**
     * One round. Gives the nodes to strike off, and whether anything that was claimed a
     * round ago is still unheard.
     */
    compare(rows) {
      const isBehind = [...peers.values()].some(
        peer => peer.heard < peer.claimed,
      );
      for (const {id, sent} of rows) {
        const peer = peerOf(id);
        if (sent > peer.claimed) {
          Object.assign(peer, {claimed: sent, silentFor: 0, wasAlive: true});
          // It is cut off, so what it says from now on does concern this node.
          peer.isOlder &&= !isBehind;
        }
      }
      const gone = [];
      for (const [id, peer] of peers) {
        peer.silentFor += 1;
        if (peer.silentFor > LOST_AFTER) {
          peers.delete(id);
          gone.push(id);
          // It may have died between a commit and the news of it.
          if (peer.wasAlive && !peer.hasLeft) {
            onGone(id);
            onLoss();
          }
        }
      }
      return {gone, isBehind};
    },
  };
}
