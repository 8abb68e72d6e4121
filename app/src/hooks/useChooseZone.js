import {toast} from '../components/ui/toast';
import {viewerZone} from '../services/zone';
import useErrorText from './useErrorText';

/** Gives the function that saves the account's zone, or without one returns to the device's. */
export default function useChooseZone() {
  const {errorText} = useErrorText();
  return zone =>
    viewerZone.choose(zone).catch(error => toast.error(errorText(error)));
}
