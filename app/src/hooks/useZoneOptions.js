import {useMemo} from 'react';
import {offsetLabel, placeOf, zoneNames} from '@exhibition/rules/time';
import {clock} from '../services/clock';
import useFormats from './useFormats';

/**
 * Time zones to choose from, always with `current`, each with its offset at `instant` or now. They
 * are found by city or country in the viewer's language, and by their international name.
 */
export default function useZoneOptions(current, instant) {
  const {reader, sortedBy} = useFormats();
  return useMemo(() => {
    const at = instant ?? clock.now();
    const place = zone => ({zone, ...placeOf(zone, reader.language)});
    const chosen = current && place(current);
    const places = zoneNames()
      .map(place)
      .filter(
        ({zone, city, country}) =>
          zone === current ||
          ((country || zone === 'UTC') && !(city && city === chosen?.city)),
      );
    const options = places.map(({zone, city, country}) => ({
      value: zone,
      label: city
        ? `${city} (${offsetLabel(at, zone)})`
        : offsetLabel(at, zone),
      description: country,
      keywords: zone.replaceAll('_', ' '),
    }));
    return sortedBy(options, option => option.label);
  }, [current, instant, reader, sortedBy]);
}
