import {createContext, useContext, useState, useSyncExternalStore} from 'react';
import SearchBox from '../../../components/ui/SearchBox';
import {createSignal} from '../../../components/ui/signal';

const TextContext = createContext();

/** Holds what is typed, so that a key press draws only the parts that read it. */
export function SearchText({children}) {
  // Not React state, whose every change would send React through all the cards below it.
  const [text] = useState(() => createSignal(''));
  return <TextContext value={text}>{children}</TextContext>;
}

/** `[select(text), setText]`, with a new render only when the first changes. */
export function useSearchText(select = text => text) {
  const {get, set, subscribe} = useContext(TextContext);
  return [useSyncExternalStore(subscribe, () => select(get())), set];
}

export function SearchTextBox(props) {
  const [text, setText] = useSearchText();
  return <SearchBox value={text} onChangeText={setText} {...props} />;
}
