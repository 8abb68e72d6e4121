import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import DocumentTextIcon from 'react-native-heroicons/outline/DocumentTextIcon';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';
import Sheet from '../../../components/ui/Sheet';
import Text from '../../../components/ui/Text';
import useAreas from '../../../hooks/useAreas';
import useOnline from '../../../hooks/useOnline';
import useUploadText from '../../../hooks/useUploadText';
import ComposerAction from '../ComposerAction';

/** The sheet behind the plus: files, and whatever other areas can send. */
export default function AddSheet({
  upload,
  conversation,
  exhibitorId,
  onSend,
  onClose,
}) {
  const {t} = useTranslation();
  const isOnline = useOnline();
  const {limitText} = useUploadText();
  const actions = useAreas('composerActions');

  // iOS presents its picker over this sheet, which must stay until the picker has answered.
  const [failureBefore] = useState(upload.failure);
  const hasAnswer = upload.isBusy || upload.failure !== failureBefore;
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (hasAnswer) {
      close();
    }
  }, [hasAnswer]);

  function send(content) {
    onClose();
    onSend(content);
  }

  return (
    <Sheet visible title={t('chat.composer.add')} onClose={onClose}>
      <View style={styles.tiles}>
        <ComposerAction
          icon={PhotoIcon}
          tone="info"
          label={t('chat.picture')}
          disabled={!isOnline}
          onPress={() => upload.choose('picture')}
        />
        <ComposerAction
          icon={DocumentTextIcon}
          tone="danger"
          label={t('chat.pdf')}
          disabled={!isOnline}
          onPress={() => upload.choose('pdf')}
        />
        {actions.map((Action, index) => (
          <Action key={index} {...{conversation, exhibitorId, send, onClose}} />
        ))}
      </View>
      <Text centered variant="caption" color="muted">
        {isOnline ? limitText('attachment') : t('chat.composer.filesOffline')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
