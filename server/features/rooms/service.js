import {createBreakouts} from './breakouts.js';
import {createChanges} from './changes.js';
import {createEngine} from './engines/index.js';
import {createLinks} from './links.js';
import {createLoad} from './load.js';
import {createOwners} from './owners.js';
import {createRinging} from './ringing.js';
import {createRoster} from './roster.js';
import {seatsOf, socketsOf} from './rows.js';
import {createSeats} from './seats.js';
import {createUpkeep} from './upkeep.js';

export function createRooms(services) {
  const {db, jobs} = services;
  const engine = createEngine(services, () =>
    jobs.inBackground('rooms.lost', upkeep.cutEveryLink),
  );
  const describe = createOwners(services);
  const load = createLoad(services, engine);
  const roster = createRoster(services, engine);
  const changes = createChanges(services, {...roster, ...load});
  const ringing = createRinging(services, changes);
  const parts = {...changes, engine, describe, load, roster, ringing};
  const seats = createSeats(services, parts);
  const upkeep = createUpkeep(services, {...parts, seats});

  return {
    issueToken: seats.issueToken,
    close: () => engine?.stop(),

    /** The handlers of the socket events, by the name after `room:`. */
    actions: {
      enter: seats.enter,
      leave: seats.leave,
      mute: seats.mute,
      speak: roster.speak,
      decline: ringing.decline,
      ...createLinks(services, parts),
      ...createBreakouts(services, changes),
    },

    async lookInto(caller, roomName) {
      const {title} = await describe(caller, roomName);
      // It starts up while the person checks their camera.
      engine?.wake();
      return {title, people: socketsOf(await seatsOf(db, roomName)).length};
    },
  };
}
