// Times are shown in the device's zone, unless the person has chosen one for their account.
import {offsetMinutes} from '@exhibition/rules/time';
import {onForegroundChange} from '../platform/foreground';
import {deviceZone} from '../platform/locale';
import {clock} from './clock';
import {connection} from './connection';
import {createEmitter} from './emitter';
import {session} from './session';
import {declareSetting} from './stored';

/** Where the device was when its owner last knew. */
const knownZone = declareSetting({name: 'accounts.deviceZone', version: 1});

const events = createEmitter();
let state = {zone: 'UTC', device: 'UTC', isChosen: false};
let known;

function look() {
  const {user} = session.state();
  const device = deviceZone();
  const isChosen = Boolean(user?.zoneChosen);
  const zone = isChosen ? user.timezone : device;
  const readsOtherwise = other =>
    offsetMinutes(clock.now(), other) !== offsetMinutes(clock.now(), device);
  // Crossing into a zone with the same time, or into the chosen one, is no news.
  const hasMoved =
    known && readsOtherwise(known) && (!isChosen || readsOtherwise(zone));
  const next = {
    zone,
    device,
    isChosen,
    movedFrom: hasMoved ? known : undefined,
  };
  if (Object.keys(next).some(key => next[key] !== state[key])) {
    state = next;
    events.emit('change');
  }
}

/** Mail is written in the account's zone, and stands see a visitor's local time in it. */
function tellAccount() {
  const {status, user} = session.state();
  if (
    status === 'signedIn' &&
    // An older server has no such field, and would be told for ever.
    user.zoneChosen === false &&
    user.timezone !== state.device
  ) {
    // The next connection tries again.
    session.updateProfile({deviceZone: state.device}).catch(() => {});
  }
}

function refresh() {
  look();
  tellAccount();
}

async function acceptMove() {
  known = deviceZone();
  look();
  // On a full device the notice merely comes again.
  await knownZone.write(known).catch(() => {});
}

export const viewerZone = {
  /** `{zone, device, isChosen, movedFrom?}`. `zone` is the one to show times in. */
  state: () => state,
  onChange: listener => events.on('change', listener),
  acceptMove,

  /** Without a `zone`, the device's applies again. Rejects offline. */
  async choose(zone) {
    await session.updateProfile({
      timezone: zone ?? deviceZone(),
      zoneChosen: Boolean(zone),
    });
    await acceptMove();
  },

  /** Follows the device and the account until the function that it gives is called. */
  start() {
    known = undefined;
    look();
    knownZone.read().then(saved => {
      known = saved;
      look();
      return state.movedFrom || acceptMove();
    });
    const stops = [
      session.onChange(refresh),
      connection.onChange(online => online && refresh()),
      onForegroundChange(inFront => inFront && refresh()),
    ];
    return () => stops.forEach(stop => stop());
  },
};
