// Both in frames, of which there are about 45 a second.
const RESERVE = 15;
const MOST_BEHIND = 60;
const MOST_QUEUED = 2000;

/**
 * An interpreter's sound. Its frames replace the speaker's one for one, so the two tracks have
 * the same timestamps however the interpreter's clock and connection behave. Where nothing has
 * come, listeners hear the speaker.
 */
export function createVoice() {
  let queue = [];
  let isFlowing = false;

  return {
    add(frames) {
      queue = queue.concat(frames).slice(-MOST_QUEUED);
    },

    /** A segment's frames for this language, or nothing if the interpreter was silent. */
    over(original) {
      const wanted = original.length;
      if (isFlowing && queue.length <= wanted + MOST_BEHIND) {
        const own = queue.splice(0, wanted);
        isFlowing = own.length === wanted;
        return own.length > 0
          ? [...own, ...original.slice(own.length)]
          : undefined;
      }
      // On joining or catching up, the newest frames end the segment. A reserve absorbs jitter.
      const own = queue.splice(0, queue.length - RESERVE).slice(-wanted);
      isFlowing = own.length > 0;
      return isFlowing
        ? [...original.slice(0, wanted - own.length), ...own]
        : undefined;
    },
  };
}
