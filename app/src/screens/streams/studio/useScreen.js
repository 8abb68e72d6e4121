import {useEffect, useState} from 'react';

export const canShareScreen = () =>
  Boolean(navigator.mediaDevices?.getDisplayMedia);

/** A shared screen's `track`. `share()` gives whether the person picked one. */
export default function useScreen() {
  const [track, setTrack] = useState();

  useEffect(() => {
    if (track) {
      const forget = () => setTrack(undefined);
      track.addEventListener('ended', forget);
      return () => track.stop();
    }
  }, [track]);

  async function share() {
    const stream = await navigator.mediaDevices
      .getDisplayMedia({
        video: {width: {max: 1920}, height: {max: 1080}, frameRate: 15},
      })
      .catch(() => undefined);
    if (stream) {
      setTrack(stream.getTracks()[0]);
    }
    return Boolean(stream);
  }

  return {track, share, stop: () => setTrack(undefined)};
}
