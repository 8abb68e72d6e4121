import {useTranslation} from 'react-i18next';
import Banner from '../../components/ui/Banner';
import {openDeviceSettings} from '../../platform/webrtc';

export default function DeviceProblem({problem, onDismiss}) {
  const {t} = useTranslation();
  if (!problem) {
    return null;
  }
  const settings = problem === 'denied' &&
    openDeviceSettings && {
      label: t('accounts.settings.title'),
      onPress: openDeviceSettings,
    };
  return (
    <Banner
      tone="warning"
      message={t(`rooms.devices.${problem}`)}
      action={settings}
      onClose={onDismiss}
    />
  );
}
