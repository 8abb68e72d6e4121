import {useTranslation} from 'react-i18next';
import GlobeAltIcon from 'react-native-heroicons/outline/GlobeAltIcon';
import useChooseZone from '../hooks/useChooseZone';
import useTime from '../hooks/useTime';
import useViewerZone from '../hooks/useViewerZone';
import {clock} from '../services/clock';
import {viewerZone} from '../services/zone';
import Banner from './ui/Banner';

/** Tells of the device's move to another zone, and offers the zone that is not in use. */
export default function ZoneNotice() {
  const {t} = useTranslation();
  const {zone, device, isChosen, movedFrom} = useViewerZone();
  const {zoneLabel} = useTime();
  const choose = useChooseZone();
  if (!movedFrom) {
    return null;
  }
  const named = where => zoneLabel(clock.now(), where);
  return (
    <Banner
      strip
      icon={GlobeAltIcon}
      message={t('accounts.zone.moved', {zone: named(zone)})}
      action={{
        label: t('accounts.zone.use', {
          zone: named(isChosen ? device : movedFrom),
        }),
        onPress: () => choose(isChosen ? undefined : movedFrom),
      }}
      onClose={viewerZone.acceptMove}
    />
  );
}
