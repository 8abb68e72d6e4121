import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ArrowUpTrayIcon from 'react-native-heroicons/outline/ArrowUpTrayIcon';
import DocumentTextIcon from 'react-native-heroicons/outline/DocumentTextIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import useFileSource from '../hooks/useFileSource';
import useOnline from '../hooks/useOnline';
import useUpload from '../hooks/useUpload';
import useUploadText from '../hooks/useUploadText';
import {colors, radii, sizes, space, tones} from '../theme';
import Button from './ui/Button';
import Field from './ui/Field';
import Icon from './ui/Icon';
import IconButton from './ui/IconButton';
import Picture from './ui/Picture';
import Text from './ui/Text';
import UploadStatus from './UploadStatus';

function Preview({purpose, url, label}) {
  const isPdf = purpose === 'document';
  const source = useFileSource(isPdf ? undefined : url, 'thumb');
  return (
    <Picture
      uri={source?.uri}
      label={label}
      fit={purpose === 'logo' ? 'contain' : 'cover'}
      fallback={
        isPdf ? (
          <Icon
            icon={DocumentTextIcon}
            size={sizes.icon}
            color={url ? tones.danger.text : colors.outline}
          />
        ) : undefined
      }
      style={[styles.preview, styles[purpose], !url && styles.vacant]}
    />
  );
}

/**
 * A form's file. `value` is its `url`, and `onChange` gets `(url, storedFile)`, or null once it is
 * removed. `caption` stands beside the preview. `onBusyChange` lets the form wait for the file.
 */
export default function UploadField({
  purpose,
  label,
  value,
  caption,
  error,
  hint,
  required,
  onChange,
  onBusyChange,
}) {
  const {t} = useTranslation();
  const {limitText} = useUploadText();
  const isOnline = useOnline();
  const upload = useUpload(purpose, stored => onChange(stored.url, stored));
  const {isBusy} = upload;
  const action = t(value ? 'common.upload.replace' : 'common.upload.choose');

  useEffect(() => {
    if (isBusy) {
      onBusyChange?.(true);
      return () => onBusyChange?.(false);
    }
  }, [isBusy, onBusyChange]);

  return (
    <Field
      label={label}
      error={error}
      hint={[hint, limitText(purpose)].filter(Boolean).join(' ')}>
      <View style={styles.row}>
        <Preview purpose={purpose} url={value} label={label} />
        <View style={styles.beside}>
          {Boolean(caption) && <Text userText>{caption}</Text>}
          <View style={styles.actions}>
            <Button
              compact
              variant="tonal"
              icon={ArrowUpTrayIcon}
              label={action}
              aria-label={`${label}: ${action}`}
              disabled={!isOnline}
              onPress={() => upload.choose()}
              style={styles.choose}
            />
            {Boolean(value) && !required && (
              <IconButton
                icon={TrashIcon}
                label={t('common.ui.remove', {label})}
                onPress={() => onChange(null)}
              />
            )}
          </View>
        </View>
      </View>
      <UploadStatus upload={upload} />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  preview: {
    width: 80,
    height: 80,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.page,
  },
  banner: {width: 128},
  photo: {borderRadius: radii.pill},
  vacant: {borderStyle: 'dashed', borderColor: colors.outline},
  beside: {flex: 1, gap: space.xs},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
  choose: {maxWidth: '100%'},
});
