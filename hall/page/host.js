// The line to the host: a WebView's bridge, or the window that frames this one.
import {TO_PAGE, decode, encode} from '../protocol.js';

export function send(type, fields) {
  const text = encode(type, fields);
  if (window.ReactNativeWebView) {
    window.ReactNativeWebView.postMessage(text);
  } else {
    window.parent.postMessage(text, window.location.origin);
  }
}

export function receive(handle) {
  const isFromHost = ({source, origin}) =>
    window.ReactNativeWebView
      ? !source
      : source === window.parent && origin === window.location.origin;

  // Android's WebView raises its messages on the document, so they are caught on the way down.
  window.addEventListener(
    'message',
    event => {
      const message = isFromHost(event) && decode(event.data, TO_PAGE);
      if (message) {
        handle(message);
      }
    },
    {capture: true},
  );
}
