import useAreas from '../hooks/useAreas';

/** Renders the components that the areas declare under `name`. */
export default function Slot({name}) {
  return useAreas(name).map((Part, index) => <Part key={index} />);
}
