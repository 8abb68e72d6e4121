import {DAY, HOUR, toIso} from '@exhibition/rules/time';

export default async function meetings({server, show, visitor, staff}) {
  const {exhibitorId} = staff;
  const tomorrow = Math.ceil(server.now() / DAY + 1) * DAY;
  const at = hour => toIso(tomorrow + hour * HOUR);
  const request = slots =>
    visitor.must('POST', `${show.path}/meetings`, {
      exhibitorId,
      slots,
      topic: 'Lighting for a hotel of 240 rooms in Jeddah',
    });
  const booked = await request([at(13)]);
  await staff.must('POST', `${show.path}/meetings/${booked.id}/accept`, {
    slot: at(13),
  });
  const params = {meetingId: (await request([at(3), at(15), at(17)])).id};
  return [
    {screen: 'Meetings'},
    {screen: 'Meetings', as: 'staff'},
    {
      screen: 'Meetings',
      as: 'staff',
      state: 'team',
      open: (page, t) =>
        page.getByRole('radio', {name: t('meetings.team.title')}).click(),
    },
    {screen: 'Meeting', params: {meetingId: booked.id}},
    {screen: 'Meeting', params, as: 'staff'},
    {screen: 'MeetingRequest', params: {standId: exhibitorId}},
    {screen: 'MeetingOffer', params, as: 'staff'},
    {screen: 'Availability', as: 'staff'},
  ];
}
