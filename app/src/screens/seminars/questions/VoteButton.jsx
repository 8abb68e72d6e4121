import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ChevronUpIcon from 'react-native-heroicons/mini/ChevronUpIcon';
import Icon from '../../../components/ui/Icon';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import useFormats from '../../../hooks/useFormats';
import {useVoteOnQuestionMutation} from '../../../store/seminarQuestions';
import {colors, radii, sizes, space} from '../../../theme';

export default function VoteButton({eventId, question, isOpen, onRefused}) {
  const {t} = useTranslation();
  const {number} = useFormats();
  const [vote, {isLoading, originalArgs}] = useVoteOnQuestionMutation();
  const {id, seminarId, text} = question;
  const counted = Boolean(question.voted);
  const voted = isLoading ? originalArgs.voted : counted;
  const upvotes = question.upvotes + Number(voted) - Number(counted);
  const ink = voted ? 'onPrimary' : 'primary';

  function toggle() {
    if (!isLoading) {
      vote({eventId, seminarId, id, voted: !voted}).unwrap().catch(onRefused);
    }
  }

  return (
    <Tappable
      role="checkbox"
      aria-checked={voted}
      label={t('seminars.questions.vote', {number: upvotes, text})}
      disabled={!isOpen}
      onNavy={voted}
      onPress={toggle}
      style={[styles.button, voted && styles.voted]}>
      <Icon icon={ChevronUpIcon} color={colors[ink]} />
      <Text variant="pill" weight={700} color={ink}>
        {number(upvotes)}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.field,
    minHeight: sizes.field,
    padding: space.xs,
    borderRadius: radii.md,
    backgroundColor: colors.tint,
  },
  voted: {backgroundColor: colors.primary},
});
