import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import BuildingStorefrontIcon from 'react-native-heroicons/outline/BuildingStorefrontIcon';
import OriginalToggle from '../../components/OriginalToggle';
import Button from '../../components/ui/Button';
import Text from '../../components/ui/Text';
import useOriginal from '../../hooks/useOriginal';
import {space} from '../../theme';
import useMeetingTime from '../meetings/parts/useMeetingTime';
import ZoneSwitch from '../meetings/parts/ZoneSwitch';
import Clashes from './parts/Clashes';
import Facts from './parts/Facts';
import Hours from './parts/Hours';
import useAgenda, {seminarEntry} from './useAgenda';

const TEXTS = ['title', 'speakerText', 'description'];

/** What a seminar is about, and when. `onLeave` runs before it leads to another screen. */
export default function About({seminar, onLeave}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {dayText, dayOf} = useMeetingTime();
  const {text, toggle} = useOriginal(seminar, TEXTS);
  const agenda = useAgenda();
  const {startsAt, exhibitorId: standId} = seminar;

  function visitStand() {
    onLeave?.();
    navigation.navigate('Stand', {standId});
  }

  return (
    <View style={styles.about}>
      <View>
        <Text userText heading={2} variant="subheading" weight={700}>
          {text('title')}
        </Text>
        {Boolean(text('speakerText')) && (
          <Text userText color="muted">
            {text('speakerText')}
          </Text>
        )}
      </View>
      {Boolean(text('description')) && (
        <Text userText selectable color="paragraph">
          {text('description')}
        </Text>
      )}
      <OriginalToggle {...toggle} />
      <View>
        <Text variant="caption" weight={600} color="muted">
          {dayText(dayOf(startsAt))}
        </Text>
        <Hours {...seminar} />
        <ZoneSwitch at={startsAt} />
      </View>
      <Facts seminar={seminar} />
      <Clashes entry={seminarEntry(seminar)} agenda={agenda} />
      {Boolean(seminar.standName) && (
        <Button
          compact
          variant="tonal"
          icon={BuildingStorefrontIcon}
          label={t('seminars.visitStand')}
          onPress={visitStand}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({about: {gap: space.md}});
