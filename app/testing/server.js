import {DeviceEventEmitter} from 'react-native';
import {device} from './device';
import {startLink} from './link';

const {launchServer, createShow, newAdmin} = global.serverTesting;

export const {PASSWORD} = global.serverTesting;

export function setSignal(hasSignal) {
  device.hasSignal = hasSignal;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type: hasSignal ? 'wifi' : 'none',
    isConnected: hasSignal,
  });
}

/**
 * Call once at the top of a test file: a real server as a child process, and the app pointed
 * at it. `server` and shows are those of server/testing/, and `link` is from link.js.
 */
export function withServer(settings) {
  let admin;
  const world = {
    /** A live show with its own invitees. `by` is its organiser, by default a shared admin. */
    createShow: (fields, by = admin) => createShow(world.server, fields, by),
    newAdmin: () => newAdmin(world.server),
    goOffline() {
      world.link.cut();
      setSignal(false);
    },
    goOnline() {
      world.link.mend();
      setSignal(true);
    },
  };

  beforeAll(async () => {
    world.server = await launchServer(settings);
    world.link = await startLink(world.server.origin);
    admin = await world.newAdmin();
    process.env.EXPO_PUBLIC_SERVER_URL = world.link.origin;
  });
  beforeEach(() => world.link.reset());
  afterAll(async () => {
    await world.link.close();
    await world.server.close();
  });
  return world;
}
