import {createContext, useCallback, useContext, useState} from 'react';
import useCloseWarning from '../../../hooks/useCloseWarning';

const DraftContext = createContext();

/** Holds unsaved forms above the pages, so that following a link or going back loses nothing. */
export default function Drafts({children}) {
  const state = useState({});
  useCloseWarning(Object.values(state[0]).some(Boolean));
  return <DraftContext value={state}>{children}</DraftContext>;
}

/** Like `useState`, but outlives the page. Set it to `undefined` once saved. */
export function useDraft(key) {
  const [drafts, setDrafts] = useContext(DraftContext);
  const setDraft = useCallback(
    draft => setDrafts(all => ({...all, [key]: draft})),
    [key, setDrafts],
  );
  return [drafts[key], setDraft];
}
