import {useSyncExternalStore} from 'react';
import {viewerZone} from '../services/zone';

/** `{zone, device, isChosen, movedFrom?}`, from services/zone.js. */
export default function useViewerZone() {
  return useSyncExternalStore(viewerZone.onChange, viewerZone.state);
}
