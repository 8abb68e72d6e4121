import accounts from './accounts/pages';
import announcements from './announcements/pages';
import chat from './chat/pages';
import events from './events/pages';
import invitations from './invitations/pages';
import seminars from './seminars/pages';
import stands from './stands/pages';
import stats from './stats/pages';

/**
 * Every page of the console, in the order of the side bar. An area declares its own as
 * `{name, path, title, load, icon?, inEvent?, adminOnly?}`.
 *
 * - `title` is a key of the console's strings, and `load` imports the component.
 * - A page with an `icon` is listed in the side bar.
 * - A page `inEvent` lives under `/console/events/<id>/` and gets the prop `event`, once it
 *   is known that the reader organises it.
 */
export const PAGES = [
  ...events,
  ...invitations,
  ...stands,
  ...seminars,
  ...announcements,
  ...stats,
  ...chat,
  ...accounts,
];

export const isOpenTo = user => page => !page.adminOnly || user.isAdmin;

/** One of the app's own screens, whose title is among the app's strings. */
export const fromApp = screen => ({...screen, title: `app:${screen.title}`});
