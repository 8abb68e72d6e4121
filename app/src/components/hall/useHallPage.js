import {useIsFocused} from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import {useTranslation} from 'react-i18next';
import {FROM_PAGE, decode, encode} from '@exhibition/hall/protocol.js';
import {MINUTE} from '@exhibition/rules/time';
import useReducedMotion from '../../hooks/useReducedMotion';
import {isInForeground, onForegroundChange} from '../../platform/foreground';
import {pictureForPage} from '../../services/hallPictures';

/**
 * The host's side of the 3D page (docs/hall.md). Give the result to `HallPage`.
 *
 * `on` has a listener for each message that matters to the caller; `on.unavailable` also hears
 * of a page that never loaded. `send(type, fields)` is undefined until the page listens, and new
 * whenever it starts again, so an effect that depends on it keeps the page up to date.
 */
export default function useHallPage({label, texts, on}) {
  const {language} = useTranslation().i18n;
  const reducedMotion = useReducedMotion();
  const isAppInFront = useSyncExternalStore(onForegroundChange, isInForeground);
  const isInFront = useIsFocused() && isAppInFront;
  const frame = useRef();
  const [{send, canEnterVr, isDrawn, isDropped}, setState] = useState({});

  // Systems take graphics memory back from what is out of sight. That is no failure: the page starts again.
  if (isDropped && isInFront) {
    setState({});
  }
  const onGone = () =>
    isInFront ? on.unavailable() : setState({isDropped: true});

  // A page whose script was lost on the way says nothing at all.
  const giveUp = useEffectEvent(onGone);
  useEffect(() => {
    const timer = !send && setTimeout(() => giveUp(), MINUTE);
    return () => clearTimeout(timer);
  }, [send, isDropped]);

  const post = (type, fields) => frame.current?.post(encode(type, fields));
  const listeners = {
    ...on,
    ready: ready => setState({send: post, canEnterVr: ready.canEnterVr}),
    drawn: () => setState(state => ({...state, isDrawn: true})),
    wantPicture: async ({url, size}) =>
      post('picture', {url, size, src: await pictureForPage(url, size)}),
    unavailable: onGone,
  };

  function onText(text) {
    const message = decode(text, FROM_PAGE);
    listeners[message?.type]?.(message);
  }

  useEffect(() => {
    send?.('settings', {language, reducedMotion, texts: {...texts, label}});
  }, [send, language, reducedMotion, texts, label]);

  return {
    send,
    canEnterVr,
    isDrawn,
    frameProps: !isDropped && {ref: frame, label, onText, onGone},
  };
}
