import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/ui/Button';
import Sheet from '../../../components/ui/Sheet';
import ReplyGroups from './ReplyGroups';

/** Offers the saved replies for the composer, those in the visitor's `language` first. */
export default function RepliesSheet({language, onChoose, onClose}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  function choose({text}) {
    onClose();
    onChoose(text);
  }

  function manage() {
    onClose();
    navigation.navigate('SavedReplies');
  }

  return (
    <Sheet
      visible
      title={t('chat.replies.title')}
      onClose={onClose}
      footer={
        <Button
          variant="tonal"
          label={t('chat.replies.manage')}
          onPress={manage}
        />
      }>
      <ReplyGroups firstLanguage={language} onPress={choose} />
    </Sheet>
  );
}
