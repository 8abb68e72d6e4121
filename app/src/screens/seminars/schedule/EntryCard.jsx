import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import PlayIcon from 'react-native-heroicons/solid/PlayIcon';
import {localised} from '@exhibition/rules/languages';
import Button from '../../../components/ui/Button';
import Tag from '../../../components/ui/Tag';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import {colors, radii, shadows, sizes, space} from '../../../theme';
import Clashes from '../parts/Clashes';
import Facts from '../parts/Facts';
import Hours from '../parts/Hours';
import SaveButton from '../parts/SaveButton';
import StatePill from '../parts/StatePill';

/** A seminar or a meeting. Its clashes are marked once it is in the `agenda`. */
export default function EntryCard({entry, agenda}) {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const {id, title, seminar, meeting} = entry;
  const line = seminar
    ? localised(seminar, 'speakerText', i18n.language)
    : meeting.topic;
  const isLive = seminar?.state === 'live';
  const open = () =>
    seminar
      ? navigation.navigate('Seminar', {seminarId: id})
      : navigation.navigate('Meeting', {meetingId: id});
  const badge = seminar ? (
    <StatePill state={seminar.state} />
  ) : (
    <Tag tone="brand" icon={CalendarDaysIcon} label={t('meetings.one')} />
  );

  return (
    <View style={styles.card}>
      <Tappable onPress={open} style={styles.body}>
        <Hours
          {...entry}
          badge={badge}
          style={seminar && styles.besideButton}
        />
        <View>
          <Text userText variant="subheading" weight={700}>
            {title}
          </Text>
          {Boolean(line) && (
            <Text userText color="muted">
              {line}
            </Text>
          )}
        </View>
        {seminar && <Facts seminar={seminar} />}
        {(meeting || seminar.saved) && <Clashes {...{entry, agenda}} />}
      </Tappable>
      {seminar && <SaveButton seminar={seminar} style={styles.save} />}
      {(isLive || Boolean(seminar?.recordingUrl)) && (
        <Button
          compact
          variant={isLive ? 'primary' : 'tonal'}
          icon={PlayIcon}
          label={t(isLive ? 'seminars.watchLive' : 'seminars.watchRecording')}
          onPress={open}
          style={styles.watch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  body: {
    flexGrow: 1,
    gap: space.sm,
    padding: space.lg,
    borderRadius: radii.sheet,
  },
  besideButton: {
    justifyContent: 'center',
    minHeight: 36,
    paddingEnd: sizes.target,
  },
  save: {position: 'absolute', top: space.md, end: space.md},
  watch: {marginHorizontal: space.lg, marginBottom: space.lg},
});
