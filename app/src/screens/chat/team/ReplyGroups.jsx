import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import BoltIcon from 'react-native-heroicons/outline/BoltIcon';
import {LANGUAGES, LANGUAGE_NAMES} from '@exhibition/rules/languages';
import Icon from '../../../components/ui/Icon';
import QueryState from '../../../components/ui/QueryState';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {useSavedRepliesQuery} from '../../../store/chatInbox';
import {colors, radii, sizes, space} from '../../../theme';

/** The stand's saved replies by language, starting with `firstLanguage` and then the viewer's. */
export default function ReplyGroups({firstLanguage, icon, onPress}) {
  const {t, i18n} = useTranslation();
  const {eventId, exhibitorId} = useCurrentEvent();
  const query = useSavedRepliesQuery(
    {eventId, exhibitorId},
    {refetchOnMountOrArgChange: true},
  );
  const languages = [...new Set([firstLanguage, i18n.language, ...LANGUAGES])];

  return (
    <QueryState
      query={query}
      skeleton="rows"
      empty={{
        icon: BoltIcon,
        title: t('chat.replies.empty'),
        hint: t('chat.replies.emptyHint'),
      }}>
      {({items}) =>
        languages
          .map(language => [
            language,
            items.filter(reply => reply.language === language),
          ])
          .filter(([, replies]) => replies.length > 0)
          .map(([language, replies]) => (
            <View key={language} style={styles.group}>
              <Text userText heading={2} variant="pill" color="muted">
                {LANGUAGE_NAMES[language]}
              </Text>
              {replies.map(reply => (
                <Tappable
                  key={reply.id}
                  onPress={() => onPress(reply)}
                  style={styles.reply}>
                  <Text userText numberOfLines={4} style={styles.text}>
                    {reply.text}
                  </Text>
                  {icon && <Icon icon={icon} color={colors.muted} />}
                </Tappable>
              ))}
            </View>
          ))
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  group: {gap: space.sm},
  text: {flex: 1},
  reply: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
});
