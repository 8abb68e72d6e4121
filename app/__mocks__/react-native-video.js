import {createElement, useImperativeHandle} from 'react';

export const presentFullscreenPlayer = jest.fn();

export default function Video({ref, ...props}) {
  useImperativeHandle(ref, () => ({presentFullscreenPlayer}));
  return createElement('Video', props);
}
