import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import UserIcon from 'react-native-heroicons/outline/UserIcon';
import {needsAnswerFrom, openSlots, stateOf} from '@exhibition/rules/meetings';
import Avatar from '../../../components/ui/Avatar';
import RowText from '../../../components/ui/RowText';
import StatusPill from '../../../components/ui/StatusPill';
import Tag from '../../../components/ui/Tag';
import Text from '../../../components/ui/Text';
import useFileSource from '../../../hooks/useFileSource';
import {space} from '../../../theme';
import {otherSide} from './otherSide';

const TONES = {
  answer: 'warning',
  requested: 'warning',
  moving: 'warning',
  accepted: 'success',
  declined: 'danger',
  finished: 'brand',
};

function shownState(meeting, userId, now) {
  if (meeting.status === 'accepted' && openSlots(meeting, now).length > 0) {
    return 'moving';
  }
  return needsAnswerFrom(meeting, userId, now)
    ? 'answer'
    : stateOf(meeting, now);
}

/** Who, what and how it stands: the top of a meeting's card. */
export default function Summary({meeting, userId, now}) {
  const {t} = useTranslation();
  const {name, company, logoUrl} = otherSide(meeting, userId);
  const logo = useFileSource(logoUrl, 'thumb');
  const state = shownState(meeting, userId, now);
  return (
    <>
      <View style={styles.who}>
        <Avatar name={name} uri={logo?.uri} />
        <RowText label={name} description={company} weight={700} />
      </View>
      <View style={styles.facts}>
        <StatusPill tone={TONES[state]} label={t(`meetings.state.${state}`)} />
        {Boolean(meeting.assigneeName) && (
          <Tag
            icon={UserIcon}
            style={styles.host}
            label={t('meetings.hostedBy', {name: meeting.assigneeName})}
          />
        )}
      </View>
      {Boolean(meeting.topic) && <Text userText>{meeting.topic}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  who: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  facts: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  host: {alignSelf: 'center'},
});
