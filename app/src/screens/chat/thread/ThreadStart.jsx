import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import {ActivityIndicator} from 'react-native-paper';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import {hasOlder} from '../../../services/chat/timeline';
import {chat} from '../../../store/chat';
import {audienceOf} from '../audience';

/** Above the first message on screen: the way to older ones, or who can read the thread. */
export default function ThreadStart({thread}) {
  const {t} = useTranslation();
  const {id, older, conversation, isLoaded} = thread;
  const loadOlder = () => chat().threads.loadOlder(id);
  const audience = audienceOf(conversation);

  function content() {
    if (older === 'loading') {
      return <ActivityIndicator aria-label={t('common.loading')} />;
    }
    if (older === 'failed') {
      return (
        <Banner
          tone="warning"
          message={t('chat.thread.olderFailed')}
          action={{label: t('common.retry'), onPress: loadOlder}}
        />
      );
    }
    if (hasOlder(thread)) {
      return (
        <Button
          compact
          variant="text"
          label={t('chat.thread.older')}
          onPress={loadOlder}
        />
      );
    }
    return (
      isLoaded && (
        <Banner
          tone="neutral"
          icon={audience === 'direct' ? LockClosedIcon : UserGroupIcon}
          message={t(`chat.audience.${audience}`)}
          style={styles.audience}
        />
      )
    );
  }

  return <View style={styles.start}>{content()}</View>;
}

const styles = StyleSheet.create({
  start: {justifyContent: 'center', minHeight: 60},
  audience: {alignSelf: 'center'},
});
