import {createElement, useImperativeHandle} from 'react';

export const presentFullscreenPlayer = jest.fn();
export const dismissFullscreenPlayer = jest.fn();

export default function Video({ref, ...props}) {
  useImperativeHandle(ref, () => ({
    presentFullscreenPlayer,
    dismissFullscreenPlayer,
  }));
  return createElement('Video', props);
}
