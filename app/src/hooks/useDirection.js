import {createContext, useContext} from 'react';

/** Set by AppFrame from the app's language. */
export const DirectionContext = createContext('ltr');

export default function useDirection() {
  return useContext(DirectionContext);
}
