import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import {PAGE_PATH} from '@exhibition/hall/protocol.js';

export default function HallFrame({ref, label, onText, onGone}) {
  const frame = useRef();
  const {origin} = window.location;
  useImperativeHandle(ref, () => ({
    post: text => frame.current?.contentWindow?.postMessage(text, origin),
  }));

  const hear = useEffectEvent(event => {
    if (
      event.source === frame.current?.contentWindow &&
      event.origin === origin
    ) {
      onText(event.data);
    }
  });
  useEffect(() => {
    const listener = event => hear(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <iframe
      ref={frame}
      src={PAGE_PATH}
      title={label}
      allow="xr-spatial-tracking"
      // A frame has no error event, but the browser's own error page cannot be read.
      onLoad={({target}) => !target.contentDocument && onGone()}
      style={FILL}
    />
  );
}

const FILL = {position: 'absolute', width: '100%', height: '100%', border: 0};
