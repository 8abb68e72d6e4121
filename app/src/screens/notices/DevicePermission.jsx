import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import BellAlertIcon from 'react-native-heroicons/outline/BellAlertIcon';
import SettingsRow from '../../components/ui/SettingsRow';
import {toast} from '../../components/ui/toast';
import {onForegroundChange} from '../../platform/foreground';
import {devicePermission} from '../../services/deviceNotices';

/** A row that shows only while this device does not allow notifications. */
export default function DevicePermission() {
  const {t} = useTranslation();
  const [isAllowed, setAllowed] = useState(true);

  // The person may come back from the system's settings.
  useEffect(() => {
    const check = () => devicePermission.isAllowed().then(setAllowed);
    check();
    return onForegroundChange(check);
  }, []);

  async function request() {
    const isGranted = await devicePermission.request();
    setAllowed(isGranted);
    if (!isGranted) {
      toast.info(t('notices.settings.denied'));
    }
  }

  return (
    !isAllowed && (
      <SettingsRow
        icon={BellAlertIcon}
        label={t('notices.settings.allow')}
        description={t('notices.settings.allowHint')}
        onPress={request}
      />
    )
  );
}
