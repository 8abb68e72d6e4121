import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import PhoneXMarkIcon from 'react-native-heroicons/outline/PhoneXMarkIcon';
import IconDisc from '../../components/ui/IconDisc';
import Tappable from '../../components/ui/Tappable';
import Text from '../../components/ui/Text';
import useTime from '../../hooks/useTime';
import {colors, radii, shadows, space} from '../../theme';
import {useOpenRoom} from './Entrances';

/** The note in a thread. Pressing it leads to a new call. */
export default function MissedCall({message}) {
  const {t} = useTranslation();
  const {format} = useTime();
  const openRoom = useOpenRoom();
  const {conversationId, senderName, createdAt} = message;
  return (
    <Tappable style={styles.note} onPress={() => openRoom({conversationId})}>
      <IconDisc icon={PhoneXMarkIcon} tone="danger" size={32} />
      <Text userText weight={600} style={styles.words}>
        {t('notices.kind.rooms_missed', {name: senderName})}
      </Text>
      <Text variant="caption" color="muted">
        {format(createdAt, 'time')}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    maxWidth: '100%',
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
  words: {flexShrink: 1},
});
