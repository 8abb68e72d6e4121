import {createContext, useContext} from 'react';

export const AreasContext = createContext([]);

/** What the areas declare under `slot`, such as `menu`, in the registry's order. */
export default function useAreas(slot) {
  return useContext(AreasContext).flatMap(area => area[slot] ?? []);
}
