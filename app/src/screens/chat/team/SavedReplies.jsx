import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import OfflineStrip from '../../../components/OfflineStrip';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import Header from '../../../components/ui/Header';
import Screen from '../../../components/ui/Screen';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import ReplyForm from './ReplyForm';
import ReplyGroups from './ReplyGroups';

export default function SavedReplies({navigation}) {
  const {t, i18n} = useTranslation();
  const {exhibitorId} = useCurrentEvent();
  const [edited, setEdited] = useState();
  const add = () => setEdited({text: '', language: i18n.language});
  return (
    <Screen
      width="text"
      header={
        <>
          <Header
            title={t('chat.replies.title')}
            subtitle={t('chat.replies.subtitle')}
            onBack={navigation.goBack}
          />
          <OfflineStrip />
        </>
      }
      footer={
        exhibitorId && (
          <Button icon={PlusIcon} label={t('chat.replies.add')} onPress={add} />
        )
      }>
      {exhibitorId ? (
        <ReplyGroups icon={PencilIcon} onPress={setEdited} />
      ) : (
        <Banner message={t('errors.forbidden')} />
      )}
      {edited && (
        <ReplyForm reply={edited} onClose={() => setEdited(undefined)} />
      )}
    </Screen>
  );
}
