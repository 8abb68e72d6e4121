import {useIsFocused} from '@react-navigation/native';
import {MINUTE} from '@exhibition/rules/time';

/** Query options. A visit, and the end of someone's consent, change leads without any announcement. */
export default function useRereading() {
  return {pollingInterval: useIsFocused() ? MINUTE : 0};
}
