import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import BuildingStorefrontIcon from 'react-native-heroicons/outline/BuildingStorefrontIcon';
import LanguageIcon from 'react-native-heroicons/outline/LanguageIcon';
import MicrophoneIcon from 'react-native-heroicons/outline/MicrophoneIcon';
import SpeakerWaveIcon from 'react-native-heroicons/outline/SpeakerWaveIcon';
import {LANGUAGE_NAMES} from '@exhibition/rules/languages';
import Tag from '../../../components/ui/Tag';
import useSession from '../../../hooks/useSession';
import {space} from '../../../theme';

/** A seminar's languages and stand, and the viewer's own part in it. */
export default function Facts({seminar}) {
  const {t} = useTranslation('app');
  const userId = useSession().user?.id;
  const {language, interpreters, standName, hostIds, interprets} = seminar;
  const part = hostIds.includes(userId)
    ? t('seminars.youHost')
    : interprets && t('seminars.youInterpret');
  return (
    <View style={styles.facts}>
      {Boolean(part) && (
        <Tag tone="accent" icon={MicrophoneIcon} label={part} />
      )}
      <Tag icon={SpeakerWaveIcon} label={LANGUAGE_NAMES[language]} />
      {interpreters.map(one => (
        <Tag
          key={one.language}
          icon={LanguageIcon}
          label={t('seminars.interpreted', {
            language: LANGUAGE_NAMES[one.language],
          })}
        />
      ))}
      {Boolean(standName) && (
        <Tag icon={BuildingStorefrontIcon} label={standName} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs + 2},
});
