// The order here is that of the tabs, the header menu and the rows in Settings.
import stands from '../screens/stands/area';
import seminars from '../screens/seminars/area';
import cards from '../screens/cards/area';
import chat from '../screens/chat/area';
import meetings from '../screens/meetings/area';
import privacy from '../screens/privacy/area';
import rooms from '../screens/rooms/area';
import announcements from '../screens/announcements/area';
import stats from '../screens/stats/area';
import streams from '../screens/streams/area';
import notices from '../screens/notices/area';

export const areas = [
  stands,
  seminars,
  streams,
  cards,
  chat,
  meetings,
  rooms,
  announcements,
  stats,
  notices,
  privacy,
];

export const tabs = areas.flatMap(area => area.tab ?? []);

export const eventScreens = areas.flatMap(area => area.screens ?? []);
