import {useTranslation} from 'react-i18next';
import Banner from '../../../components/ui/Banner';
import Select from '../../../components/ui/Select';

/** The choice among cameras or microphones, or why there is none. `device` is from `useDevice`. */
export default function DeviceField({device}) {
  const {t} = useTranslation();
  const {kind, track, devices = [], problem, choose} = device;
  const label = t(`streams.source.${kind}`);
  return problem ? (
    <Banner
      tone="warning"
      message={t(`streams.device.${problem}`, {device: label})}
      action={{label: t('common.retry'), onPress: () => choose()}}
    />
  ) : (
    <Select
      label={label}
      placeholder={t('common.loading')}
      disabled={!track}
      value={track?.getSettings().deviceId}
      options={devices.map(one => ({value: one.deviceId, label: one.label}))}
      onChange={choose}
    />
  );
}
