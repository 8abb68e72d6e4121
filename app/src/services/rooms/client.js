// The RoomClient, the same on the web and on phones. docs/api-rooms.md describes it.
import {createQueue} from '@exhibition/rules/queue';
import {isMicSent, voicesOf} from '@exhibition/rules/rooms';
import {holdAudio} from '../../platform/webrtc';
import {createEmitter} from '../emitter';
import {createDevices} from './devices';
import {createLinks} from './links';
import {createSpeakers, listenTo} from './speaking';

const NOBODY = {participants: [], breakoutSizes: [], version: -1};

// A person is in one call at a time.
let leaveLastCall;

/** `takeSeat` is that of seat.js, or the stand-in's. */
export function createClient({eventId, userId}, takeSeat) {
  const events = createEmitter();
  const devices = createDevices(refresh);
  const speakers = createSpeakers(refresh);
  const inTurn = createQueue();
  let status = 'outside';
  let failure;
  let roster = NOBODY;
  let earlyRoster = NOBODY;
  let shownIds = [];
  let seat;
  let links;
  let toldMuted;
  let listening;
  let releaseAudio;
  let snapshot;

  const participants = () =>
    roster.participants.map(one => ({...one, ...speakers.of(one.userId)}));

  function wantedLinks(others) {
    const watch = (people, source) =>
      people
        .filter(({streams}) => streams[source])
        .map(({streams}) => ({source, streamId: streams[source]}));
    const {tracks, muted} = devices.state();
    const sent = Object.entries(tracks).filter(
      ([source]) => source !== 'mic' || isMicSent(muted, others),
    );
    const shown = others.filter(one => shownIds.includes(one.userId));
    return [
      ...sent.map(([source, track]) => ({source, track})),
      ...watch(voicesOf(others), 'mic'),
      ...watch(others, 'screen').slice(0, 1),
      ...watch(shown, 'camera'),
    ];
  }

  function followMic({tracks: {mic}, muted}) {
    if (listening?.mic !== mic) {
      listening?.stop();
      listening = mic && {
        mic,
        stop: listenTo(mic, {
          sender: () => links?.get('mic')?.sender,
          onLevel: level => events.emit('level', level),
          onSpeech: () => links && seat.request('speak').catch(() => {}),
        }),
      };
    }
    if (links && toldMuted !== muted) {
      toldMuted = muted;
      const {request} = seat;
      inTurn(() => request('mute', {muted})).catch(
        () => (toldMuted = undefined),
      );
    }
  }

  /** Brings the links, and then the screen, in line with all that is now known. */
  function refresh() {
    const everyone = participants();
    const self = everyone.find(one => one.userId === userId);
    const others = everyone.filter(
      one => one !== self && one.breakout === self?.breakout,
    );
    links?.keep(wantedLinks(others));
    followMic(devices.state());
    snapshot = {
      ...roster,
      status,
      failure,
      participants: everyone,
      self,
      others,
      devices: devices.state(),
      received: links?.received() ?? {},
      trouble: links?.trouble(),
    };
    events.emit('change');
  }

  function setRoster(next) {
    const missingFrom = (list, people) =>
      people.filter(
        one =>
          one.userId !== userId && !list.some(o => o.userId === one.userId),
      );
    const [before, after] = [roster.participants, next.participants];
    roster = next;
    refresh();
    missingFrom(before, after).forEach(one =>
      events.emit('participantJoined', one),
    );
    missingFrom(after, before).forEach(one =>
      events.emit('participantLeft', one),
    );
  }

  function closeLinks() {
    links?.keep([]);
    links = undefined;
    earlyRoster = NOBODY;
  }

  function leave(cause) {
    closeLinks();
    const left = seat?.leave();
    releaseAudio?.();
    [seat, releaseAudio] = [undefined, undefined];
    [status, failure] = ['outside', cause];
    setRoster(NOBODY);
    devices.setScreen(false);
    return left;
  }

  const hears = {
    entered({roster: first, iceServers}) {
      // A later roster can overtake the answer.
      const latest = earlyRoster.version > first.version ? earlyRoster : first;
      closeLinks();
      links = createLinks({
        request: seat.request,
        iceServers,
        onChange: refresh,
      });
      [status, toldMuted] = ['inside', true];
      setRoster(latest);
    },
    dropped() {
      closeLinks();
      status = 'rejoining';
      refresh();
    },
    ended(cause) {
      leave(cause);
      if (cause.error === 'room_full') {
        events.emit('roomFull', {});
      }
    },
    roster(next) {
      if (!links) {
        earlyRoster = next;
      } else if (next.version >= roster.version) {
        setRoster(next);
      }
    },
    cut: ({keys}) => keys.forEach(key => links?.get(key)?.mend()),
    full: ({breakout}) => events.emit('roomFull', {breakout}),
    speaking: speakers.hear,
  };

  refresh();
  return {
    on: events.on,
    subscribe: listener => events.on('change', listener),
    state: () => snapshot,
    participants,
    devices,
    setMic: devices.setMic,
    setCamera: devices.setCamera,

    async join(roomName) {
      leaveLastCall?.();
      leaveLastCall = () => seat && leave();
      [status, failure, releaseAudio] = ['joining', undefined, holdAudio()];
      seat = takeSeat(eventId, roomName, hears);
      refresh();
      await seat.taken;
      if (failure) {
        throw failure;
      }
    },

    leave: () => leave(),

    /** Names the people whose cameras are on screen. Only those are received. */
    show(userIds) {
      shownIds = userIds;
      refresh();
    },

    split: size => seat.request('split', {size}),
    move: (movedId, breakout) =>
      seat.request('move', {userId: movedId, breakout}),
    setTimer: minutes => seat.request('timer', {minutes}),
    gather: () => seat.request('gather'),

    close() {
      const left = leave();
      devices.close();
      speakers.stop();
      return left;
    },
  };
}
