import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet, View} from 'react-native';
import DocumentTextIcon from 'react-native-heroicons/outline/DocumentTextIcon';
import IconDisc from '../../../components/ui/IconDisc';
import Picture from '../../../components/ui/Picture';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import useFileSize from '../../../hooks/useFileSize';
import useFileSource from '../../../hooks/useFileSource';
import {radii, sizes, space} from '../../../theme';
import PictureViewer from './PictureViewer';

export const isPicture = attachment => attachment.type !== 'pdf';

export function PictureTile({attachment, style, ...props}) {
  const {t} = useTranslation();
  const thumbnail = useFileSource(attachment.url, 'thumb');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Tappable
        label={t('chat.message.viewPicture', {name: attachment.name})}
        onPress={() => setOpen(true)}
        style={[styles.tile, style]}
        {...props}>
        <Picture uri={thumbnail?.uri} style={styles.fill} />
      </Tappable>
      {isOpen && (
        <PictureViewer attachment={attachment} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

export function FileRow({attachment, style, ...props}) {
  const {t} = useTranslation();
  const sizeText = useFileSize();
  const source = useFileSource(attachment.url);
  return (
    <Tappable
      onPress={() => Linking.openURL(source.uri)}
      style={[styles.file, style]}
      {...props}>
      <IconDisc icon={DocumentTextIcon} tone="danger" style={styles.icon} />
      <View style={styles.words}>
        <Text userText weight={600} numberOfLines={2}>
          {attachment.name}
        </Text>
        <Text variant="caption" color="muted">
          {t('chat.message.pdfSize', {size: sizeText(attachment.sizeBytes)})}
        </Text>
      </View>
    </Tappable>
  );
}

export default function Attachment(props) {
  return isPicture(props.attachment) ? (
    <PictureTile style={styles.inBubble} {...props} />
  ) : (
    <FileRow {...props} />
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  tile: {aspectRatio: 1, overflow: 'hidden', borderRadius: radii.input},
  inBubble: {width: 200},
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target,
    borderRadius: radii.input,
  },
  icon: {borderRadius: radii.input},
  words: {flexShrink: 1},
});
