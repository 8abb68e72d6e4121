import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import GlobeAltIcon from 'react-native-heroicons/outline/GlobeAltIcon';
import ChoiceSheet from '../../components/ui/ChoiceSheet';
import SettingsRow from '../../components/ui/SettingsRow';
import useChooseZone from '../../hooks/useChooseZone';
import useTime from '../../hooks/useTime';
import useViewerZone from '../../hooks/useViewerZone';
import useZoneOptions from '../../hooks/useZoneOptions';
import {clock} from '../../services/clock';

const AUTOMATIC = 'automatic';

export default function ZoneRow() {
  const {t} = useTranslation();
  const {zone, device, isChosen} = useViewerZone();
  const {zoneLabel} = useTime();
  const zones = useZoneOptions(isChosen ? zone : undefined);
  const choose = useChooseZone();
  const [isChoosing, setChoosing] = useState(false);
  const automatic = {
    value: AUTOMATIC,
    label: t('accounts.zone.automatic'),
    description: zoneLabel(clock.now(), device),
  };

  return (
    <>
      <SettingsRow
        icon={GlobeAltIcon}
        label={t('accounts.zone.title')}
        description={zoneLabel(clock.now())}
        onPress={() => setChoosing(true)}
      />
      <ChoiceSheet
        visible={isChoosing}
        onClose={() => setChoosing(false)}
        title={t('accounts.zone.title')}
        value={isChosen ? zone : AUTOMATIC}
        options={[automatic, ...zones]}
        onChange={chosen => choose(chosen === AUTOMATIC ? undefined : chosen)}
      />
    </>
  );
}
