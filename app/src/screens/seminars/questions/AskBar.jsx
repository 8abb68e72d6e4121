import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import PaperAirplaneIcon from 'react-native-heroicons/solid/PaperAirplaneIcon';
import uuid from 'react-native-uuid';
import {SEMINAR_LIMITS} from '@exhibition/rules/seminars';
import {countCharacters, tidyText} from '@exhibition/rules/text';
import IconButton from '../../../components/ui/IconButton';
import Text from '../../../components/ui/Text';
import useErrorText from '../../../hooks/useErrorText';
import useLeaveGuard from '../../../hooks/useLeaveGuard';
import {useAskQuestionMutation} from '../../../store/seminarQuestions';
import {colors, radii, shadows, sizes, space} from '../../../theme';
import MessageInput from '../../chat/composer/MessageInput';

const max = SEMINAR_LIMITS.question;

/** Stays, with its text, if the seminar ends or the server refuses while someone is typing. */
export default function AskBar({seminar, onAsked}) {
  const {t} = useTranslation();
  const {refusalText} = useErrorText();
  const [ask, {isLoading, error, reset}] = useAskQuestionMutation();
  const [typed, setTyped] = useState('');
  const [isFocused, setFocused] = useState(false);
  const attempt = useRef();
  const text = tidyText(typed);
  useLeaveGuard(text !== '');

  const isOpen = seminar.state === 'live';
  if (!isOpen && !typed) {
    return null;
  }
  const length = countCharacters(text);
  const canSend = isOpen && length > 0 && length <= max && !isLoading;

  async function send() {
    if (!canSend) {
      return;
    }
    // Sending the same words again after a lost reply must not ask twice.
    if (attempt.current?.text !== text) {
      attempt.current = {text, clientId: uuid.v4()};
    }
    const {eventId, id: seminarId} = seminar;
    const {data} = await ask({eventId, seminarId, ...attempt.current});
    if (data) {
      attempt.current = undefined;
      setTyped(now => (now.startsWith(typed) ? now.slice(typed.length) : now));
      onAsked(data);
    }
  }

  function change(next) {
    setTyped(next);
    if (error) {
      reset();
    }
  }

  const problem = [
    !isOpen && t('problems.seminar_not_live'),
    length > max && t('chat.composer.tooLong', {length, max}),
    error && refusalText(error),
  ].find(Boolean);
  const label = t('seminars.questions.ask');

  return (
    <View style={styles.place}>
      {problem ? (
        <Text role="alert" variant="caption" color="danger" style={styles.note}>
          {problem}
        </Text>
      ) : (
        <View style={[styles.note, styles.counted]}>
          <Text variant="caption" color="muted" style={styles.hint}>
            {t('seminars.questions.named')}
          </Text>
          <Text variant="caption" color="muted">
            {t('chat.composer.length', {length, max})}
          </Text>
        </View>
      )}
      <View style={styles.bar}>
        <MessageInput
          aria-label={label}
          aria-invalid={length > max}
          placeholder={label}
          placeholderTextColor={colors.onPrimaryMuted}
          value={typed}
          onChangeText={change}
          onSend={send}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, isFocused && styles.focused]}
        />
        <IconButton
          directed
          variant="tonal"
          icon={PaperAirplaneIcon}
          label={t('chat.composer.send')}
          disabled={!canSend}
          onPress={send}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {gap: space.xs},
  note: {paddingHorizontal: space.md},
  counted: {flexDirection: 'row', gap: space.sm},
  hint: {flex: 1},
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radii.panel,
    backgroundColor: colors.primary,
    ...shadows.raised,
  },
  input: {
    maxHeight: 88,
    paddingHorizontal: space.lg,
    borderRadius: sizes.target / 2,
    backgroundColor: colors.glassSolid,
    color: colors.onPrimary,
  },
  focused: {boxShadow: `0 0 0 2px ${colors.onPrimary}`},
});
