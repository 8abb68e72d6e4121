import {memo} from 'react';
import useAreas from '../hooks/useAreas';

/** Renders the components that the areas declare under `name`. */
function Slot({name}) {
  return useAreas(name).map((Part, index) => <Part key={index} />);
}

// A tab's header is drawn again at each key press in its search.
export default memo(Slot);
