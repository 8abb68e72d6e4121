import {useEffect, useRef, useState} from 'react';

export const canShareScreen = () =>
  Boolean(navigator.mediaDevices?.getDisplayMedia);

/**
 * A shared screen's `track`. `share()` gives whether the person picked one. `wasCut` says that it
 * ended outside the page, by the browser's own button or with the shared window.
 */
export default function useScreen() {
  const [track, setTrack] = useState();
  const [wasCut, setCut] = useState(false);
  const isOpen = useRef();

  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  useEffect(() => {
    if (track) {
      track.addEventListener('ended', () => {
        setTrack(undefined);
        setCut(true);
      });
      return () => track.stop();
    }
  }, [track]);

  async function share() {
    const stream = await navigator.mediaDevices
      .getDisplayMedia({
        video: {width: {max: 1920}, height: {max: 1080}, frameRate: 15},
      })
      .catch(() => undefined);
    const picked = stream?.getTracks()[0];
    // The browser's chooser can outlast the studio.
    if (!isOpen.current) {
      picked?.stop();
    } else if (picked) {
      setTrack(picked);
      setCut(false);
    }
    return Boolean(picked);
  }

  return {track, wasCut, share, stop: () => setTrack(undefined)};
}
