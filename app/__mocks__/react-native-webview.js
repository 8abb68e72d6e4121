import {createElement, useImperativeHandle} from 'react';

/** Hears whatever the app sends to any page. */
export const postMessage = jest.fn();

export function WebView({ref, ...props}) {
  useImperativeHandle(ref, () => ({postMessage}));
  return createElement('WebView', props);
}
