export default function rooms({staff}) {
  const params = {roomName: `stand-${staff.exhibitorId}`};
  const open = (page, t) =>
    page.getByRole('button', {name: t('rooms.join'), exact: true}).waitFor();
  return [{screen: 'Room', params, open}];
}
