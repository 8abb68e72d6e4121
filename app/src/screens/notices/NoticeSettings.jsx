import {useTranslation} from 'react-i18next';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import EnvelopeIcon from 'react-native-heroicons/outline/EnvelopeIcon';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import MegaphoneIcon from 'react-native-heroicons/outline/MegaphoneIcon';
import PresentationChartBarIcon from 'react-native-heroicons/outline/PresentationChartBarIcon';
import VideoCameraIcon from 'react-native-heroicons/outline/VideoCameraIcon';
import {SWITCH_NAMES} from '@exhibition/rules/notices';
import OfflineStrip from '../../components/OfflineStrip';
import Header from '../../components/ui/Header';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import SettingsGroup from '../../components/ui/SettingsGroup';
import SettingsRow from '../../components/ui/SettingsRow';
import Text from '../../components/ui/Text';
import {toast} from '../../components/ui/toast';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import useErrorText from '../../hooks/useErrorText';
import {
  useChangeNoticeSettingsMutation,
  useNoticeSettingsQuery,
} from '../../store/notices';
import DevicePermission from './DevicePermission';

const ICONS = {
  chat: ChatBubbleLeftRightIcon,
  cards: IdentificationIcon,
  meetings: CalendarDaysIcon,
  seminars: PresentationChartBarIcon,
  rooms: VideoCameraIcon,
  announcements: MegaphoneIcon,
  report: FlagIcon,
};

function Switches({muted, mail, canMail}) {
  const {t} = useTranslation();
  const {errorText} = useErrorText();
  const {role} = useCurrentEvent();
  const [save] = useChangeNoticeSettingsMutation();
  const change = changes =>
    save(changes)
      .unwrap()
      .catch(error => toast.error(errorText(error)));

  return (
    <>
      <SettingsGroup title={t('notices.settings.about')}>
        <DevicePermission />
        {SWITCH_NAMES.filter(
          name => name !== 'report' || role === 'organiser',
        ).map(name => (
          <SettingsRow
            key={name}
            icon={ICONS[name]}
            label={t(`notices.switch.${name}`)}
            checked={!muted.includes(name)}
            onChange={isOn =>
              change({
                muted: isOn
                  ? muted.filter(other => other !== name)
                  : [...muted, name],
              })
            }
          />
        ))}
      </SettingsGroup>
      <SettingsGroup title={t('notices.settings.closed')}>
        <Text color="onPrimaryMuted">{t('notices.settings.noPush')}</Text>
        {canMail && (
          <SettingsRow
            icon={EnvelopeIcon}
            label={t('notices.settings.mail')}
            description={t('notices.settings.mailHint')}
            checked={mail}
            onChange={isOn => change({mail: isOn})}
          />
        )}
      </SettingsGroup>
    </>
  );
}

export default function NoticeSettings({navigation}) {
  const {t} = useTranslation();
  const query = useNoticeSettingsQuery();
  const header = (
    <>
      <Header
        flat
        title={t('notices.settings.title')}
        onBack={navigation.goBack}
      />
      <OfflineStrip />
    </>
  );
  // The loading and error states are drawn for a light page.
  return (
    <Screen
      header={header}
      background={query.data ? 'navy' : 'page'}
      width="form">
      <QueryState query={query} skeleton="rows">
        {settings => <Switches {...settings} />}
      </QueryState>
    </Screen>
  );
}
