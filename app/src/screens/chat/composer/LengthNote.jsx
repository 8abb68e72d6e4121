import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {TEXT_LIMITS} from '@exhibition/rules/limits';
import Text from '../../../components/ui/Text';
import {space} from '../../../theme';

const max = TEXT_LIMITS.message;
const SHOWN_FROM = max * 0.9;

/** Counts a message's characters once it nears the limit. */
export default function LengthNote({length}) {
  const {t} = useTranslation();
  if (length < SHOWN_FROM) {
    return null;
  }
  const isOver = length > max;
  return (
    <Text
      role={isOver ? 'alert' : undefined}
      variant="caption"
      color={isOver ? 'danger' : 'muted'}
      style={styles.note}>
      {isOver
        ? t('chat.composer.tooLong', {length, max})
        : t('chat.composer.length', {length, max})}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: {alignSelf: 'flex-end', paddingHorizontal: space.sm},
});
