// On the web, react-native-web reports the page's visibility as the app's state.
import {AppState} from 'react-native';

export const isInForeground = () => AppState.currentState === 'active';

export function onForegroundChange(listener) {
  const subscription = AppState.addEventListener('change', state =>
    listener(state === 'active'),
  );
  return () => subscription.remove();
}
