import {mixed} from 'yup';
import {Refusal} from '@exhibition/rules/errors';
import {id, shape} from '@exhibition/rules/schema';
import {interpretedBy} from '@exhibition/rules/seminars';
import {publishInput} from '@exhibition/rules/streams';
import {socketEvent} from '../../core/realtime.js';
import {boothRoom} from './booths.js';

const sender = {senderId: id().required()};
const ofSeminar = shape({seminarId: id().required()});

export function streamSocketEvents(services) {
  const {streams} = services;
  const {senders} = streams;

  async function open({caller, payload: {seminarId, language}, socket}) {
    const seminar = await streams.seminarFor(caller, seminarId);
    const isAllowed = now =>
      language
        ? interpretedBy(now, caller.userId) === language
        : services.seminars.isHost(caller, now);
    if (!(await isAllowed(seminar))) {
      throw new Refusal('forbidden');
    }
    const senderId = await senders.begin({
      seminar,
      track: language ?? 'main',
      source: 'browser',
      socketId: socket.id,
      isAllowed,
      onEnd: (problem, ended) =>
        socket.emit('stream:closed', {senderId: ended, problem}),
    });
    if (socket.disconnected) {
      await senders.end(senderId);
    }
    return {senderId};
  }

  async function listen({caller, payload, socket}) {
    const seminar = await streams.seminarFor(caller, payload.seminarId);
    if (!interpretedBy(seminar, caller.userId)) {
      throw new Refusal('forbidden');
    }
    socket.join(boothRoom(seminar.id));
  }

  const declare = (name, payload, handler) =>
    socketEvent(name, {access: 'invitee', payload}, handler);

  return [
    declare('stream:open', publishInput, open),
    declare(
      'stream:frames',
      shape({...sender, frames: mixed(Buffer.isBuffer).required()}),
      ({payload, socket}) =>
        senders.receive(payload.senderId, socket.id, payload.frames),
    ),
    declare('stream:close', shape(sender), async ({payload, socket}) => {
      await senders.endFrom(socket.id, payload.senderId);
    }),
    declare('stream:listen', ofSeminar, listen),
    declare('stream:unlisten', ofSeminar, ({payload, socket}) => {
      socket.leave(boothRoom(payload.seminarId));
    }),
  ];
}
