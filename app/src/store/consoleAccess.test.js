import {waitFor} from '@testing-library/react-native';
import {withServer} from '../../testing/server';
import {signInAs, startServices} from '../../testing/services';
import {api} from './api';
import './consoleAccess';
import './consoleInvitations';
import {store} from './index';

const world = withServer();
const {event, invitations} = api.endpoints;

test('an organiser who is demoted or revoked loses the event at their next request', async () => {
  const show = await world.createShow();
  const colleague = await show.join('organiser');
  const invitation = `${show.path}/invitations/${colleague.invitationId}`;
  const args = {eventId: show.id};
  const known = () => event.select(args)(store.getState());
  const poll = () =>
    store.dispatch(invitations.initiate(args, {forceRefetch: true}));
  await startServices();
  await signInAs(colleague);
  await store.dispatch(event.initiate(args));
  expect(known().data.role).toBe('organiser');

  await show.organiser.must('PATCH', invitation, {role: 'visitor'});
  await poll();
  await waitFor(() => expect(known().data.role).toBe('visitor'));

  await show.organiser.must('DELETE', invitation);
  await poll();
  await waitFor(() => expect(known().error?.status).toBe(403));
});
