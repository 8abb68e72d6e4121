import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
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

  function toggle() {
    if (!isLoading) {
      vote({eventId, seminarId, id, voted: !voted}).unwrap().catch(onRefused);
    }
  }

  const tally = color => (
    <>
      <Icon icon={ChevronUpIcon} color={colors[color]} />
      <Text variant="pill" weight={700} color={color}>
        {number(upvotes)}
      </Text>
    </>
  );
  const label = t('seminars.questions.vote', {number: upvotes, text});

  // A disabled button would be too faint to read.
  if (!isOpen) {
    return (
      <View accessible role="img" aria-label={label} style={styles.tally}>
        {tally('muted')}
      </View>
    );
  }
  return (
    <Tappable
      role="checkbox"
      aria-checked={voted}
      label={label}
      onNavy={voted}
      onPress={toggle}
      style={[styles.tally, voted ? styles.voted : styles.open]}>
      {tally(voted ? 'onPrimary' : 'primary')}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tally: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.field,
    minHeight: sizes.field,
    padding: space.xs,
    borderRadius: radii.md,
  },
  open: {backgroundColor: colors.tint},
  voted: {backgroundColor: colors.primary},
});
