import {randomUUID} from 'node:crypto';
import {HOUR, toIso} from '@exhibition/rules/time';

const button = (page, name) =>
  page.getByRole('button', {name}).filter({visible: true}).first();

async function showHours(page, t) {
  await page.getByRole('radio', {name: t('stats.by.hour')}).click();
  await button(page, t('stats.showTable')).click();
  await page.getByRole('table', {name: t('stats.by.hour')}).waitFor();
}

async function askToDelete(page, t) {
  await button(page, t('privacy.delete.title')).click();
  await button(page, t('privacy.delete.confirm')).waitFor();
}

export default async function stats({server, show, staff}) {
  const {exhibitorId} = staff;
  const product = await staff.must('POST', `${staff.stand}/products`, {
    name: 'Height-adjustable reading lamp with a woven shade',
  });
  const guest = await show.join('visitor', {
    name: 'Maximiliane Oberhuber-Featherstonehaugh',
  });
  await guest.must('PUT', `${show.path}/card`, {shareOnVisit: true});
  await guest.must('POST', '/analytics', {
    eventId: show.id,
    events: [0, 2, 25, 50].flatMap(hours =>
      [
        {type: 'stand_visit'},
        {type: 'product_view', productId: product.id},
      ].map(event => ({
        ...event,
        id: randomUUID(),
        exhibitorId,
        at: toIso(server.now() - hours * HOUR),
      })),
    ),
  });

  const {id} = await guest.must('POST', `${show.path}/conversations`, {
    exhibitorId,
  });
  const socket = await show.socket(guest);
  await socket.request('message:send', {
    conversationId: id,
    clientId: '1',
    text: 'Hello',
  });
  socket.close();
  await staff.must('PUT', `${show.path}/conversations/${id}/block`, {});

  return [
    {screen: 'Stats', as: 'staff'},
    {screen: 'Stats', as: 'organiser', state: 'hours', open: showHours},
    {screen: 'console/Stats', state: 'hours', open: showHours},
    {screen: 'Profile'},
    {screen: 'BlockedPeople', as: 'staff'},
    {screen: 'Settings', state: 'delete', open: askToDelete},
  ];
}
