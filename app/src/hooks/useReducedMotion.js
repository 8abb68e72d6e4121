import {useSyncExternalStore} from 'react';
import {AccessibilityInfo} from 'react-native';
import {createSignal} from '../components/ui/signal';

// One listener for the whole app, so that a part knows the answer when it first renders.
const reduced = createSignal(false);
AccessibilityInfo.isReduceMotionEnabled().then(reduced.set);
AccessibilityInfo.addEventListener('reduceMotionChanged', reduced.set);

export default function useReducedMotion() {
  return useSyncExternalStore(reduced.subscribe, reduced.get);
}
