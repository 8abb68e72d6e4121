import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ArrowRightStartOnRectangleIcon from 'react-native-heroicons/outline/ArrowRightStartOnRectangleIcon';
import ArrowsRightLeftIcon from 'react-native-heroicons/outline/ArrowsRightLeftIcon';
import KeyIcon from 'react-native-heroicons/outline/KeyIcon';
import LanguageIcon from 'react-native-heroicons/outline/LanguageIcon';
import UserCircleIcon from 'react-native-heroicons/outline/UserCircleIcon';
import {LANGUAGE_NAMES} from '@exhibition/rules/languages';
import Slot from '../../components/Slot';
import Avatar from '../../components/ui/Avatar';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import SettingsGroup from '../../components/ui/SettingsGroup';
import SettingsRow from '../../components/ui/SettingsRow';
import Text from '../../components/ui/Text';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import useFileSource from '../../hooks/useFileSource';
import useSession from '../../hooks/useSession';
import {colors, space} from '../../theme';
import BlockedRow from '../privacy/BlockedRow';
import DataRows from '../privacy/DataRows';
import LanguageSheet from './LanguageSheet';
import useProfileCard from './useProfileCard';
import useSignOut from './useSignOut';
import ZoneRow from './ZoneRow';

function Identity({name, email}) {
  const photo = useFileSource(useProfileCard().data?.photoUrl, 'thumb');
  return (
    <View style={styles.identity}>
      <Avatar name={name || email} uri={photo?.uri} color={colors.raised} />
      <View style={styles.names}>
        {Boolean(name) && (
          <Text userText variant="subheading" color="onPrimary">
            {name}
          </Text>
        )}
        <Text userText color="onPrimaryMuted">
          {email}
        </Text>
      </View>
    </View>
  );
}

export default function Settings({navigation}) {
  const {t, i18n} = useTranslation();
  const {user} = useSession();
  const current = useCurrentEvent();
  const signOut = useSignOut();
  const [isChoosing, setChoosing] = useState(false);

  const header = (
    <Header
      flat
      title={t('accounts.settings.title')}
      onBack={navigation.goBack}
    />
  );
  return (
    <Screen header={header} background="navy" width="form">
      <Identity {...user} />
      <SettingsGroup title={t('accounts.settings.preferences')}>
        <SettingsRow
          icon={LanguageIcon}
          label={t('accounts.language')}
          value={LANGUAGE_NAMES[i18n.language]}
          onPress={() => setChoosing(true)}
        />
        <ZoneRow />
        <Slot name="settingsRows" />
      </SettingsGroup>
      <SettingsGroup title={t('accounts.settings.account')}>
        <SettingsRow
          icon={UserCircleIcon}
          label={t('accounts.profile.title')}
          onPress={() => navigation.navigate('Profile')}
        />
        {current && (
          <SettingsRow
            icon={ArrowsRightLeftIcon}
            label={t('events.switch')}
            description={current.event.name}
            onPress={() => navigation.navigate('EventPicker')}
          />
        )}
        <SettingsRow
          icon={KeyIcon}
          label={t('accounts.changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <Slot name="accountRows" />
        <SettingsRow
          icon={ArrowRightStartOnRectangleIcon}
          label={t('accounts.signOut')}
          onPress={signOut}
        />
      </SettingsGroup>
      <SettingsGroup title={t('privacy.title')}>
        {current && <BlockedRow />}
        <DataRows />
      </SettingsGroup>
      <LanguageSheet visible={isChoosing} onClose={() => setChoosing(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', alignItems: 'center', gap: space.lg},
  names: {flex: 1, alignItems: 'flex-start'},
});
