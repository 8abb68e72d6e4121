import {createContext, useContext} from 'react';

export const CurrentEventContext = createContext();

/**
 * `{event, eventId, role, exhibitorId, phase, live}` on any screen inside an event. `phase` and
 * `live` follow the server's clock and change by themselves. Nothing outside an event.
 */
export default function useCurrentEvent() {
  return useContext(CurrentEventContext);
}
