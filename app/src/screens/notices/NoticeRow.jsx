import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import IconDisc from '../../components/ui/IconDisc';
import Tappable from '../../components/ui/Tappable';
import Text from '../../components/ui/Text';
import {colors, radii, space} from '../../theme';

export default function NoticeRow({icon, text, time, read, onPress}) {
  const {t} = useTranslation();
  return (
    <Tappable
      label={[!read && t('notices.unread'), text, time]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[styles.row, !read && styles.unread]}>
      <IconDisc icon={icon} tone={read ? 'neutral' : 'accent'} size={36} />
      <View style={styles.words}>
        <Text userText numberOfLines={3} weight={read ? 400 : 600}>
          {text}
        </Text>
        <Text variant="caption" color="muted">
          {time}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radii.md,
  },
  unread: {backgroundColor: colors.tint},
  words: {flex: 1, gap: 2},
});
