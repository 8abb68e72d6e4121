import {useEffect, useState} from 'react';

const KINDS = {
  camera: {
    listedAs: 'videoinput',
    ask: deviceId => ({
      video: {
        deviceId,
        width: 1280,
        height: 720,
        frameRate: {ideal: 30, max: 30},
      },
    }),
  },
  microphone: {listedAs: 'audioinput', ask: deviceId => ({audio: {deviceId}})},
};

async function open(kind, id) {
  const {ask, listedAs} = KINDS[kind];
  const stream = await navigator.mediaDevices.getUserMedia(
    ask(id && {exact: id}),
  );
  // Devices have names only once the page may use one.
  const all = await navigator.mediaDevices.enumerateDevices();
  const devices = all.filter(device => device.kind === listedAs);
  return {track: stream.getTracks()[0], devices};
}

function problemOf({name}) {
  if (!window.isSecureContext) {
    return 'insecure';
  }
  return name === 'NotAllowedError' ? 'denied' : 'unavailable';
}

/** The `camera` or `microphone`, open while `isWanted`: `{track, devices, problem, choose(id)}`. */
export default function useDevice(kind, isWanted) {
  const [request, setRequest] = useState({});
  const [opened, setOpened] = useState({});

  useEffect(() => {
    if (!isWanted) {
      return;
    }
    let isClosed = false;
    const opening = open(kind, request.id).then(
      device => {
        // Unplugged: the system's default takes over.
        device.track.onended = () => setRequest({});
        return device;
      },
      error => ({problem: problemOf(error)}),
    );
    opening.then(device => isClosed || setOpened(device));
    return () => {
      isClosed = true;
      setOpened(({devices}) => ({devices}));
      opening.then(({track}) => track?.stop());
    };
  }, [kind, isWanted, request]);

  return {devices: [], ...opened, kind, choose: id => setRequest({id})};
}
