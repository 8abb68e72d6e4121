// One of everything in a show, so that any declared route can be called on real records.
import {randomUUID} from 'node:crypto';
import {REPORT_REASONS} from '@exhibition/rules/chat';
import {fileKey} from '@exhibition/rules/files';
import {DAY, toIso} from '@exhibition/rules/time';
import {enterRoom} from './rooms.js';
import {liveSeminar} from './seminars.js';
import {captionUpload} from './streams.js';
import {uploadSample} from './uploads.js';

const CAPTIONS = '1\n00:00:01,000 --> 00:00:02,000\nWelcome\n';

/**
 * `staff` has a published stand with room for a product. Gives `known`, real values by the
 * name of their field; `pathOf(url)`; `callerOf(declaration)`; and the staff's open `socket`.
 */
export async function furnish(server, show, {visitor, staff, exhibitorId}) {
  const {organiser, path} = show;
  const stand = `/exhibitors/${exhibitorId}`;
  const make = async (person, where, body) =>
    (await person.must('POST', path + where, body)).id;
  const slot = toIso(Math.ceil(server.now() / DAY + 1) * DAY);
  const fileUrl = await uploadSample(staff, show.id, 'document');
  const seminar = await liveSeminar(server, show, {hostIds: [staff.id]});
  await organiser.must(
    'PUT',
    `${seminar.path}/captions/en`,
    captionUpload(CAPTIONS),
  );
  const {code} = await staff.must('POST', `${path}/card/code`);

  // By the part of an address that comes before `:id`.
  const ids = {
    swaps: await make(visitor, '/swaps', {code}),
    conversations: await make(visitor, '/conversations', {exhibitorId}),
    meetings: await make(visitor, '/meetings', {exhibitorId, slots: [slot]}),
    questions: await make(visitor, `/seminars/${seminar.id}/questions`, {
      text: 'Why?',
    }),
    products: await make(staff, `${stand}/products`, {name: 'Lamp'}),
    documents: await make(staff, `${stand}/documents`, {
      title: 'Prices',
      fileUrl,
    }),
    replies: await make(staff, `${stand}/replies`, {
      text: 'Welcome',
      language: 'en',
    }),
    categories: await make(organiser, '/categories', {name: 'Spare'}),
    announcements: await make(organiser, '/announcements', {
      title: 'Doors',
      text: 'Open',
    }),
    invitations: (await show.invite('visitor')).invitationId,
  };

  const socket = await show.socket(staff);
  const conversationId = ids.conversations;
  const {message} = await socket.request('message:send', {
    conversationId,
    clientId: 'first',
    text: 'Hello',
  });
  await make(visitor, `/conversations/${conversationId}/reports`, {
    seq: message.seq,
    reason: REPORT_REASONS[0],
  });
  ids.reports = (await organiser.must('GET', `${path}/reports`)).items[0].id;
  const {roster} = await enterRoom(show, staff, {exhibitorId}, socket);

  const known = {
    eventId: show.id,
    exhibitorId,
    conversationId,
    userId: visitor.id,
    assigneeId: staff.id,
    productId: ids.products,
    seminarId: seminar.id,
    questionId: ids.questions,
    roomName: roster.roomName,
    readToken: staff.session.readToken,
    key: fileKey(fileUrl),
    fileUrl,
    seq: message.seq,
    at: toIso(server.now()),
    language: 'en',
    slot,
    slots: [slot],
    startsAt: slot,
    endsAt: toIso(Date.parse(slot) + DAY / 24),
  };

  return {
    known,
    socket,

    /** `instead` replaces parameters by name. */
    pathOf: (url, instead = {}) =>
      url.replace(
        /(?<=([\w-]+)\/):(\w+)/g,
        (_, before, name) =>
          instead[name] ??
          (name === 'id' ? ids[before] : known[name]) ??
          randomUUID(),
      ),

    callerOf({access, name}) {
      if (
        ['admin', 'organiser'].includes(access) ||
        name.includes('/seminars/')
      ) {
        return organiser;
      }
      return /^POST .*\/(meetings|conversations|swaps|reports)$/.test(name)
        ? visitor
        : staff;
    },
  };
}
