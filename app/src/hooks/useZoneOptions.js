import {useMemo} from 'react';
import {offsetLabel, zoneNames} from '@exhibition/rules/time';
import {clock} from '../services/clock';

const isListed = zone =>
  /^(UTC$|(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/)/.test(
    zone,
  );

/** Time zones to choose from, always with `current`, each with its offset at `instant` or now. */
export default function useZoneOptions(current, instant) {
  return useMemo(
    () =>
      zoneNames()
        .filter(zone => isListed(zone) || zone === current)
        .map(zone => ({
          value: zone,
          label: `${zone.replaceAll('_', ' ')} (${offsetLabel(instant ?? clock.now(), zone)})`,
        })),
    [current, instant],
  );
}
