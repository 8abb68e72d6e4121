import {memo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ArrowUturnLeftIcon from 'react-native-heroicons/outline/ArrowUturnLeftIcon';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import EyeIcon from 'react-native-heroicons/outline/EyeIcon';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';
import IconButton from '../../../components/ui/IconButton';
import Tag from '../../../components/ui/Tag';
import Text from '../../../components/ui/Text';
import {toast} from '../../../components/ui/toast';
import useErrorText from '../../../hooks/useErrorText';
import useSession from '../../../hooks/useSession';
import {useModerateQuestionMutation} from '../../../store/seminarQuestions';
import {colors, radii, shadows, space} from '../../../theme';
import VoteButton from './VoteButton';

function Moderation({eventId, question, onRefused}) {
  const {t} = useTranslation();
  const [moderate] = useModerateQuestionMutation();
  const {id, seminarId, answered, hidden} = question;
  const mark = marks => () =>
    moderate({eventId, seminarId, id, marks}).unwrap().catch(onRefused);
  return (
    <>
      <IconButton
        icon={answered ? ArrowUturnLeftIcon : CheckIcon}
        label={t(
          answered ? 'seminars.questions.reopen' : 'seminars.questions.answer',
        )}
        onPress={mark({answered: !answered})}
      />
      <IconButton
        icon={hidden ? EyeIcon : EyeSlashIcon}
        label={t(
          hidden ? 'seminars.questions.show' : 'seminars.questions.hide',
        )}
        onPress={mark({hidden: !hidden})}
      />
    </>
  );
}

/** Without a `question` it keeps the room that it had, so that the rows below it stay put. */
function QuestionRow({eventId, question, isOpen, isHost}) {
  const {t} = useTranslation();
  const {refusalText} = useErrorText();
  const userId = useSession().user?.id;
  const height = useRef(0);
  if (!question) {
    return <View style={{height: height.current}} />;
  }

  const {text, name, answered, hidden} = question;
  const onRefused = failure => toast.error(refusalText(failure));
  return (
    <View
      style={styles.row}
      onLayout={({nativeEvent}) =>
        (height.current = nativeEvent.layout.height)
      }>
      <View style={styles.words}>
        <Text userText selectable color={answered || hidden ? 'muted' : 'text'}>
          {text}
        </Text>
        <View style={styles.foot}>
          <View style={styles.marks}>
            <Text userText variant="caption" weight={600} color="muted">
              {question.userId === userId ? t('seminars.questions.you') : name}
            </Text>
            {answered && (
              <Tag tone="success" label={t('seminars.questions.answered')} />
            )}
            {hidden && <Tag label={t('seminars.questions.hidden')} />}
          </View>
          {isHost && <Moderation {...{eventId, question, onRefused}} />}
        </View>
      </View>
      <VoteButton
        isOpen={isOpen && !hidden}
        {...{eventId, question, onRefused}}
      />
    </View>
  );
}

// Votes arrive every second, and change few rows.
export default memo(QuestionRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
  words: {flex: 1, gap: space.xs},
  // As tall as a tag, so that marking a question moves nothing.
  foot: {flexDirection: 'row', alignItems: 'center', minHeight: 24},
  marks: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
});
